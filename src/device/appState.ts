import type {Listener, Unsubscribe} from './emitter';

export interface AppStateMonitor {
  isInForeground(): boolean;
  /** The listener receives the new value of `isInForeground`. */
  subscribe(listener: Listener<boolean>): Unsubscribe;
}
