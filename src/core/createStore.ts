import {
  configureStore,
  type Store,
  type StoreEnhancer,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {type Persistor, persistReducer, persistStore} from 'redux-persist';
import type {Logger} from '../device/logger';
import {backendApi} from '../services/backendApi';
import {restorableReducer} from './archivedState';
import {guardListener} from './guardListener';
import {loadPersistConfig} from './persistence';
import {localApi} from './queries/localApi';
import type {RootState} from './rootReducer';
import {updateDeviceStatus} from './slices/deviceStatus.slice';
import {StateStorage} from './stateStorage';
import type {StoreDependencies} from './storeDependencies';

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

/** Keeps an exception in a subscriber from reaching the code that dispatched. */
function createGuardEnhancer(logger: Logger): StoreEnhancer {
  return createBaseStore => (reducer, preloadedState) => {
    const store = createBaseStore(reducer, preloadedState);
    return {
      ...store,
      subscribe: listener =>
        store.subscribe(guardListener(logger, 'store', listener)),
    };
  };
}

/** Resolves once the stored state is in the store. */
export async function createStore(
  dependencies: StoreDependencies,
): Promise<{store: AppStore; persistor: Persistor}> {
  const {device} = dependencies;
  const storage = new StateStorage(device);
  const persistConfig = await loadPersistConfig(storage);
  const store = configureStore({
    reducer: persistReducer(persistConfig, restorableReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // These development checks would walk the whole state every second.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(backendApi.middleware, localApi.middleware),
    // The default waits for an animation frame, which Android withholds in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}).concat(
        createGuardEnhancer(device.logger),
      ),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const result = persistStore(store, null, () => resolve(result));
  });
  store.dispatch(updateDeviceStatus({isStateLost: storage.isStateLost}));
  // Android stops the timer that redux-persist writes on when the app is hidden.
  device.appState.subscribe(() => persistor.flush());
  return {store, persistor};
}
