import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {includesTier, type Tier} from '../../../contract/entitlements';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/sizes';

interface Props {
  tier: Tier;
  currentTier: Tier;
}

/** Lists what `tier` adds to the tier below it. */
export function TierCard({tier, currentTier}: Props): ReactElement {
  const {t} = useTranslation(['upgrade', 'common']);
  const isIncluded = includesTier(currentTier, tier);
  const color = isIncluded ? 'success' : 'textSecondary';
  return (
    <Card
      title={t(`common:tiers.${tier}`)}
      accessory={
        <Text variant="captionStrong" color={color}>
          {t(isIncluded ? 'included' : 'notIncluded')}
        </Text>
      }>
      {t(`tierFeatures.${tier}`, {returnObjects: true}).map(feature => (
        <View key={feature} style={styles.feature}>
          <Icon
            name={isIncluded ? 'check-circle' : 'lock-outline'}
            size={20}
            color={color}
          />
          <Text style={styles.label}>{feature}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  label: {flex: 1},
});
