import { Path } from 'react-native-svg';
import { hasPosition, type OptionalPosition } from '../../../core/scoring';
import { OVERLAY_COLORS } from '../../theme';
import { buildCirclesPath } from '../circlesPath';
import { toViewPoint } from './faceViewport';
import { useFaceViewport } from './TargetFace';

const { marker, markerStroke, outline, guide } = OVERLAY_COLORS;

const MARKER_STYLES = {
  regular: { radius: 5, fill: marker, stroke: markerStroke, strokeWidth: 1.5 },
  small: { radius: 3, fill: marker, stroke: markerStroke, strokeWidth: 1 },
  tiny: { radius: 1.5, fill: marker, stroke: markerStroke, strokeWidth: 0.6 },
  faded: {
    radius: 2.6,
    fill: outline,
    stroke: markerStroke,
    strokeWidth: 1.2,
    opacity: 0.8,
  },
  selected: { radius: 7, fill: guide, stroke: outline, strokeWidth: 2 },
};

interface Props {
  /** Arrows without a position are skipped. */
  arrows: readonly OptionalPosition[];
  variant?: keyof typeof MARKER_STYLES;
}

export function ArrowLayer({ arrows, variant = 'regular' }: Props) {
  const viewport = useFaceViewport();
  const { radius, ...paint } = MARKER_STYLES[variant];
  const centers = arrows
    .filter(hasPosition)
    .map(arrow => toViewPoint(viewport, arrow));
  return (
    centers.length > 0 && (
      <Path d={buildCirclesPath(centers, radius)} {...paint} />
    )
  );
}
