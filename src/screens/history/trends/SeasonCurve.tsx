import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {RowGroup} from '../../../components/RowGroup';
import {AxisLabels} from '../../../components/charts/AxisLabels';
import {ChartCursor} from '../../../components/charts/ChartCursor';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {
  type ChartLine,
  LineChart,
  VALUE_AXIS_WIDTH,
} from '../../../components/charts/LineChart';
import {Scrubber} from '../../../components/charts/Scrubber';
import type {SeasonEffort} from '../../../domain/analysis/bestEfforts';
import type {CurvePoint} from '../../../domain/analysis/seasonCurve';
import {formatValue} from '../../../i18n/formatQuantity';
import {useUnits} from '../../../i18n/unitsContext';
import {convertReading} from '../convertReading';
import {formatEffortSpan} from '../formatEffort';

const QUANTITIES = {power: 'power', runSpeed: 'pace'} as const;

export type CurveKind = keyof typeof QUANTITIES;

interface Props {
  kind: CurveKind;
  year: number;
  /** At least one. */
  points: CurvePoint[];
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
        values: points.map(({allTimeBest}) => allTimeBest.value),
        color: 'textSecondary',
        isDashed: true,
      },
      {
        label: String(year),
        values: points.map(({seasonBest}) => seasonBest?.value ?? null),
        color: kind === 'power' ? 'power' : 'speed',
      },
    ],
    [t, kind, year, points],
  );
  const formatTick = useCallback(
    (value: number) =>
      formatValue(quantity, convertReading(quantity, value), units),
    [quantity, units],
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
        <View>
          <LineChart lines={lines} height={160} formatTick={formatTick} />
          <ChartCursor index={index} itemCount={points.length} />
        </View>
        <AxisLabels
          itemCount={points.length}
          formatLabel={pointIndex =>
            formatEffortSpan(points[pointIndex].allTimeBest)
          }
        />
      </Scrubber>
      <ChartLegend lines={lines} />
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
