import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { usePaywall } from './usePaywall';

export function PurchaseControls({
  products,
  productId,
  isWaiting,
  selectProduct,
  reloadProducts,
  purchaseProduct,
}: ReturnType<typeof usePaywall>) {
  const { t } = useTranslation();
  if (reloadProducts)
    return <Button label={t('common.retry')} onPress={reloadProducts} />;
  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('premium.plan')} isCentered>
        {products.map(({ id, period, priceText }) => (
          <Chip
            key={id}
            role="radio"
            label={t(`premium.prices.${period}`, { price: priceText })}
            isSelected={id === productId}
            onPress={() => selectProduct(id)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption" color="mutedText" isCentered>
        {t(isWaiting ? 'premium.waitingForStore' : 'premium.renewalTerms')}
      </AppText>
      <Button
        label={t('premium.subscribe')}
        isDisabled={isWaiting || productId === null}
        onPress={purchaseProduct}
      />
    </>
  );
}
