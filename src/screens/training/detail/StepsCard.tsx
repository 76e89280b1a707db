import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {
  isRepeatGroup,
  type RepeatGroup,
  type WorkoutItem,
} from '../../../domain/workouts/workout';
import {RADII, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {ExpandableRows} from '../ExpandableRows';
import {StepRow} from '../StepRow';

export function StepsCard({items}: {items: WorkoutItem[]}): ReactElement {
  const {t} = useTranslation('training');
  return (
    <Card title={t('detail.steps')}>
      <ExpandableRows initialCount={20}>
        {items.map((item, index) =>
          isRepeatGroup(item) ? (
            <GroupRows key={index} group={item} />
          ) : (
            <StepRow key={index} step={item} />
          ),
        )}
      </ExpandableRows>
    </Card>
  );
}

function GroupRows({group}: {group: RepeatGroup}): ReactElement {
  const {t} = useTranslation('training');
  const {colors} = useTheme();
  return (
    <View style={[styles.group, {backgroundColor: colors.surfaceMuted}]}>
      <View style={styles.groupTitle}>
        <Icon name="repeat" size={18} color="primary" />
        <Text variant="label" color="primary">
          {t('step.repeat', {count: group.repeat})}
        </Text>
      </View>
      {group.steps.map((step, index) => (
        <StepRow key={index} step={step} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: RADII.tile,
    marginVertical: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.m,
  },
  groupTitle: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
});
