import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {selectActiveWorkout} from '../../../core/selectors/workouts';
import {getCurrentStep} from '../../../domain/workouts/progress';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppSelector} from '../../../hooks/useStore';

interface Props {
  /** Closes the menu before another screen opens. */
  onClose(): void;
}

/** Ends the workout in progress, or leads to the library if there is none. */
export function WorkoutMenuRow({onClose}: Props): ReactElement {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {workouts} = useRuntime();
  const workout = useAppSelector(selectActiveWorkout);

  function openLibrary(): void {
    onClose();
    navigation.navigate('Tabs', {screen: 'TrainingTab'}, {pop: true});
  }

  const rowProps = {
    title: t('menu.title'),
    leading: <IconBadge icon="lightning-bolt" />,
  };
  if (workout === undefined || getCurrentStep(workout) === undefined) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('menu.choose')}
        onPress={openLibrary}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={workout.session.name}
      trailing={
        <Button
          label={t('menu.end')}
          accessibilityLabel={t('menu.endLabel')}
          size="small"
          variant="danger"
          onPress={() => workouts.endWorkout()}
        />
      }
    />
  );
}
