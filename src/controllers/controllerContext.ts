import type {AppStore} from '../core/createStore';
import type {StoreDependencies} from '../core/storeDependencies';

/** What every controller is constructed with. */
export interface ControllerContext extends StoreDependencies {
  store: AppStore;
}
