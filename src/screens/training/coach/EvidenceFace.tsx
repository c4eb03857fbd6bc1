import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { CoachChart } from '../../../../core/protocol/coachReports';
import { calculateGrouping } from '../../../../core/scoring';
import { isFlyer } from '../../../../core/statistics';
import { ArrowLayer } from '../../../components/face/ArrowLayer';
import { createFittedViewport } from '../../../components/face/faceViewport';
import { GroupLayer } from '../../../components/face/GroupLayer';
import { TargetFace } from '../../../components/face/TargetFace';
import { PicturePanel } from '../../../components/PicturePanel';

interface Props {
  chart: Extract<CoachChart, { kind: 'face' }>;
}

/** The plotted arrows, with the flyers drawn larger. */
export function EvidenceFace({ chart: { scoringSystem, arrows, fit } }: Props) {
  const { t } = useTranslation();
  const [flyers, groupedArrows] = partition(arrows, arrow =>
    isFlyer(arrow, fit),
  );
  const grouping = calculateGrouping(groupedArrows);
  return (
    <PicturePanel
      label={t('training.coach.charts.face', { count: arrows.length })}
      aspectRatio={1.2}
    >
      {size => (
        <TargetFace
          scoringSystem={scoringSystem}
          viewport={createFittedViewport(size, {
            scoringSystem,
            arrows,
            isZoomed: true,
          })}
        >
          <ArrowLayer arrows={groupedArrows} variant="faded" />
          <ArrowLayer arrows={flyers} variant="small" />
          {grouping && <GroupLayer grouping={grouping} />}
        </TargetFace>
      )}
    </PicturePanel>
  );
}
