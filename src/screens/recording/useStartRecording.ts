import {useNavigation} from '@react-navigation/native';
import {selectPermissions} from '../../core/slices/deviceStatus.slice';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {isOutdoorSport, type Sport} from '../../domain/sport';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import type {LocationRequiredSheetProps} from './LocationRequiredSheet';
import {getRecordingRouteName} from './getRecordingRouteName';

interface StartFlow {
  /** Opens the activity in progress, or starts one if `sport` has the access it needs. */
  startRecording(sport: Sport): void;
  /** Spread onto a `LocationRequiredSheet`. */
  locationSheetProps: LocationRequiredSheetProps;
}

export function useStartRecording(): StartFlow {
  const navigation = useNavigation();
  const {recorder} = useRuntime();
  const activeRecording = useAppSelector(selectActiveRecording);
  const permissions = useAppSelector(selectPermissions);
  const {openSheet, sheetProps} = useSheet();

  /** Closes a route or a workout first, because only the tabs show a minimized recording. */
  function openScreen(name: 'Recording' | 'SaveActivity'): void {
    navigation.navigate('Tabs', undefined, {pop: true});
    navigation.navigate(name, undefined, {pop: true});
  }

  function startRecording(sport: Sport): void {
    if (activeRecording) {
      openScreen(getRecordingRouteName(activeRecording));
    } else if (isOutdoorSport(sport) && permissions.location !== 'granted') {
      openSheet();
    } else {
      recorder.startRecording(sport);
      openScreen('Recording');
    }
  }

  return {
    startRecording,
    locationSheetProps: {
      ...sheetProps,
      onStartIndoor: () => startRecording('indoorRide'),
    },
  };
}
