import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Screen, type ScreenScrollProps} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {listBuiltInWorkouts} from '../../domain/workouts/library';
import {getWorkoutSport, type Workout} from '../../domain/workouts/workout';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useSettings} from '../../hooks/useSettings';
import {useSheet} from '../../hooks/useSheet';
import type {TrainingScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme/sizes';
import {AddWorkoutMenu} from './AddWorkoutMenu';
import {OwnWorkouts} from './OwnWorkouts';
import {WorkoutBrowser} from './browser/WorkoutBrowser';
import {PlanCalendar} from './calendar/PlanCalendar';

const SECTIONS = ['library', 'own', 'plan'] as const;

export function TrainingScreen({
  navigation,
}: TrainingScreenProps<'Training'>): ReactElement {
  const {t} = useTranslation('training');
  const [{sport}] = useSettings();
  const {runIfEntitled} = useEntitlement('workouts');
  const {openSheet, sheetProps} = useSheet();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('library');

  function openAddMenu(): void {
    runIfEntitled(openSheet);
  }

  function openWorkout({id}: Workout): void {
    navigation.navigate('WorkoutDetail', {workoutId: id});
  }

  function renderWorkouts(scrollProps: ScreenScrollProps): ReactElement {
    return section === 'library' ? (
      <WorkoutBrowser
        workouts={listBuiltInWorkouts()}
        initialSport={getWorkoutSport(sport)}
        scrollProps={scrollProps}
        onSelect={openWorkout}
      />
    ) : (
      <OwnWorkouts
        scrollProps={scrollProps}
        onSelect={openWorkout}
        onAdd={openAddMenu}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('title')}
            actions={
              <IconButton
                icon="plus"
                label={t('own.add')}
                variant="header"
                onPress={openAddMenu}
              />
            }
          />
          <View style={styles.sections}>
            <SegmentedControl
              label={t('sections.label')}
              variant="header"
              options={SECTIONS.map(value => ({
                value,
                label: t(`sections.${value}`),
              }))}
              value={section}
              onChange={value => setSection(value)}
            />
          </View>
          <AddWorkoutMenu {...sheetProps} />
        </>
      }>
      {section === 'plan' ? <PlanCalendar /> : renderWorkouts}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {marginBottom: SPACING.m, marginHorizontal: SPACING.m},
});
