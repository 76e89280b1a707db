import {appliesToSport} from '../../domain/sensors/sources';
import {isOutdoorSport} from '../../domain/sport';
import type {RootState} from '../rootReducer';
import {selectIsSessionExpired} from '../slices/account.slice';
import {
  selectHasSpeechFailure,
  selectHasWriteFailure,
  selectIsStorageLow,
  selectLocationStatus,
} from '../slices/deviceStatus.slice';
import {selectSensors} from '../slices/sensors.slice';
import {selectSettings} from '../slices/settings.slice';
import {selectCurrentShare} from './liveTracking';
import {selectCurrentSport} from './recording';
import {selectBluetoothStatus} from './sensors';

type Condition = (state: RootState) => boolean;

function createLocationCondition(
  status: ReturnType<typeof selectLocationStatus>,
): Condition {
  return state =>
    selectLocationStatus(state) === status &&
    isOutdoorSport(selectCurrentSport(state));
}

function createBluetoothCondition(status: 'denied' | 'off'): Condition {
  return state =>
    selectBluetoothStatus(state) === status &&
    selectSensors(state).some(({type}) =>
      appliesToSport(type, selectCurrentSport(state)),
    );
}

/** From the most serious to the least. Each name is a key in `i18n/en/warnings.json`. */
const WARNING_CONDITIONS = {
  writeFailure: selectHasWriteFailure,
  locationDenied: createLocationCondition('denied'),
  locationApproximate: createLocationCondition('approximate'),
  locationDisabled: createLocationCondition('disabled'),
  storageLow: state =>
    selectIsStorageLow(state) && !selectHasWriteFailure(state),
  bluetoothDenied: createBluetoothCondition('denied'),
  bluetoothOff: createBluetoothCondition('off'),
  sessionExpired: state =>
    selectIsSessionExpired(state) &&
    selectCurrentShare(state)?.isActive === true,
  speechFailure: state =>
    selectHasSpeechFailure(state) && selectSettings(state).isVoiceEnabled,
} satisfies Record<string, Condition>;

/** A fault that affects a recording and lasts until the user acts. */
export type Warning = keyof typeof WARNING_CONDITIONS;

export const WARNINGS = Object.keys(WARNING_CONDITIONS) as Warning[];

export function selectHasWarning(state: RootState, warning: Warning): boolean {
  return WARNING_CONDITIONS[warning](state);
}

export function selectFirstWarning(state: RootState): Warning | undefined {
  return WARNINGS.find(warning => selectHasWarning(state, warning));
}
