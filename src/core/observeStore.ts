import type {Listener, Unsubscribe} from '../device/emitter';
import type {AppStore} from './createStore';
import type {RootState} from './rootReducer';

/** Calls `listener` each time the selected value changes identity. */
export function observeStore<T>(
  store: AppStore,
  selectValue: (state: RootState) => T,
  listener: Listener<T>,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
