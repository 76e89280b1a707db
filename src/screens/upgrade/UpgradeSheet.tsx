import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {REQUIRED_TIERS} from '../../../contract/entitlements';
import {Heading} from '../../components/Heading';
import {Sheet} from '../../components/Sheet';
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
      <Heading
        title={t(`features.${feature ?? 'general'}.title`)}
        message={t(`features.${feature ?? 'general'}.message`)}
        align="center"
      />
      <BenefitList />
      <PurchaseOptions
        tier={chosenTier ?? (feature ? REQUIRED_TIERS[feature] : 'tier1')}
        onTierChange={tier => dispatch(chooseTier(tier))}
      />
    </Sheet>
  );
}
