import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {MenuSheet} from '../../components/MenuSheet';
import {createDefaultWorkout} from '../../domain/workouts/defaults';
import type {WorkoutSport} from '../../domain/workouts/workout';
import {ImportSheets} from '../fileImport/ImportSheets';
import {useFileImport} from '../fileImport/useFileImport';
import {WORKOUT_IMPORTER} from './workoutImporter';

interface Props {
  isOpen: boolean;
  onClose(): void;
}

export function AddWorkoutMenu(sheetProps: Props): ReactElement {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {pickFile, sheetsProps} = useFileImport([WORKOUT_IMPORTER]);

  function openEditor(sport: WorkoutSport): void {
    const workout = createDefaultWorkout(createUuid(), sport);
    navigation.navigate('WorkoutEditor', {workout, isNew: true});
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={t('own.add')}
        items={[
          {
            icon: 'bike',
            label: t('own.newRide'),
            onPress: () => openEditor('ride'),
          },
          {
            icon: 'run',
            label: t('own.newRun'),
            onPress: () => openEditor('run'),
          },
          {
            icon: 'file-import-outline',
            label: t('own.import'),
            description: t('own.importFormats'),
            onPress: pickFile,
          },
        ]}
      />
      <ImportSheets {...sheetsProps} />
    </>
  );
}
