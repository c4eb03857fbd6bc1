import { useTranslation } from 'react-i18next';
import { CHECKPOINTS, type CheckpointScores } from '../../../core/formAnalysis';
import { isWeakScore } from '../../../core/formReplay';
import { BarList } from './BarList';

interface Props {
  scores: CheckpointScores;
}

export function CheckpointBars({ scores }: Props) {
  const { t } = useTranslation();
  return (
    <BarList
      bars={CHECKPOINTS.map(checkpoint => {
        const score = scores[checkpoint];
        return {
          label: t(`formAnalysis.checkpoints.${checkpoint}`),
          fraction: score === null ? null : score / 100,
          valueText: String(score ?? t('formNotes.notVisible.title')),
          color: isWeakScore(score) ? 'warning' : 'accent',
        };
      })}
    />
  );
}
