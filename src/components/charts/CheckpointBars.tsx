import { useTranslation } from 'react-i18next';
import {
  CHECKPOINTS,
  type Checkpoint,
  type CheckpointScores,
} from '../../../core/formAnalysis';
import { isWeakScore } from '../../../core/formReplay';
import { BarList } from './BarList';

interface Props {
  scores: CheckpointScores;
  /** Their scores get a footnote mark, which the caller explains. */
  partialCheckpoints?: readonly Checkpoint[];
}

export function CheckpointBars({ scores, partialCheckpoints }: Props) {
  const { t } = useTranslation();
  return (
    <BarList
      bars={CHECKPOINTS.map(checkpoint => {
        const score = scores[checkpoint];
        const isPartial = partialCheckpoints?.includes(checkpoint);
        const passingColor = isPartial ? 'mutedText' : 'accent';
        return {
          label: t(`formAnalysis.checkpoints.${checkpoint}`),
          fraction: score === null ? null : score / 100,
          valueText: isPartial
            ? t('formAnalysis.report.partialScore', { score })
            : String(score ?? t('formNotes.notVisible.title')),
          color: isWeakScore(score) ? 'warning' : passingColor,
        };
      })}
    />
  );
}
