import { partition } from 'es-toolkit';
import type { Grouping } from '../../../core/scoring';
import { isFlyer, type PlottedGroup } from '../../../core/statistics';
import { ArrowLayer } from '../face/ArrowLayer';
import { createFittedViewport } from '../face/faceViewport';
import { GroupLayer } from '../face/GroupLayer';
import { HeatMapLayer } from '../face/HeatMapLayer';
import { TargetFace } from '../face/TargetFace';
import type { Size } from '../useLayoutSize';

/** More markers than this hide each other. */
const MAX_MARKER_COUNT = 150;

export function needsHeatMap({ arrows }: PlottedGroup): boolean {
  return arrows.length > MAX_MARKER_COUNT;
}

interface Props {
  size: Size;
  group: PlottedGroup;
  grouping: Grouping | null;
  layers: Record<'arrows' | 'group' | 'zoom', boolean>;
}

/** A group on its face: a marker for each arrow, or a heat map with markers for its flyers. */
export function GroupPicture({ size, group, grouping, layers }: Props) {
  const { arrows, stage } = group;
  const { scoringSystem } = stage;
  const heatMapFit = needsHeatMap(group) ? group.fit : null;
  const [markedArrows, mappedArrows] = partition(
    arrows,
    arrow => !heatMapFit || isFlyer(arrow, heatMapFit),
  );
  const viewport = createFittedViewport(size, {
    scoringSystem,
    arrows: heatMapFit && layers.zoom ? mappedArrows : arrows,
    isZoomed: layers.zoom,
  });

  return (
    <TargetFace scoringSystem={scoringSystem} viewport={viewport}>
      {layers.arrows && heatMapFit && (
        <HeatMapLayer
          arrows={mappedArrows}
          fit={heatMapFit}
          scoringSystem={scoringSystem}
        />
      )}
      {layers.arrows && (
        <ArrowLayer
          arrows={markedArrows}
          variant={heatMapFit ? 'tiny' : 'small'}
        />
      )}
      {layers.group && grouping && <GroupLayer grouping={grouping} />}
    </TargetFace>
  );
}
