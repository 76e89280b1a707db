import type {PersistedState} from 'redux-persist';
import {restorableReducer, restoreState} from '../../core/archivedState';
import type {AppStore} from '../../core/createStore';
import {migrateState} from '../../core/persistence';
import type {RootState} from '../../core/rootReducer';
import {selectProfile, updateProfile} from '../../core/slices/profile.slice';
import {selectSettings} from '../../core/slices/settings.slice';
import type {Profile} from '../../domain/profile';

/** Each also has the values that only the other one sets. */
export interface ProfileVersions {
  backup: Profile;
  phone: Profile;
}

export type ProfileChooser = (versions: ProfileVersions) => Promise<Profile>;

/**
 * Merges the state of an archive into the store. Onboarding requires a weight and
 * units, so only the user knows whether they are newer than those of the backup.
 */
export async function restoreSettings(
  store: AppStore,
  archivedState: object,
  chooseProfile?: ProfileChooser,
): Promise<void> {
  const migratedState = (await migrateState(
    archivedState as PersistedState,
  )) as Partial<RootState>;
  const action = restoreState(migratedState);
  const state = store.getState();
  const {weightKg, units} = selectProfile(state);
  const mergedProfile = selectProfile(restorableReducer(state, action));
  const backup = {...mergedProfile, ...migratedState.profile};
  const phone = {...mergedProfile, weightKg, units};
  const profile =
    chooseProfile && selectSettings(state).isOnboarded
      ? await chooseProfile({backup, phone})
      : backup;
  store.dispatch(action);
  store.dispatch(updateProfile(profile));
}
