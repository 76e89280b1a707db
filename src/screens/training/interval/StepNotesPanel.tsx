import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';
import {
  selectStepCadence,
  selectStepMessage,
} from '../../../core/selectors/workouts';
import {useAppSelector} from '../../../hooks/useStore';
import {
  formatCadenceRange,
  formatCadenceTarget,
} from '../../../i18n/formatWorkout';
import {RADII, SPACING} from '../../../theme/sizes';

const MAX_MESSAGE_LINE_COUNT = 5;

/** The message and the cadence target of the current step. */
export function StepNotesPanel(): ReactElement {
  const {t} = useTranslation('training');
  const message = useAppSelector(selectStepMessage);
  const cadence = useAppSelector(selectStepCadence);
  return (
    <Card style={styles.panel}>
      {message !== undefined && (
        <Text
          variant="control"
          allowFontScaling={false}
          aria-live="polite"
          numberOfLines={MAX_MESSAGE_LINE_COUNT}
          style={styles.message}>
          {message}
        </Text>
      )}
      {cadence && (
        <View
          accessible
          aria-label={formatCadenceTarget(cadence)}
          style={message === undefined ? styles.cadenceRow : styles.cadence}>
          <Text variant="chip" color="textSecondary" allowFontScaling={false}>
            {t('interval.targetCadence')}
          </Text>
          <Figure text={formatCadenceRange(cadence)} size={28} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flexDirection: 'row',
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
  },
  message: {flex: 1},
  cadence: {alignItems: 'flex-end'},
  cadenceRow: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
