import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../components/Figure';
import {selectMetricText} from '../../core/selectors/metrics';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import {SPACING} from '../../theme/sizes';

/** The distance left and the grade, in place of the stepper of the other trainer modes. */
export function TrainerRouteFigures(): ReactElement {
  const {t} = useTranslation('guidance');
  const units = useUnits();
  const distance = useAppSelector(state =>
    selectMetricText(state, 'routeDistanceLeft'),
  );
  const grade = useAppSelector(state => selectMetricText(state, 'routeGrade'));
  return (
    <View style={styles.figures}>
      <Figure
        text={distance}
        unit={t('trainer.left', {unit: getUnitLabel('distance', units)})}
      />
      <Figure text={grade} unit={getUnitLabel('grade', units)} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', gap: SPACING.l, paddingRight: SPACING.s},
});
