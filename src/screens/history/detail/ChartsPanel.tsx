import {type ReactElement, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {READING_STYLES} from '../../../components/activity/readingStyles';
import {AreaChart} from '../../../components/charts/AreaChart';
import {AxisLabels} from '../../../components/charts/AxisLabels';
import {ChartCursor} from '../../../components/charts/ChartCursor';
import {Scrubber} from '../../../components/charts/Scrubber';
import {
  listDistanceTicks,
  listDurationTicks,
} from '../../../components/charts/axisTicks';
import type {Activity} from '../../../domain/activity/activity';
import type {ChartSeries} from '../../../domain/analysis/chartSeries';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {joinDetails} from '../../../i18n/joinDetails';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {PanelMessage} from './PanelMessage';
import {type Chart, formatReading, listCharts} from './listCharts';
import {ScrubContext} from './scrubContext';

const CHART_HEIGHT = 60;

interface Props {
  activity: Activity;
  series: ChartSeries;
}

export function ChartsPanel({activity, series}: Props): ReactElement {
  const {t} = useTranslation('history');
  const units = useUnits();
  const {isEntitled} = useEntitlement('estimatedPower');
  const {point, setPoint} = useContext(ScrubContext);
  const allCharts = useMemo(
    () => listCharts(activity, series, units),
    [activity, series, units],
  );

  const {axis, points} = series;
  const charts = allCharts.filter(
    ({field}) => isEntitled || field !== 'estPowerW',
  );
  const index = point && points.indexOf(point);
  const positionText = joinDetails([
    axis === 'distanceM' && formatQuantity('distance', point?.distanceM, units),
    formatQuantity('duration', point?.movingS, units),
  ]);

  const ticks =
    axis === 'distanceM'
      ? listDistanceTicks(activity.distanceM, units)
      : listDurationTicks(activity.movingS);

  function formatSelectedReading({quantity, field}: Chart): string {
    return formatReading(quantity, point?.[field], units);
  }

  if (charts.length === 0) {
    return <PanelMessage message={t('charts.empty')} />;
  }
  return (
    <Scrubber
      label={t('charts.scrubber')}
      itemCount={points.length}
      index={index}
      valueText={
        point &&
        joinDetails([positionText, ...charts.map(formatSelectedReading)])
      }
      onScrub={pointIndex => setPoint(points[pointIndex])}
      style={styles.charts}>
      {charts.map(chart => (
        <View key={chart.field}>
          <View style={styles.header}>
            <Text variant="label">{chart.title}</Text>
            <Text variant="caption" color="textSecondary">
              {chart.caption}
            </Text>
          </View>
          <View>
            <AreaChart
              {...READING_STYLES[chart.field]}
              values={chart.values}
              height={CHART_HEIGHT}
              label={t('charts.label', {title: chart.title})}
            />
            {index !== undefined && (
              <ChartCursor
                index={index}
                itemCount={points.length}
                text={formatSelectedReading(chart)}
              />
            )}
          </View>
        </View>
      ))}
      <AxisLabels ticks={ticks} />
      <Text variant="caption" color="textSecondary" align="center">
        {index === undefined
          ? t('charts.hint')
          : t('charts.position', {position: positionText})}
      </Text>
    </Scrubber>
  );
}

const styles = StyleSheet.create({
  charts: {gap: SPACING.s},
  header: {
    alignItems: 'center',
    columnGap: SPACING.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
});
