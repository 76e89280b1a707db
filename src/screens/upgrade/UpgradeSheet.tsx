import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {REQUIRED_TIERS} from '../../../contract/entitlements';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {
  chooseTier,
  closeUpgradeSheet,
  selectUpgradeSheet,
} from '../../core/slices/upgrade.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {AppIcon} from './AppIcon';
import {BenefitList} from './BenefitList';
import {PurchaseOptions} from './PurchaseOptions';

export function UpgradeSheet(): ReactElement {
  const {t} = useTranslation('upgrade');
  const dispatch = useAppDispatch();
  const {isOpen, feature, chosenTier} = useAppSelector(selectUpgradeSheet);
  return (
    <Sheet isOpen={isOpen} onClose={() => dispatch(closeUpgradeSheet())}>
      <AppIcon />
      <View>
        <Text role="heading" variant="heading" align="center">
          {t(`features.${feature ?? 'general'}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`features.${feature ?? 'general'}.message`)}
        </Text>
      </View>
      <BenefitList />
      <PurchaseOptions
        tier={chosenTier ?? (feature ? REQUIRED_TIERS[feature] : 'tier1')}
        onTierChange={tier => dispatch(chooseTier(tier))}
      />
    </Sheet>
  );
}
