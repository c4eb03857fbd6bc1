import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CoachChart } from '../../../../core/protocol/coachReports';
import { isFlyer } from '../../../../core/statistics';
import { LayerChips } from '../../../components/ChipRow';
import { ArrowLayer } from '../../../components/face/ArrowLayer';
import { createFittedViewport } from '../../../components/face/faceViewport';
import { FitLayer } from '../../../components/face/FitLayer';
import { TargetFace } from '../../../components/face/TargetFace';
import { PicturePanel } from '../../../components/PicturePanel';
import { StatsLine } from '../../../components/StatsLine';
import { formatFaceSizes, formatStageDistances } from '../../../format/rounds';

interface Props {
  chart: Extract<CoachChart, { kind: 'face' }>;
  showsFlyersInitially: boolean;
}

export function EvidenceFace({
  chart: { stage, arrows, fit },
  showsFlyersInitially,
}: Props) {
  const { t } = useTranslation();
  const [layers, setLayers] = useState({
    arrows: true,
    group: true,
    flyers: showsFlyersInitially,
  });
  const { scoringSystem } = stage;
  const [flyers, groupedArrows] = partition(arrows, arrow =>
    isFlyer(arrow, fit),
  );
  const fitOptions = {
    scoringSystem,
    arrows: layers.flyers ? arrows : groupedArrows,
    isZoomed: true,
  };

  return (
    <View>
      <PicturePanel label={t('training.coach.charts.face')} aspectRatio={1.25}>
        {size => (
          <TargetFace
            scoringSystem={scoringSystem}
            viewport={createFittedViewport(size, fitOptions)}
          >
            {layers.arrows && (
              <ArrowLayer arrows={groupedArrows} variant="faded" />
            )}
            {layers.flyers && <ArrowLayer arrows={flyers} />}
            {layers.group && <FitLayer fit={fit} />}
          </TargetFace>
        )}
      </PicturePanel>
      <LayerChips
        layers={layers}
        getLayerLabel={layer => t(`training.coach.charts.layers.${layer}`)}
        onChange={setLayers}
      />
      <StatsLine
        parts={[
          formatStageDistances([stage]),
          formatFaceSizes([stage]),
          t('rounds.arrowCount', { count: arrows.length }),
        ]}
      />
    </View>
  );
}
