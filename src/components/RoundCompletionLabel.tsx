import { useTranslation } from 'react-i18next';
import type { Round } from '../../core/protocol/entities/round';
import { getRoundCompletion } from '../../core/scoring';
import { AppText } from './AppText';

interface Props {
  round: Round;
}

/** Renders nothing for a complete round. */
export function RoundCompletionLabel({ round }: Props) {
  const { t } = useTranslation();
  const completion = getRoundCompletion(round);
  return (
    completion !== 'complete' && (
      <AppText
        variant="chip"
        color={completion === 'inProgress' ? 'accent' : 'warning'}
      >
        {t(`rounds.completion.${completion}`)}
      </AppText>
    )
  );
}
