import { Circle, G, Path } from 'react-native-svg';
import type { Grouping } from '../../../core/scoring';
import { OVERLAY_COLORS } from '../../theme';
import { toViewPoint, type ViewPoint } from './faceViewport';
import { useFaceViewport } from './TargetFace';

const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_ANGLE = Math.PI / 6;
/** Keeps the arrowhead clear of the centroid's cross. */
const ARROW_TIP_GAP = 5;

/** A dark stroke under the guide keeps it visible on gold and white rings. */
export const GUIDE_STROKES = [
  { stroke: OVERLAY_COLORS.outline, strokeWidth: 4, strokeOpacity: 0.7 },
  { stroke: OVERLAY_COLORS.guide, strokeWidth: 2, strokeOpacity: 1 },
];

export function buildCrossPath({ x, y }: ViewPoint): string {
  return `M${x - 4} ${y}h8m-4 -4v8`;
}

function buildArrowPath(from: ViewPoint, to: ViewPoint): string {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const getOffset = (length: number, turn: number) =>
    `${-length * Math.cos(angle + turn)} ${-length * Math.sin(angle + turn)}`;
  const moveToTip = `M${to.x} ${to.y}m${getOffset(ARROW_TIP_GAP, 0)}`;
  return [
    `${moveToTip}L${from.x} ${from.y}`,
    `${moveToTip}l${getOffset(ARROWHEAD_LENGTH, ARROWHEAD_ANGLE)}`,
    `${moveToTip}l${getOffset(ARROWHEAD_LENGTH, -ARROWHEAD_ANGLE)}`,
  ].join('');
}

interface Props {
  grouping: Grouping;
}

/** The centroid as a cross, the spread as a dashed circle, and the bias as an arrow. */
export function GroupLayer({ grouping }: Props) {
  const viewport = useFaceViewport();
  const centroid = toViewPoint(viewport, grouping.centroid);
  const crossPath = buildCrossPath(centroid);
  const biasPath = grouping.biasDirection
    ? buildArrowPath(toViewPoint(viewport, { x: 0, y: 0 }), centroid)
    : '';

  return GUIDE_STROKES.map(paint => (
    <G key={paint.stroke} {...paint} fill="none" strokeLinecap="round">
      <Circle
        cx={centroid.x}
        cy={centroid.y}
        r={grouping.spread * viewport.scale}
        strokeDasharray="5 6"
      />
      <Path d={crossPath + biasPath} />
    </G>
  ));
}
