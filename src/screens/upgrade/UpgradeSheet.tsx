import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  type PaidFeature,
  type PaidTier,
  REQUIRED_TIERS,
} from '../../../contract/entitlements';
import {CloseButton} from '../../components/CloseButton';
import {Heading} from '../../components/Heading';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {
  closeUpgradeSheet,
  selectUpgradeSheet,
} from '../../core/slices/upgrade.slice';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';
import {AppIcon} from './AppIcon';
import {BenefitList} from './BenefitList';
import {PurchaseOptions} from './PurchaseOptions';
import {usePurchase} from './usePurchase';

export function UpgradeSheet(): ReactElement | null {
  const {isOpen, feature} = useAppSelector(selectUpgradeSheet);
  return isOpen ? <OfferSheet key={feature} feature={feature} /> : null;
}

function OfferSheet({feature}: {feature?: PaidFeature}): ReactElement {
  const {t} = useTranslation('upgrade');
  const dispatch = useAppDispatch();
  const isShortWindow = useIsShortWindow();
  const purchase = usePurchase();
  const [tier, setTier] = useState<PaidTier>(
    feature ? REQUIRED_TIERS[feature] : 'tier1',
  );

  function handleClose(): void {
    dispatch(closeUpgradeSheet());
  }

  const title = t(`features.${feature ?? 'general'}.title`);
  const message = t(`features.${feature ?? 'general'}.message`);
  return (
    <Sheet
      isOpen={purchase.status !== 'signInRequired'}
      title={isShortWindow ? title : undefined}
      onClose={handleClose}>
      {isShortWindow ? (
        <Text color="textSecondary">{message}</Text>
      ) : (
        <>
          <AppIcon />
          <Heading title={title} message={message} align="center" />
          <View style={styles.closeButton}>
            <CloseButton onPress={handleClose} />
          </View>
        </>
      )}
      <BenefitList tier={tier} />
      <PurchaseOptions purchase={purchase} tier={tier} onTierChange={setTier} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  closeButton: {position: 'absolute', right: SPACING.xl, top: 0},
});
