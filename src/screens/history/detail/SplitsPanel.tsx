import round from 'lodash/round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Lap, Summary} from '../../../domain/activity/activity';
import type {Analysis} from '../../../domain/analysis/analysis';
import type {DistanceSplit} from '../../../domain/analysis/listSplits';
import type {Sport} from '../../../domain/sport';
import {convertSpeedToPace, getDistanceUnitM} from '../../../domain/units';
import {useUnits} from '../../../i18n/unitsContext';
import {PanelMessage} from './PanelMessage';
import type {Column} from './SplitRow';
import {SplitTable} from './SplitTable';

type SharedColumn = Column<
  Pick<Summary, 'movingS' | 'avgSpeedMs' | 'avgPowerW' | 'avgHr'>
>;

const TIME_COLUMN: SharedColumn = {
  name: 'time',
  quantity: 'duration',
  getValue: row => row.movingS,
};
const SPEED_COLUMN: SharedColumn = {
  name: 'speed',
  quantity: 'speed',
  getValue: row => row.avgSpeedMs,
};
const PACE_COLUMN: SharedColumn = {
  name: 'pace',
  quantity: 'pace',
  getValue: row => convertSpeedToPace(row.avgSpeedMs),
};
const SENSOR_COLUMNS: SharedColumn[] = [
  {name: 'power', quantity: 'power', getValue: row => row.avgPowerW},
  {name: 'hr', quantity: 'heartRate', getValue: row => row.avgHr},
];

interface Props {
  sport: Sport;
  laps: Lap[];
  splits: Analysis['splits'];
}

export function SplitsPanel({sport, laps, splits}: Props): ReactElement {
  const {t} = useTranslation('history');
  const units = useUnits();
  const speedColumn = sport === 'run' ? PACE_COLUMN : SPEED_COLUMN;
  const hasLaps = laps.length > 1;
  const hasSplits = splits[units].length > 0;

  if (!hasLaps && !hasSplits) {
    return <PanelMessage message={t('splits.empty')} />;
  }
  return (
    <>
      {hasLaps && (
        <SplitTable<Lap>
          title={t('splits.laps')}
          rows={laps}
          formatRowName={(_lap, index) => String(index + 1)}
          columns={[
            TIME_COLUMN,
            {
              name: 'distance',
              quantity: 'distance',
              getValue: lap => lap.distanceM || undefined,
            },
            speedColumn,
            ...SENSOR_COLUMNS,
          ]}
        />
      )}
      {hasSplits && (
        <SplitTable<DistanceSplit>
          title={t(`splits.${units}`)}
          rows={splits[units]}
          formatRowName={split =>
            String(round(split.endDistanceM / getDistanceUnitM(units), 2))
          }
          columns={[
            TIME_COLUMN,
            speedColumn,
            {
              name: 'elevation',
              quantity: 'elevation',
              getValue: split => split.eleChangeM,
            },
            ...SENSOR_COLUMNS,
          ]}
        />
      )}
    </>
  );
}
