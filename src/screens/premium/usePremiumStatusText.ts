import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/contexts';
import { useIsPremium } from '../../data/useIsPremium';
import { formatDate } from '../../format/dates';

/** When premium ends or ended; null if the account never had it. */
export function usePremiumStatusText(): string | null {
  const { t } = useTranslation();
  const { premiumUntil } = useProfile();
  const key = useIsPremium() ? 'premium.activeUntil' : 'premium.endedOn';
  return premiumUntil && t(key, { date: formatDate(premiumUntil) });
}
