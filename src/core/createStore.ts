import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {type Persistor, persistReducer, persistStore} from 'redux-persist';
import {backendApi} from '../services/backendApi';
import {restorableReducer} from './archivedState';
import {loadPersistConfig} from './persistence';
import {localApi} from './queries/localApi';
import type {RootState} from './rootReducer';
import type {StoreDependencies} from './storeDependencies';

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

/** Resolves once the stored state is in the store. */
export async function createStore(
  dependencies: StoreDependencies,
): Promise<{store: AppStore; persistor: Persistor}> {
  const persistConfig = await loadPersistConfig(dependencies.device);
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
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({store, persistor}),
    );
  });
}
