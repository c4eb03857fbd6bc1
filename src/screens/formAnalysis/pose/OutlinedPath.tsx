import { G, Path } from 'react-native-svg';
import { OVERLAY_COLORS } from '../../../theme';

interface Props {
  path: string;
  color: string;
  strokeWidth: number;
  isDashed?: boolean;
}

/** A line with a dark edge, which keeps it visible over a bright picture. */
export function OutlinedPath({ path, color, strokeWidth, isDashed }: Props) {
  return (
    <G
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? '4 6' : undefined}
    >
      <Path
        d={path}
        stroke={OVERLAY_COLORS.outline}
        strokeOpacity={0.55}
        strokeWidth={strokeWidth + 2}
      />
      <Path d={path} stroke={color} strokeWidth={strokeWidth} />
    </G>
  );
}
