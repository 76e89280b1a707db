import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import {AxisLabels} from '../../../components/charts/AxisLabels';
import {
  type ChartLine,
  VALUE_AXIS_WIDTH,
} from '../../../components/charts/LineChart';
import {Scrubber} from '../../../components/charts/Scrubber';
import {listPointTicks} from '../../../components/charts/axisTicks';
import {
  classifyForm,
  roundTrendDay,
  TREND_DAY_COUNT,
  type TrendDay,
} from '../../../domain/analysis/fitnessTrend';
import {formatCalendarDate} from '../../../i18n/formatCalendarDate';
import {i18n} from '../../../i18n/i18n';
import {TrendChart} from './TrendChart';

const RANGES = [
  {name: 'quarter', dayCount: 91},
  {name: 'halfYear', dayCount: 182},
  {name: 'year', dayCount: TREND_DAY_COUNT},
] as const;
const FIELDS = ['fitness', 'fatigue', 'form'] as const;
const LINE_COLORS = {
  fitness: 'primary',
  fatigue: 'power',
  form: 'success',
} as const;

interface Props {
  days: TrendDay[];
}

function createLine(
  field: (typeof FIELDS)[number],
  days: TrendDay[],
): ChartLine {
  return {
    label: i18n.t(`history:fitness.${field}`),
    values: days.map(day => day[field]),
    color: LINE_COLORS[field],
    isDashed: field === 'fatigue',
  };
}

export function FitnessCard({days: allDays}: Props): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState<number>(RANGES[0].dayCount);
  const [index, setIndex] = useState(dayCount - 1);
  const days = useMemo(() => allDays.slice(-dayCount), [allDays, dayCount]);
  const loadLines = useMemo(
    () => [createLine('fitness', days), createLine('fatigue', days)],
    [days],
  );
  const formLines = useMemo(() => [createLine('form', days)], [days]);

  const day = roundTrendDay(days[index]);
  const dateText =
    index === dayCount - 1 ? t('fitness.today') : formatCalendarDate(day.date);

  function handleRangeChange(nextDayCount: number): void {
    setDayCount(nextDayCount);
    setIndex(nextDayCount - 1);
  }

  if (allDays.every(({fitness}) => fitness === 0)) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('fitness.empty.title')}
        message={t('fitness.empty.message')}>
        <Button
          label={t('fitness.empty.action')}
          onPress={() => navigation.navigate('Thresholds')}
        />
      </EmptyState>
    );
  }
  return (
    <Card
      title={t('fitness.title')}
      accessory={
        <Text variant="caption" color="textSecondary">
          {dateText}
        </Text>
      }>
      <StatisticGrid
        statistics={FIELDS.map(field => ({
          label: t(`fitness.${field}`),
          quantity: 'count',
          value: day[field],
        }))}
      />
      <Scrubber
        label={t('fitness.chart')}
        itemCount={dayCount}
        index={index}
        valueText={dateText}
        onScrub={setIndex}
        style={styles.chart}>
        <TrendChart lines={loadLines} height={150} index={index} />
        <TrendChart lines={formLines} height={90} index={index} />
        <AxisLabels
          ticks={listPointTicks(dayCount, dayIndex =>
            formatCalendarDate(days[dayIndex].date, 'day'),
          )}
        />
      </Scrubber>
      <SegmentedControl
        label={t('fitness.range')}
        options={RANGES.map(range => ({
          value: range.dayCount,
          label: t(`fitness.ranges.${range.name}`),
        }))}
        value={dayCount}
        onChange={handleRangeChange}
      />
      <Text>{t(`fitness.states.${classifyForm(day.form)}`)}</Text>
      <Text variant="caption" color="textSecondary">
        {t('fitness.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {marginLeft: VALUE_AXIS_WIDTH},
});
