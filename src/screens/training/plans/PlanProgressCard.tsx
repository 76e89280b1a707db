import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconBadge} from '../../../components/IconBadge';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {ProgressBar} from '../../../components/ProgressBar';
import {RowGroup} from '../../../components/RowGroup';
import {useEndPlanMutation} from '../../../core/queries/plans.queries';
import type {CalendarDate} from '../../../domain/calendarDate';
import {getPlan, PLAN_CATALOG} from '../../../domain/plans/planCatalog';
import type {PlanProgress} from '../../../domain/plans/planDay';
import {useSheet} from '../../../hooks/useSheet';
import {formatCalendarDate} from '../../../i18n/formatCalendarDate';
import {joinDetails} from '../../../i18n/joinDetails';
import type {TrainingScreenProps} from '../../../navigation/types';
import {SPACING} from '../../../theme/sizes';
import {awaitWrite} from '../awaitWrite';

type Navigation = TrainingScreenProps<'Training'>['navigation'];

interface Props {
  plans: PlanProgress[];
  today: CalendarDate;
}

/** The plans on the calendar, or the way to choose one. */
export function PlanProgressCard({plans, today}: Props): ReactElement {
  const {t} = useTranslation('training');
  const navigation = useNavigation<Navigation>();
  return (
    <Card>
      <RowGroup>
        {plans.map(progress => (
          <PlanRow key={progress.planId} progress={progress} today={today} />
        ))}
        {plans.length === 0 && (
          <ListRow
            title={t('plans.choose')}
            subtitle={t('plans.chooseHint', {planCount: PLAN_CATALOG.length})}
            leading={<IconBadge icon="calendar-star" />}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
      </RowGroup>
    </Card>
  );
}

function PlanRow({
  progress,
  today,
}: {
  progress: PlanProgress;
  today: CalendarDate;
}): ReactElement {
  const {planId, doneCount, dayCount, endDate} = progress;
  const {t} = useTranslation('training');
  const navigation = useNavigation<Navigation>();
  const [endPlan] = useEndPlanMutation();
  const menuSheet = useSheet();
  const endSheet = useSheet();

  const {name} = getPlan(planId);
  const date = formatCalendarDate(endDate);
  return (
    <View style={styles.plan}>
      <ListRow
        title={name}
        subtitle={joinDetails([
          t('plans.progress', {doneCount, dayCount}),
          t(endDate < today ? 'plans.ended' : 'plans.ends', {date}),
        ])}
        trailing={
          <IconButton
            icon="dots-horizontal"
            label={t('calendar.options', {name})}
            variant="muted"
            onPress={menuSheet.openSheet}
          />
        }
      />
      <ProgressBar label={name} fraction={doneCount / dayCount} color="goal" />
      <MenuSheet
        {...menuSheet.sheetProps}
        title={name}
        items={[
          {
            icon: 'format-list-bulleted',
            label: t('plans.showWeeks'),
            onPress: () => navigation.navigate('PlanDetail', {planId}),
          },
          {
            icon: 'calendar-star',
            label: t('plans.browse'),
            onPress: () => navigation.navigate('Plans'),
          },
          {
            icon: 'calendar-remove',
            label: t('plans.end.action'),
            isDestructive: true,
            onPress: endSheet.openSheet,
          },
        ]}
      />
      <ConfirmSheet
        {...endSheet.sheetProps}
        title={t('plans.end.title')}
        message={t('plans.end.message')}
        confirmLabel={t('plans.end.action')}
        onConfirm={() => awaitWrite(endPlan(planId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plan: {paddingBottom: SPACING.s},
});
