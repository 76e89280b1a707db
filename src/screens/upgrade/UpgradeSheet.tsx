import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {REQUIRED_TIERS} from '../../../contract/entitlements';
import {CloseButton} from '../../components/CloseButton';
import {Heading} from '../../components/Heading';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {
  chooseTier,
  closeUpgradeSheet,
  selectUpgradeSheet,
} from '../../core/slices/upgrade.slice';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';
import {AppIcon} from './AppIcon';
import {BenefitList} from './BenefitList';
import {PurchaseOptions} from './PurchaseOptions';

export function UpgradeSheet(): ReactElement {
  const {t} = useTranslation('upgrade');
  const dispatch = useAppDispatch();
  const {isOpen, feature, chosenTier} = useAppSelector(selectUpgradeSheet);
  const isShortWindow = useIsShortWindow();

  function handleClose(): void {
    dispatch(closeUpgradeSheet());
  }

  const title = t(`features.${feature ?? 'general'}.title`);
  const message = t(`features.${feature ?? 'general'}.message`);
  return (
    <Sheet
      isOpen={isOpen}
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
      <BenefitList />
      <PurchaseOptions
        tier={chosenTier ?? (feature ? REQUIRED_TIERS[feature] : 'tier1')}
        onTierChange={tier => dispatch(chooseTier(tier))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  closeButton: {position: 'absolute', right: SPACING.xl, top: 0},
});
