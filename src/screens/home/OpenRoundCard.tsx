import { useTranslation } from 'react-i18next';
import type { Round } from '../../../core/protocol/entities/round';
import { getExpectedArrowCount } from '../../../core/scoring';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { TotalFigure } from '../../components/TotalFigure';
import { formatArrowProgress, formatRoundTitle } from '../../format/rounds';
import { joinParts } from '../../format/text';

interface Props {
  round: Round;
  onContinue(): void;
}

export function OpenRoundCard({ round, onContinue }: Props) {
  const { t } = useTranslation();
  const expectedArrowCount = getExpectedArrowCount(round.stages);
  const progress = formatArrowProgress(round);

  return (
    <Card>
      <AppText variant="stats" color="mutedText">
        {joinParts(t('home.inProgress'), formatRoundTitle(round))}
      </AppText>
      <TotalFigure value={round.total} suffix={progress} />
      {expectedArrowCount !== null && (
        <ProgressBar
          label={progress}
          fraction={round.arrowCount / expectedArrowCount}
        />
      )}
      <Button label={t('home.continueRound')} onPress={onContinue} />
    </Card>
  );
}
