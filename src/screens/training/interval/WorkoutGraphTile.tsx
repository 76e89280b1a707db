import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {TilePanel} from '../../../components/tiles/TilePanel';
import {WorkoutGraph} from '../../../components/workout/WorkoutGraph';
import {selectActiveWorkout} from '../../../core/selectors/workouts';
import {getPositionS, getRemainingS} from '../../../domain/workouts/progress';
import {useAppSelector} from '../../../hooks/useStore';
import {formatDuration} from '../../../i18n/formatNumber';
import {getMetricLabel} from '../../../i18n/metricText';
import type {TileProps} from '../../tiles/tileProps';

export function WorkoutGraphTile({metricKey, size}: TileProps): ReactElement {
  const {t} = useTranslation('training');
  const workout = useAppSelector(selectActiveWorkout);
  const label = getMetricLabel(metricKey);

  if (workout === undefined) {
    const message = t('interval.noWorkout');
    return (
      <TilePanel size={size} label={label} spokenValue={message}>
        {() => (
          <Text variant="chip" color="textSecondary">
            {message}
          </Text>
        )}
      </TilePanel>
    );
  }
  const duration = formatDuration(getRemainingS(workout));
  return (
    <TilePanel
      size={size}
      label={label}
      detail={t('interval.timeLeft', {duration})}>
      {({width, height, padding}) => (
        <View style={{width: width - 2 * padding}}>
          <WorkoutGraph
            steps={workout.session.steps}
            height={height - 1.5 * padding}
            positionS={getPositionS(workout)}
          />
        </View>
      )}
    </TilePanel>
  );
}
