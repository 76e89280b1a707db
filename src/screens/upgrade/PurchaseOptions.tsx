import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {includesTier, type PaidTier} from '../../../contract/entitlements';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useListProductsQuery} from '../../core/queries/billing.queries';
import {selectIsSignedIn} from '../../core/slices/account.slice';
import {selectTier} from '../../core/slices/subscription.slice';
import {useAppSelector} from '../../hooks/useStore';
import {ProductOption} from './ProductOption';
import {ProductSkeleton} from './ProductSkeleton';
import {PurchaseBanner} from './PurchaseBanner';
import {isAwaitingConfirmation, type PurchaseFlow} from './usePurchase';

interface Props {
  purchase: PurchaseFlow;
  tier: PaidTier;
  onTierChange(tier: PaidTier): void;
}

export function PurchaseOptions({
  purchase: {status, purchaseProduct, restorePurchases},
  tier,
  onTierChange,
}: Props): ReactElement {
  const {t} = useTranslation(['upgrade', 'account', 'common']);
  const currentTier = useAppSelector(selectTier);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const {data: products, isError, refetch} = useListProductsQuery();

  if (isError) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        action={{label: t('common:retry'), onPress: refetch}}
      />
    );
  }
  if (products === undefined) {
    return <ProductSkeleton />;
  }
  const selectedProduct = products.find(product => product.tier === tier);
  if (selectedProduct === undefined) {
    return (
      <Banner
        icon="store-off-outline"
        title={t('unavailable.title')}
        message={t(
          isSignedIn ? 'unavailable.message' : 'unavailable.messageSignedOut',
        )}
        action={
          isSignedIn
            ? undefined
            : {label: t('account:signIn.title'), onPress: restorePurchases}
        }
      />
    );
  }
  const isOwned = includesTier(currentTier, tier);
  return (
    <>
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          isSelected={product === selectedProduct}
          onPress={() => onTierChange(product.tier)}
        />
      ))}
      <PurchaseBanner status={status} />
      <Button
        label={t(isOwned ? 'owned' : 'continue', {
          tier: t(`common:tiers.${tier}`),
        })}
        isDisabled={isOwned || isAwaitingConfirmation(status)}
        isLoading={status === 'inProgress'}
        onPress={() => purchaseProduct(selectedProduct)}
      />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t(isSignedIn ? 'terms' : 'termsSignedOut')}
        </Text>
        <Button
          label={t('restore')}
          size="small"
          variant="link"
          isDisabled={status === 'inProgress'}
          onPress={restorePurchases}
        />
      </View>
    </>
  );
}
