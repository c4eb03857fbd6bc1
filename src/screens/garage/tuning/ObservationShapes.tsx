import { Circle, G, Path } from 'react-native-svg';
import { OVERLAY_COLORS, useTheme } from '../../../theme';

const TEAR_HALF_LENGTH = 12;
/** Three tapered slits around the origin. */
const VANES_PATH = 'M0 -14L2.6 -1.5L12 7L0 3L-12 7L-2.6 -1.5Z';
const GROUP_OFFSETS = ['-11 -7', '11 -7', '0 13'];

interface ShapeProps {
  /** The cell's offset from the middle of the grid: -1, 0 or 1, with y downward. */
  x: number;
  y: number;
  isSelected: boolean;
}

/** The point's round hole, joined to the slits of the vanes on the side of the offset. */
export function PaperTearShape({ x, y }: ShapeProps) {
  const halfLength = x === 0 && y === 0 ? 0 : TEAR_HALF_LENGTH;
  // The tear is drawn with its tail low, then turned towards the offset.
  const angleDegrees = (Math.atan2(-x, y) * 180) / Math.PI;
  return (
    <G fill={OVERLAY_COLORS.outline} transform={`rotate(${angleDegrees})`}>
      <Path
        d={`M0 ${-halfLength}V${halfLength}`}
        stroke={OVERLAY_COLORS.outline}
        strokeWidth={4.5}
      />
      <Circle cy={-halfLength} r={5} />
      <Path
        d={VANES_PATH}
        transform={`translate(0 ${halfLength}) scale(1.2)`}
      />
    </G>
  );
}

/** The fletched group in the middle cell, and a position for the bare shaft in each other cell. */
export function BareShaftShape({ x, y, isSelected }: ShapeProps) {
  const { colors } = useTheme();
  const isGroup = x === 0 && y === 0;
  return (
    <>
      <Circle
        r={isGroup ? 27 : 12}
        fill="none"
        stroke={isGroup ? colors.success : colors.mutedText}
        strokeWidth={1.3}
        strokeDasharray="4 3.5"
      />
      {isGroup &&
        GROUP_OFFSETS.map(offset => (
          <G key={offset} transform={`translate(${offset}) scale(0.75)`}>
            <Path d={VANES_PATH} fill={colors.accent} />
            <Circle r={4} fill={colors.text} />
          </G>
        ))}
      {isSelected && (
        <Circle
          r={6}
          fill={OVERLAY_COLORS.marker}
          stroke={OVERLAY_COLORS.markerStroke}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}
