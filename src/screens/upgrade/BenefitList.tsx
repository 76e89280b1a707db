import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PaidTier} from '../../../contract/entitlements';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/sizes';

const BENEFITS = {
  tier1: [
    {feature: 'radar', icon: 'radar'},
    {feature: 'workouts', icon: 'chart-bar'},
    {feature: 'estimatedPower', icon: 'lightning-bolt'},
    {feature: 'liveSegments', icon: 'flag-checkered'},
    {feature: 'offlineMaps', icon: 'map-check'},
    {feature: 'liveTracking', icon: 'access-point'},
  ],
  tier2: [
    {feature: 'fitnessTrends', icon: 'chart-line'},
    {feature: 'seasonCurves', icon: 'chart-bell-curve-cumulative'},
    {feature: 'wPrimeBalance', icon: 'battery-charging-60'},
    {feature: 'routeSimulation', icon: 'home-lightning-bolt-outline'},
    {feature: 'tier1', icon: 'check-all'},
  ],
} as const;

interface Props {
  tier: PaidTier;
}

export function BenefitList({tier}: Props): ReactElement {
  const {t} = useTranslation('upgrade');
  return (
    <View style={styles.list}>
      {BENEFITS[tier].map(({feature, icon}) => (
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
