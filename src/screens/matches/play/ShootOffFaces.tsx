import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_MATCH_ARROW_VALUE,
  type BySide,
  type MatchArrow,
  type Turn,
} from '../../../../core/matches';
import {
  sumArrowValues,
  type Point,
  type ScoringSystem,
} from '../../../../core/scoring';
import { ArrowLayer } from '../../../components/face/ArrowLayer';
import { createFittedViewport } from '../../../components/face/faceViewport';
import { PlottingFace } from '../../../components/face/PlottingFace';
import { TargetFace } from '../../../components/face/TargetFace';
import { PicturePanel } from '../../../components/PicturePanel';
import { StatsLine } from '../../../components/StatsLine';

const RESULT_ASPECT_RATIO = 1.8;

function listPositions(arrows: readonly MatchArrow[]): Point[] {
  return arrows.flatMap(arrow => arrow.position ?? []);
}

/** Shows the ring of `value` and the next ring outward, where a line cutter's centre can be. */
function calculateInitialZoom(value: number): number {
  const visibleRingCount = MAX_MATCH_ARROW_VALUE - value + 2;
  return Math.max(1, MAX_MATCH_ARROW_VALUE / visibleRingCount);
}

interface InputProps {
  scoringSystem: ScoringSystem;
  tiedArrows: BySide<MatchArrow[]>;
  draftArrows: MatchArrow[];
  onPlot(position: Point): void;
}

export function MeasurementInput({
  scoringSystem,
  tiedArrows,
  draftArrows,
  onPlot,
}: InputProps) {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(
    calculateInitialZoom(sumArrowValues(tiedArrows.a)),
  );
  return (
    <PicturePanel label={t('matches.board.face')}>
      {size => (
        <PlottingFace
          size={size}
          scoringSystem={scoringSystem}
          zoom={zoom}
          onZoomChange={setZoom}
          onPlot={onPlot}
        >
          <ArrowLayer arrows={listPositions(draftArrows)} variant="selected" />
        </PlottingFace>
      )}
    </PicturePanel>
  );
}

interface ResultProps {
  scoringSystem: ScoringSystem;
  turn: Turn;
}

export function MeasurementResult({ scoringSystem, turn }: ResultProps) {
  const { t } = useTranslation();
  const fitOptions = {
    scoringSystem,
    arrows: listPositions([...turn.a, ...turn.b]),
    isZoomed: true,
  };
  return (
    <>
      <PicturePanel
        label={t('matches.board.face')}
        aspectRatio={RESULT_ASPECT_RATIO}
      >
        {size => (
          <TargetFace
            scoringSystem={scoringSystem}
            viewport={createFittedViewport(size, fitOptions)}
          >
            <ArrowLayer arrows={listPositions(turn.a)} variant="selected" />
            <ArrowLayer arrows={listPositions(turn.b)} />
          </TargetFace>
        )}
      </PicturePanel>
      <StatsLine parts={[t('matches.board.faceLegend')]} />
    </>
  );
}
