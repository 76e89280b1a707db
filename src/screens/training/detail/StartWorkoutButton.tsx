import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {MenuSheet} from '../../../components/MenuSheet';
import {showToast} from '../../../components/Toast';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {selectActiveRecording} from '../../../core/slices/recording.slice';
import type {Sport} from '../../../domain/sport';
import type {WorkoutSelection} from '../../../domain/workouts/progress';
import {getWorkoutSport} from '../../../domain/workouts/workout';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useRuntime} from '../../../hooks/useRuntime';
import {useSheet} from '../../../hooks/useSheet';
import {useAppSelector} from '../../../hooks/useStore';
import {LocationRequiredSheet} from '../../recording/LocationRequiredSheet';
import {useStartRecording} from '../../recording/useStartRecording';
import {ThresholdSheet} from '../ThresholdSheet';
import {useWorkoutPrerequisites} from '../useWorkoutPrerequisites';

const RIDE_SPORTS = ['ride', 'indoorRide'] as const;

export function StartWorkoutButton({
  selection,
}: {
  selection: WorkoutSelection;
}): ReactElement {
  const {workout} = selection;
  const {t} = useTranslation('training');
  const {workouts} = useRuntime();
  const {isEntitled} = useEntitlement('workouts');
  const recording = useAppSelector(selectActiveRecording);
  const {startRecording, locationSheetProps} = useStartRecording();
  const {openSheet, sheetProps} = useSheet();
  const {checkPrerequisites, thresholdSheetProps} = useWorkoutPrerequisites(
    workout,
    chooseSport,
  );

  function startWorkout(sport: Sport): void {
    workouts.selectWorkout(selection);
    startRecording(sport);
  }

  function chooseSport(): void {
    const sport = recording?.sport ?? workout.sport;
    if (
      recording?.status === 'finished' ||
      getWorkoutSport(sport) !== workout.sport
    ) {
      showToast('info', t('detail.otherActivity'));
    } else if (recording || sport === 'run') {
      startWorkout(sport);
    } else {
      openSheet();
    }
  }

  return (
    <>
      <Button
        icon={isEntitled ? 'play' : 'lock'}
        label={t('detail.start')}
        onPress={checkPrerequisites}
      />
      <ThresholdSheet {...thresholdSheetProps} />
      <MenuSheet
        {...sheetProps}
        title={t('detail.where')}
        items={RIDE_SPORTS.map(sport => ({
          icon: SPORT_ICONS[sport],
          label: t(`detail.${sport}`),
          description: t(`detail.${sport}Hint`),
          onPress: () => startWorkout(sport),
        }))}
      />
      <LocationRequiredSheet {...locationSheetProps} />
    </>
  );
}
