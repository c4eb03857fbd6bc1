import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  calculateBounds,
  transformPose,
  type VisiblePose,
} from '../../../../core/formReplay';
import { OVERLAY_COLORS, RADIUS } from '../../../theme';
import { Skeleton } from './Skeleton';

interface Props {
  pose: VisiblePose;
  size: number;
}

function fitPose(pose: VisiblePose, size: number): VisiblePose {
  const bounds = calculateBounds(Object.values(pose));
  if (!bounds) return {};
  const scale = size / Math.max(bounds.width, bounds.height);
  return transformPose(pose, ({ x, y }) => ({
    x: size / 2 + (x - bounds.x - bounds.width / 2) * scale,
    y: size / 2 + (y - bounds.y - bounds.height / 2) * scale,
  }));
}

export function PoseThumbnail({ pose, size }: Props) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Rect
          width={size}
          height={size}
          rx={RADIUS.default}
          fill={OVERLAY_COLORS.backdrop}
        />
        <Skeleton pose={fitPose(pose, size)} strokeWidth={0.8 + size / 140} />
      </Svg>
    </View>
  );
}
