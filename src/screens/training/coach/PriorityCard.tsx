import { useTranslation } from 'react-i18next';
import type { Finding } from '../../../../core/protocol/coachReports';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useProfile } from '../../../data/contexts';
import { formatEvidence } from './coachText';

interface Props {
  finding: Finding;
}

export function PriorityCard({ finding }: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const points = Math.round(finding.pointsPerRound);
  return (
    <Card>
      <AppText variant="chip" color="accent">
        {t('training.coach.priority')}
      </AppText>
      <AppText role="heading" variant="title">
        {t(`training.topics.${finding.priority}`)}
      </AppText>
      <AppText>{formatEvidence(finding, profile)}</AppText>
      {points > 0 && (
        <AppText variant="button" color="success">
          {t(
            finding.confidence === 'guideline'
              ? 'training.coach.roughGain'
              : 'training.coach.gain',
            { count: points },
          )}
        </AppText>
      )}
    </Card>
  );
}
