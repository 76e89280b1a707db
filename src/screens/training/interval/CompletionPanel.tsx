import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {IconBadge} from '../../../components/IconBadge';
import type {Compliance} from '../../../domain/workouts/progress';
import {formatCompliance} from '../../../i18n/formatWorkout';
import {joinDetails} from '../../../i18n/joinDetails';
import {RADII, SPACING} from '../../../theme/sizes';

export function CompletionPanel({
  compliance,
}: {
  compliance: Compliance;
}): ReactElement {
  const {t} = useTranslation('training');
  return (
    <Card style={styles.panel}>
      <IconBadge icon="flag-checkered" color="success" size={64} />
      <Heading
        title={t('interval.complete')}
        message={joinDetails([
          formatCompliance(compliance),
          t('interval.completeHint'),
        ])}
        align="center"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flex: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
