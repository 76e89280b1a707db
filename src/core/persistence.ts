import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type {KeyValueStorage} from '../device/keyValueStorage';
import {PERSISTED_SLICES, type RootState} from './rootReducer';

export const STATE_VERSION = 1;

/**
 * Migrations by target version. A new slice, or a new top-level field with an
 * initial value, needs none.
 */
const STATE_MIGRATIONS: MigrationManifest = {};

export function migrateState(state: PersistedState): Promise<PersistedState> {
  return createMigrate(STATE_MIGRATIONS)(state, STATE_VERSION);
}

/**
 * Reads and migrates the stored state before any store exists, and rejects if
 * that fails. Left to itself, redux-persist answers a read error or a slow read
 * by overwriting the stored state with the defaults.
 */
export async function loadPersistConfig(
  storage: KeyValueStorage,
): Promise<PersistConfig<RootState>> {
  const config: PersistConfig<RootState> = {
    key: 'root',
    version: STATE_VERSION,
    storage,
    whitelist: PERSISTED_SLICES.map(slice => slice.name),
    stateReconciler: autoMergeLevel2,
    timeout: 0,
  };
  const storedState = (await getStoredState(config)) as PersistedState;
  const state = await migrateState(storedState);
  return {...config, getStoredState: async () => state};
}
