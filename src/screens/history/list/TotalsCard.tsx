import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {createStatistic} from '../../../components/activity/createStatistic';
import {AxisLabels} from '../../../components/charts/AxisLabels';
import {BarChart} from '../../../components/charts/BarChart';
import {Scrubber} from '../../../components/charts/Scrubber';
import {listBarTicks} from '../../../components/charts/axisTicks';
import {useListTotalsQuery} from '../../../core/queries/activities.queries';
import {listRecentPeriods} from '../../../domain/analysis/periods';
import {PERIOD_UNITS, type PeriodUnit} from '../../../domain/calendarDate';
import type {Sport} from '../../../domain/sport';
import {useToday} from '../../../hooks/useToday';
import {SPACING} from '../../../theme/sizes';
import {TrendsChip} from './TrendsChip';
import {formatPeriodTick, formatPeriodTitle} from './formatPeriod';

interface Props {
  sport: Sport | undefined;
  accessory: ReactElement;
}

export function TotalsCard({sport, accessory}: Props): ReactElement {
  const {t} = useTranslation('history');
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const periods = useMemo(() => listRecentPeriods(today, unit), [today, unit]);
  const {currentData} = useListTotalsQuery({periods, sport});

  const index = selectedIndex ?? periods.length - 1;
  const totals = currentData?.[index];
  const title = formatPeriodTitle(periods[index], unit, today);
  // An indoor ride may have no distance.
  const barField = sport === 'indoorRide' ? 'movingS' : 'distanceM';

  function handleUnitChange(nextUnit: PeriodUnit): void {
    setUnit(nextUnit);
    setSelectedIndex(undefined);
  }

  return (
    <Card title={title} accessory={accessory}>
      <StatisticGrid
        statistics={[
          createStatistic('distance', 'totalDistance', totals?.distanceM),
          createStatistic('movingTime', 'totalDuration', totals?.movingS),
          createStatistic('ascent', 'elevation', totals?.ascentM),
        ]}
      />
      <Scrubber
        label={t('totals.chart')}
        itemCount={periods.length}
        index={index}
        valueText={title}
        onScrub={setSelectedIndex}>
        <BarChart
          values={periods.map(
            (_period, barIndex) => currentData?.[barIndex][barField] ?? 0,
          )}
          selectedIndex={index}
        />
        <AxisLabels
          ticks={listBarTicks(periods.length, barIndex =>
            formatPeriodTick(periods[barIndex], unit, today),
          )}
        />
      </Scrubber>
      <View style={styles.controls}>
        <View style={styles.units}>
          <SegmentedControl
            label={t('totals.period')}
            options={PERIOD_UNITS.map(value => ({
              value,
              label: t(`totals.units.${value}`),
            }))}
            value={unit}
            onChange={handleUnitChange}
          />
        </View>
        <TrendsChip />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.s,
    justifyContent: 'center',
  },
  units: {flexGrow: 1},
});
