import { Path } from 'react-native-svg';
import { hasPosition, type OptionalPosition } from '../../../core/scoring';
import { OVERLAY_COLORS } from '../../theme';
import { toViewPoint } from './faceViewport';
import { useFaceViewport } from './TargetFace';

const { marker, markerStroke, outline, guide } = OVERLAY_COLORS;

const MARKER_STYLES = {
  regular: { radius: 5, fill: marker, stroke: markerStroke, strokeWidth: 1.5 },
  small: { radius: 3, fill: marker, stroke: markerStroke, strokeWidth: 1 },
  tiny: { radius: 1.5, fill: marker, stroke: markerStroke, strokeWidth: 0.6 },
  faded: {
    radius: 2.2,
    fill: outline,
    stroke: markerStroke,
    strokeWidth: 0.6,
    opacity: 0.6,
  },
  selected: { radius: 7, fill: guide, stroke: outline, strokeWidth: 2 },
};

interface Props {
  /** Arrows without a position are skipped. */
  arrows: readonly OptionalPosition[];
  variant?: keyof typeof MARKER_STYLES;
}

/** Draws all markers as one path, so that the number of native views stays constant. */
export function ArrowLayer({ arrows, variant = 'regular' }: Props) {
  const viewport = useFaceViewport();
  const { radius, ...paint } = MARKER_STYLES[variant];
  const arc = `a${radius} ${radius} 0 1 0`;
  const circles = arrows.filter(hasPosition).map(arrow => {
    const { x, y } = toViewPoint(viewport, arrow);
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  });
  return circles.length > 0 && <Path d={circles.join('')} {...paint} />;
}
