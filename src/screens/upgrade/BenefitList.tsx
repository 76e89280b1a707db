import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/sizes';

const BENEFITS = [
  {feature: 'radar', icon: 'radar'},
  {feature: 'workouts', icon: 'chart-bar'},
  {feature: 'estimatedPower', icon: 'lightning-bolt'},
  {feature: 'liveSegments', icon: 'flag-checkered'},
  {feature: 'offlineMaps', icon: 'map-check'},
  {feature: 'liveTracking', icon: 'access-point'},
] as const;

export function BenefitList(): ReactElement {
  const {t} = useTranslation('upgrade');
  return (
    <View style={styles.list}>
      {BENEFITS.map(({feature, icon}) => (
        <View key={feature} style={styles.benefit}>
          <Icon name={icon} size={20} color="primary" />
          <Text variant="chip" style={styles.label}>
            {t(`benefits.${feature}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: SPACING.xs,
    rowGap: SPACING.m,
  },
  benefit: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.s,
    paddingLeft: SPACING.xs,
    width: '50%',
  },
  label: {flex: 1},
});
