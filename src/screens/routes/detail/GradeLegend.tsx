import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {GRADE_BANDS} from '../../../theme/gradeColors';
import {RADII, SPACING} from '../../../theme/sizes';

export function GradeLegend(): ReactElement {
  const {t} = useTranslation('routes');
  return (
    <View style={styles.legend}>
      {GRADE_BANDS.map(({minGradePct, color}) => (
        <View key={color} style={styles.entry}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <Text variant="caption" color="textSecondary">
            {t('climbs.minGrade', {minGradePct})}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', justifyContent: 'space-evenly'},
  entry: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
  swatch: {borderRadius: RADII.pill, height: 10, width: 10},
});
