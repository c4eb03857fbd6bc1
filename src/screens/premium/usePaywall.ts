import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPremiumActive } from '../../../core/protocol/billing';
import { useAccount } from '../../data/contexts';
import { submitReceipt } from '../../data/submitReceipt';
import { useIsPremium } from '../../data/useIsPremium';
import { formatError } from '../../format/text';
import { BillingError, type BillingStatus } from '../../platform/billing';
import { usePlatform } from '../../platform/PlatformContext';

export function usePaywall() {
  const { t } = useTranslation();
  const account = useAccount();
  const { billing } = usePlatform();
  const isPremium = useIsPremium();
  const [selectedProductId, selectProduct] = useState<string | null>(null);
  const statusQuery = useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => billing.getStatus(),
  });
  const products = statusQuery.data?.products ?? [];
  const productId = selectedProductId ?? products[0]?.id ?? null;

  const transaction = useMutation({
    async mutationFn(runTransaction: () => Promise<BillingStatus>) {
      // Fails before the archer is charged if the server cannot be reached.
      await account.syncScheduler.syncNow();
      return isPremiumActive(
        await submitReceipt(account, await runTransaction()),
        account.syncScheduler.serverClock.getNow(),
      );
    },
  });

  // A subscriber, such as one whom an operator granted premium, needs no products.
  const productsError = isPremium ? null : statusQuery.error;

  function getErrorMessage(): string | null {
    const error = transaction.error ?? productsError;
    if (error instanceof BillingError)
      return t('premium.storeError', { message: error.message });
    if (error) return formatError(error);
    if (transaction.data === false) return t('premium.nothingToRestore');
    return !isPremium && statusQuery.isSuccess && products.length === 0
      ? t('errors.purchases_unavailable')
      : null;
  }

  return {
    isPremium,
    products,
    productId,
    selectProduct,
    isWaiting: transaction.isPending || statusQuery.isPending,
    errorMessage: getErrorMessage(),
    /** Null unless loading the products failed. */
    reloadProducts: productsError && (() => statusQuery.refetch()),
    purchaseProduct: () =>
      productId && transaction.mutate(() => billing.purchase(productId)),
    restorePurchase: () => transaction.mutate(() => billing.restore()),
  };
}
