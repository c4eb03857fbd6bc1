import { useTranslation } from 'react-i18next';
import {
  CHECKPOINTS,
  type CheckpointScores,
  type FormNote,
} from '../../../core/formAnalysis';
import {
  isWeakScore,
  listPartialCheckpoints,
  listSnapShotCheckpoints,
} from '../../../core/formReplay';
import { BarList } from './BarList';

interface Props {
  scores: CheckpointScores;
  /** A partly visible checkpoint gets a footnote mark, which the caller explains. */
  notes?: readonly FormNote[];
}

export function CheckpointBars({ scores, notes = [] }: Props) {
  const { t } = useTranslation();
  return (
    <BarList
      bars={CHECKPOINTS.map(checkpoint => {
        const score = scores[checkpoint];
        const isPartial = listPartialCheckpoints(notes).includes(checkpoint);
        const unscoredText = listSnapShotCheckpoints(notes).includes(checkpoint)
          ? t('formAnalysis.release.noHold')
          : t('formNotes.notVisible.title');
        const passingColor = isPartial ? 'mutedText' : 'accent';
        return {
          label: t(`formAnalysis.checkpoints.${checkpoint}`),
          fraction: score === null ? null : score / 100,
          valueText: isPartial
            ? t('formAnalysis.report.partialScore', { score })
            : String(score ?? unscoredText),
          color: isWeakScore(score) ? 'warning' : passingColor,
        };
      })}
    />
  );
}
