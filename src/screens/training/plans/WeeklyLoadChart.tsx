import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {type PlanWeek, WEEK_PHASES} from '../../../domain/plans/plan';
import {SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';

const CHART_HEIGHT = 48;

const PHASE_COLORS = {
  build: 'speed',
  recovery: 'inactive',
  taper: 'goal',
} as const;

/** Decorative: the plan's list of weeks states the same. */
export function WeeklyLoadChart({weeks}: {weeks: PlanWeek[]}): ReactElement {
  const {t} = useTranslation('training');
  const {colors} = useTheme();
  const peakLoad = Math.max(...weeks.map(week => week.load));
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.bars}>
        {weeks.map(({phase, load}, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                backgroundColor: colors[PHASE_COLORS[phase]],
                height: (CHART_HEIGHT * load) / peakLoad,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        <Text variant="tab" color="textSecondary" style={styles.title}>
          {t('plans.weeklyLoad')}
        </Text>
        {WEEK_PHASES.map(phase => (
          <View key={phase} style={styles.legendItem}>
            <Icon name="circle" size={9} color={PHASE_COLORS[phase]} />
            <Text variant="tab" color="textSecondary">
              {t(`plans.phases.${phase}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 6},
  bars: {alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.xs},
  bar: {borderRadius: SPACING.xs, flex: 1},
  legend: {columnGap: SPACING.s, flexDirection: 'row', flexWrap: 'wrap'},
  title: {flexGrow: 1},
  legendItem: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
});
