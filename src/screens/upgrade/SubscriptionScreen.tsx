import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TIERS} from '../../../contract/entitlements';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Heading} from '../../components/Heading';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useListProductsQuery} from '../../core/queries/billing.queries';
import {selectSubscription} from '../../core/slices/subscription.slice';
import {openUpgradeSheet} from '../../core/slices/upgrade.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {AppIcon} from './AppIcon';
import {PurchaseBanner} from './PurchaseBanner';
import {TierCard} from './TierCard';
import {usePurchase} from './usePurchase';
import {useSubscriptionText} from './useSubscriptionText';

export function SubscriptionScreen({
  navigation,
}: SettingsScreenProps<'Subscription'>): ReactElement {
  const {t} = useTranslation('upgrade');
  const dispatch = useAppDispatch();
  const {tier} = useAppSelector(selectSubscription);
  const {tierName, validity} = useSubscriptionText();
  const {data: products} = useListProductsQuery();
  const {status, restorePurchases} = usePurchase();
  return (
    <Screen title={t('subscription')} onBack={navigation.goBack}>
      <Card>
        <AppIcon />
        <Heading
          title={t('planName', {tier: tierName})}
          message={validity ?? t(tier === 'free' ? 'freeForGood' : 'noExpiry')}
          align="center"
        />
        <PurchaseBanner status={status} />
        {tier !== 'tier2' && (
          <Button
            label={t(tier === 'free' ? 'seePlans' : 'upgradeToPro')}
            onPress={() =>
              dispatch(
                openUpgradeSheet(tier === 'free' ? undefined : 'fitnessTrends'),
              )
            }
          />
        )}
        {products?.length !== 0 && (
          <Button
            label={t('restore')}
            variant="tinted"
            isLoading={status === 'inProgress'}
            onPress={restorePurchases}
          />
        )}
        {validity !== undefined && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('manage')}
          </Text>
        )}
      </Card>
      {TIERS.map(cardTier => (
        <TierCard key={cardTier} tier={cardTier} currentTier={tier} />
      ))}
    </Screen>
  );
}
