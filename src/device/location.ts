import type {Fix} from '../domain/recording/fix';
import type {Listener, Unsubscribe} from './emitter';

export type LocationEvent =
  | {type: 'fix'; fix: Fix}
  | {type: 'error'; cause: 'permissionDenied' | 'disabled' | 'unavailable'};

export interface LocationReceiver {
  /** Reports about once a second. Only one watch may be active at a time. */
  watchLocation(listener: Listener<LocationEvent>): Unsubscribe;
}
