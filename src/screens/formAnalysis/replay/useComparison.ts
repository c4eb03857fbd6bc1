import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  alignPose,
  getFullDrawTime,
  getPose,
  type ShotSegment,
} from '../../../../core/formReplay';
import type { FormReport } from '../../../../core/protocol/formSessions';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatClipTime } from '../sessionText';

/** The earlier shots, latest first, that can be laid over the current one, and the chosen one. */
export function useComparison(
  report: FormReport,
  { shot, shotIndex }: ShotSegment,
) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const [selectedId, selectShot] = useState<string | null>(null);

  const earlierShots = useMemo(() => {
    const currentPose = getPose(report, getFullDrawTime(shot));
    return [
      ...report.history.map(({ sessionId, createdAt, anchorPose, scores }) => ({
        id: sessionId,
        label: formatClipTime(createdAt, clock.getNow()),
        pose: alignPose(anchorPose, currentPose),
        scores,
      })),
      ...report.shots.slice(0, shotIndex).map((earlierShot, index) => ({
        id: String(index),
        label: t('formAnalysis.replay.shot', { number: index + 1 }),
        pose: alignPose(
          getPose(report, getFullDrawTime(earlierShot)),
          currentPose,
        ),
        // The shots of one clip are scored together.
        scores: null,
      })),
    ]
      .filter(({ pose }) => pose !== null)
      .reverse();
  }, [report, shot, shotIndex, clock, t]);

  return {
    earlierShots,
    selectedShot:
      earlierShots.find(({ id }) => id === selectedId) ?? earlierShots[0],
    selectShot,
    currentScores: report.scores,
  };
}

export type Comparison = ReturnType<typeof useComparison>;
