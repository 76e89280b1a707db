import type {ReactElement} from 'react';
import type {Activity} from '../../domain/activity/activity';
import {isOutdoorSport} from '../../domain/sport';
import {convertSpeedToPace, type UnitSystem} from '../../domain/units';
import {formatAscent} from '../../i18n/formatAscent';
import {formatStartTime} from '../../i18n/formatDate';
import {formatQuantity} from '../../i18n/formatQuantity';
import {joinDetails} from '../../i18n/joinDetails';
import {useUnits} from '../../i18n/unitsContext';
import {ListRow} from '../ListRow';
import {QuantityFigure} from '../QuantityFigure';
import {TrackThumbnail} from '../map/TrackThumbnail';
import {SPORT_ICONS} from '../sportIcons';

interface Props {
  activity: Activity;
  onPress(): void;
}

function formatHighlight(
  {sport, avgSpeedMs, ascentM, avgPowerW}: Activity,
  units: UnitSystem,
): string | undefined {
  if (sport === 'run') {
    return formatQuantity('pace', convertSpeedToPace(avgSpeedMs), units);
  }
  if (ascentM !== undefined) {
    return formatAscent(ascentM, units);
  }
  return avgPowerW === undefined
    ? undefined
    : formatQuantity('power', avgPowerW, units);
}

export function ActivityRow({activity, onPress}: Props): ReactElement {
  const units = useUnits();
  const {distanceM, movingS} = activity;
  // An indoor ride without a speed source has only its time.
  const hasDistance = isOutdoorSport(activity.sport) || distanceM > 0;
  return (
    <ListRow
      title={activity.name}
      subtitle={joinDetails([
        formatStartTime(activity, 'day'),
        hasDistance && formatQuantity('duration', movingS, units),
        formatHighlight(activity, units),
      ])}
      leading={
        <TrackThumbnail
          outline={activity.outline}
          icon={SPORT_ICONS[activity.sport]}
          color={activity.sport === 'run' ? 'cadence' : 'primary'}
        />
      }
      trailing={
        <QuantityFigure
          quantity={hasDistance ? 'distance' : 'duration'}
          value={hasDistance ? distanceM : movingS}
          size={22}
        />
      }
      onPress={onPress}
    />
  );
}
