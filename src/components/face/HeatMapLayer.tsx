import { contourDensity, type ContourMultiPolygon } from 'd3-contour';
import { scaleLinear } from 'd3-scale';
import { Circle, G, Path, Rect } from 'react-native-svg';
import {
  SCORING_RINGS,
  type Point,
  type ScoringSystem,
} from '../../../core/scoring';
import type { GroupFit } from '../../../core/statistics';
import { HEAT_MAP_COLORS, OVERLAY_COLORS } from '../../theme';
import { toViewPoint, type ViewPoint } from './faceViewport';
import { useFaceViewport } from './TargetFace';

const LEVEL_COUNT = 14;
const MIN_BANDWIDTH = 4;

/** Takes a density as a fraction of the highest level. */
const getHeatColor = scaleLinear(
  HEAT_MAP_COLORS.map((_color, index) => index / (HEAT_MAP_COLORS.length - 1)),
  HEAT_MAP_COLORS,
);

function buildContourPath({ coordinates }: ContourMultiPolygon): string {
  return coordinates
    .flat()
    .map(ring => `M${ring.join('L')}Z`)
    .join('');
}

interface Props {
  arrows: readonly Point[];
  fit: GroupFit;
  scoringSystem: ScoringSystem;
}

/** The density of `arrows`, brighter where more landed, over a dimmed face. */
export function HeatMapLayer({ arrows, fit, scoringSystem }: Props) {
  const viewport = useFaceViewport();
  const { width, height, scale } = viewport;
  const center = toViewPoint(viewport, { x: 0, y: 0 });
  // Scott's rule for a two-dimensional kernel.
  const bandwidth =
    Math.sqrt(fit.sigmaX * fit.sigmaY) * scale * arrows.length ** (-1 / 6);
  const contours = contourDensity<ViewPoint>()
    .x(point => point.x)
    .y(point => point.y)
    .size([width, height])
    .bandwidth(Math.max(bandwidth, MIN_BANDWIDTH))
    .thresholds(LEVEL_COUNT)(arrows.map(arrow => toViewPoint(viewport, arrow)));

  return (
    <>
      <Rect
        width={width}
        height={height}
        fill={OVERLAY_COLORS.outline}
        opacity={0.5}
      />
      <G opacity={0.7}>
        {contours.map((contour, index) => (
          <Path
            key={contour.value}
            d={buildContourPath(contour)}
            fill={getHeatColor((index + 1) / contours.length)}
            fillOpacity={0.6}
          />
        ))}
      </G>
      <G fill="none" stroke={OVERLAY_COLORS.markerStroke} strokeOpacity={0.55}>
        {SCORING_RINGS[scoringSystem].map(({ outerRadius }) => (
          <Circle
            key={outerRadius}
            cx={center.x}
            cy={center.y}
            r={outerRadius * scale}
          />
        ))}
      </G>
    </>
  );
}
