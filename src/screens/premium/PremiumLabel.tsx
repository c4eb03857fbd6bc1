import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useIsPremium } from '../../data/useIsPremium';

/** Marks an entry that leads to the paywall. Renders nothing for a subscriber. */
export function PremiumLabel() {
  const { t } = useTranslation();
  return useIsPremium() ? null : (
    <AppText variant="chip" color="accent">
      {t('premium.title')}
    </AppText>
  );
}
