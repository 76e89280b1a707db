import sumBy from 'lodash/sumBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import {AxisLabels} from '../../../components/charts/AxisLabels';
import {BarChart} from '../../../components/charts/BarChart';
import {listDistanceTicks} from '../../../components/charts/axisTicks';
import type {Activity} from '../../../domain/activity/activity';
import {
  countCarsBySection,
  type RadarPass,
} from '../../../domain/analysis/radarPasses';
import {divideValues} from '../../../domain/metrics/arithmetic';
import {SECONDS_PER_HOUR} from '../../../domain/units';
import {formatQuantity, formatValue} from '../../../i18n/formatQuantity';
import {useUnits} from '../../../i18n/unitsContext';

interface Props {
  activity: Activity;
  passes: RadarPass[];
}

export function RadarCard({
  activity: {distanceM, movingS},
  passes,
}: Props): ReactElement {
  const {t} = useTranslation('history');
  const units = useUnits();
  const carCount = sumBy(passes, 'carCount');
  const sectionCounts = countCarsBySection(passes, distanceM);
  const sectionM = distanceM / sectionCounts.length;
  const maxCountIndex = sectionCounts.indexOf(Math.max(...sectionCounts));
  return (
    <Card title={t('radar.title')}>
      <StatisticGrid
        statistics={[
          {label: t('radar.carCount'), quantity: 'count', value: carCount},
          {
            label: t('radar.carsPerHour'),
            quantity: 'count',
            value: divideValues(carCount, movingS / SECONDS_PER_HOUR),
          },
        ]}
      />
      {carCount > 0 && distanceM > 0 && (
        <>
          <View>
            <BarChart values={sectionCounts} selectedIndex={maxCountIndex} />
            <AxisLabels ticks={listDistanceTicks(distanceM, units)} />
          </View>
          <Text variant="caption" color="textSecondary">
            {t('radar.busiestSection', {
              start: formatValue('distance', maxCountIndex * sectionM, units),
              end: formatQuantity(
                'distance',
                (maxCountIndex + 1) * sectionM,
                units,
              ),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}
