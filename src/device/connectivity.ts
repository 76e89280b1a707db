import type {Listener, Unsubscribe} from './emitter';

/** A hint for the UI and for retries. It must never block a request. */
export interface Connectivity {
  isOnline(): boolean;
  /** The listener receives the new value of `isOnline`. */
  subscribe(listener: Listener<boolean>): Unsubscribe;
}
