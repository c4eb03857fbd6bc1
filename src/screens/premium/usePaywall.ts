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
  const [selectedProductId, selectProduct] = useState<string | null>(null);
  const statusQuery = useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => billing.getStatus(),
  });
  const products = statusQuery.data?.products ?? [];
  const productId = selectedProductId ?? products[0]?.id ?? null;

  const transaction = useMutation({
    async mutationFn(askStore: () => Promise<BillingStatus>) {
      // Fails before the archer is charged if the server cannot be reached.
      await account.syncScheduler.syncNow();
      return isPremiumActive(
        await submitReceipt(account, await askStore()),
        account.syncScheduler.serverClock.getNow(),
      );
    },
  });

  function getErrorMessage(): string | null {
    const error = transaction.error ?? statusQuery.error;
    if (error instanceof BillingError)
      return t('premium.storeError', { message: error.message });
    if (error) return formatError(error);
    if (transaction.data === false) return t('premium.nothingToRestore');
    return statusQuery.isSuccess && products.length === 0
      ? t('errors.purchases_unavailable')
      : null;
  }

  return {
    isPremium: useIsPremium(),
    products,
    productId,
    selectProduct,
    isWaiting: transaction.isPending || statusQuery.isPending,
    errorMessage: getErrorMessage(),
    purchaseProduct: () =>
      productId && transaction.mutate(() => billing.purchase(productId)),
    restorePurchase: () => transaction.mutate(() => billing.restore()),
  };
}
