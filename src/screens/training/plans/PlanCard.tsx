import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {countWeeklySessions, type Plan} from '../../../domain/plans/plan';
import {SECONDS_PER_HOUR} from '../../../domain/units';
import {listTargetTypes} from '../../../domain/workouts/workout';
import {joinDetails} from '../../../i18n/joinDetails';
import {SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {usePlanWeeks} from './usePlanWeeks';

const CHART_HEIGHT = 48;

const PHASE_COLORS = {
  build: 'speed',
  recovery: 'primarySoft',
  taper: 'goal',
} as const;

/** A plan's summary, with one bar per week for its load. */
export function PlanCard({plan}: {plan: Plan}): ReactElement {
  const {t} = useTranslation('training');
  const {colors} = useTheme();
  const weeks = usePlanWeeks(plan);

  const peakLoad = Math.max(...weeks.map(week => week.load));
  const peakDurationS = Math.max(...weeks.map(week => week.durationS));
  const [target] = listTargetTypes(weeks[0].workouts[0].steps);
  return (
    <Card>
      <View>
        <Text variant="cardTitle">{plan.name}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            t('plans.weekCount', {weekCount: weeks.length}),
            t(`plans.sessions.${plan.sport}`, {
              sessionCount: countWeeklySessions(plan),
            }),
            t('plans.peakHours', {
              hours: Math.round(peakDurationS / SECONDS_PER_HOUR),
            }),
            t(`targets.${target}`),
          ])}
        </Text>
      </View>
      <View aria-hidden style={styles.chart}>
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
      <Text>{plan.description}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.xs},
  bar: {borderRadius: SPACING.xs, flex: 1},
});
