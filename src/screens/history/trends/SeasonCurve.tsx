import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {RowGroup} from '../../../components/RowGroup';
import {AxisLabels} from '../../../components/charts/AxisLabels';
import {
  type ChartLine,
  VALUE_AXIS_WIDTH,
} from '../../../components/charts/LineChart';
import {Scrubber} from '../../../components/charts/Scrubber';
import {listPointTicks} from '../../../components/charts/axisTicks';
import type {SeasonEffort} from '../../../domain/analysis/bestEfforts';
import type {CurvePoint} from '../../../domain/analysis/seasonCurve';
import {getDistanceUnitM, type UnitSystem} from '../../../domain/units';
import {formatDuration} from '../../../i18n/formatNumber';
import {useUnits} from '../../../i18n/unitsContext';
import {convertReading} from '../convertReading';
import {formatEffortSpan, formatEffortTick} from '../formatEffort';
import {TrendChart} from './TrendChart';

const QUANTITIES = {power: 'power', runSpeed: 'pace'} as const;
/** In tenths of a minute, decimal ticks fall on 6, 12, 30 or 60 seconds. */
const PACE_UNIT_S = 6;

export type CurveKind = keyof typeof QUANTITIES;

interface Props {
  kind: CurveKind;
  year: number;
  /** At least one. */
  points: CurvePoint[];
}

/** A pace is negated, so that faster is higher. */
function getPlottedValue(
  {kind, value}: SeasonEffort,
  units: UnitSystem,
): number {
  return kind === 'power'
    ? value
    : -getDistanceUnitM(units) / value / PACE_UNIT_S;
}

function formatPaceTick(plottedValue: number): string {
  return formatDuration(-plottedValue * PACE_UNIT_S);
}

/** The best efforts of a season against those of all time. */
export function SeasonCurve({kind, year, points}: Props): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const units = useUnits();
  const quantity = QUANTITIES[kind];
  const [selectedIndex, setSelectedIndex] = useState(
    Math.floor(points.length / 2),
  );
  const lines = useMemo(
    (): ChartLine[] => [
      {
        label: t('curves.allTime'),
        values: points.map(({allTimeBest}) =>
          getPlottedValue(allTimeBest, units),
        ),
        color: 'textSecondary',
        isDashed: true,
      },
      {
        label: String(year),
        values: points.map(({seasonBest}) =>
          seasonBest ? getPlottedValue(seasonBest, units) : null,
        ),
        color: kind === 'power' ? 'power' : 'speed',
      },
    ],
    [t, kind, year, points, units],
  );

  // Deleting an activity can shorten the curve.
  const index = Math.min(selectedIndex, points.length - 1);
  const {seasonBest, allTimeBest} = points[index];
  const span = formatEffortSpan(allTimeBest);

  function renderEffort(
    title: string,
    effort: SeasonEffort | undefined,
  ): ReactElement {
    return (
      <ListRow
        title={title}
        subtitle={span}
        trailing={
          <>
            <QuantityFigure
              quantity={quantity}
              value={convertReading(quantity, effort?.value)}
              size={22}
            />
            {effort && <Icon name="chevron-right" color="textSecondary" />}
          </>
        }
        onPress={
          effort &&
          (() =>
            navigation.navigate('ActivityDetail', {
              activityId: effort.activityId,
            }))
        }
      />
    );
  }

  return (
    <>
      <Scrubber
        label={t(`curves.${kind}.title`)}
        itemCount={points.length}
        index={index}
        valueText={span}
        onScrub={setSelectedIndex}
        style={styles.chart}>
        <TrendChart
          lines={lines}
          height={160}
          index={index}
          formatTick={kind === 'runSpeed' ? formatPaceTick : undefined}
        />
        <AxisLabels
          ticks={listPointTicks(points.length, pointIndex =>
            formatEffortTick(points[pointIndex].allTimeBest),
          )}
        />
      </Scrubber>
      <RowGroup>
        {renderEffort(t('curves.seasonBest', {year}), seasonBest)}
        {renderEffort(t('curves.allTimeBest'), allTimeBest)}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  chart: {marginLeft: VALUE_AXIS_WIDTH},
});
