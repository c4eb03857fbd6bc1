import { G, Path } from 'react-native-svg';
import { OVERLAY_COLORS, useTheme } from '../../../theme';

/** The length, from the nock throat to the end of the shaft, at which the paths are defined. */
const SHAFT_LENGTH = 260;

interface Props {
  /** The position of the nock throat. */
  x: number;
  y: number;
  length: number;
}

/** An arrow that points to the right. */
export function ArrowShape({ x, y, length }: Props) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${length / SHAFT_LENGTH})`}>
      <Path
        d="M16 -2C14 -17 34 -16 58 -2ZM16 2C14 17 34 16 58 2Z"
        fill={OVERLAY_COLORS.marker}
      />
      <Path d="M7 -2.5H260V2.5H7Z" fill={colors.text} />
      <Path
        d="M-6 -3.5L8 -3V3L-6 3.5V1.3H0V-1.3H-6Z"
        fill={OVERLAY_COLORS.marker}
      />
      <Path
        d="M260 -2.8Q269 -2.8 275 0Q269 2.8 260 2.8Z"
        fill={colors.mutedText}
      />
    </G>
  );
}
