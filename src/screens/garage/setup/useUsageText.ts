import { useTranslation } from 'react-i18next';
import { calculateAverageArrow } from '../../../../core/scoring';
import { setupUsageQuery } from '../../../data/garage/setupQueries';
import { useLocalQuery } from '../../../data/useLocalQuery';
import { formatError, joinParts } from '../../../format/text';

/** "1,440 arrows · Average 8.61". It loads separately, so a long history delays no screen. */
export function useUsageText(setupId: string): string {
  const { t } = useTranslation();
  const { data: usages, error } = useLocalQuery(setupUsageQuery);
  if (error) return formatError(error);
  if (!usages) return t('common.loading');
  const usage = usages[setupId];
  if (!usage?.arrowCount) return t('garage.noArrows');
  return joinParts(
    t('rounds.arrowCount', { count: usage.arrowCount }),
    t('garage.average', { average: calculateAverageArrow(usage)?.toFixed(2) }),
  );
}
