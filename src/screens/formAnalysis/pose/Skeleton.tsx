import { compact, meanBy } from 'es-toolkit';
import { G, Path } from 'react-native-svg';
import {
  calculateDistance,
  calculateMidpoint,
  type KeypointName,
} from '../../../../core/formAnalysis';
import type { VisiblePose } from '../../../../core/formReplay';
import { buildCirclesPath } from '../../../components/circlesPath';
import { OVERLAY_COLORS } from '../../../theme';
import { OutlinedPath } from './OutlinedPath';

const BONES: [KeypointName, KeypointName][] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ...(['left', 'right'] as const).flatMap<[KeypointName, KeypointName]>(
    side => [
      [`${side}Shoulder`, `${side}Elbow`],
      [`${side}Elbow`, `${side}Wrist`],
      [`${side}Shoulder`, `${side}Hip`],
      [`${side}Hip`, `${side}Knee`],
      [`${side}Knee`, `${side}Ankle`],
    ],
  ),
];

/** The head's radius over its distance from the middle of the shoulders. */
const HEAD_RADIUS_FRACTION = 0.52;

interface Props {
  /** In view coordinates. */
  pose: VisiblePose;
  color?: string;
  strokeWidth?: number;
  /** A dashed skeleton has no joints. */
  isDashed?: boolean;
}

function buildHeadPath(pose: VisiblePose): string {
  const { nose, leftEar, rightEar, leftShoulder, rightShoulder } = pose;
  const points = compact([nose, leftEar, rightEar]);
  if (points.length === 0 || !leftShoulder || !rightShoulder) return '';
  const center = {
    x: meanBy(points, point => point.x),
    y: meanBy(points, point => point.y),
  };
  const neck = calculateMidpoint(leftShoulder, rightShoulder);
  const radius = calculateDistance(center, neck) * HEAD_RADIUS_FRACTION;
  return buildCirclesPath([center], radius);
}

export function Skeleton({
  pose,
  color = OVERLAY_COLORS.guide,
  strokeWidth = 2.5,
  isDashed,
}: Props) {
  const { nose, leftEar, rightEar, ...joints } = pose;
  const bonePaths = BONES.map(names => {
    const [start, end] = names.map(name => pose[name]);
    return start && end ? `M${start.x} ${start.y}L${end.x} ${end.y}` : '';
  });

  return (
    <G testID={isDashed ? 'dashedSkeleton' : 'skeleton'}>
      <OutlinedPath
        path={bonePaths.join('') + buildHeadPath(pose)}
        color={color}
        strokeWidth={strokeWidth}
        isDashed={isDashed}
      />
      {!isDashed && (
        <Path
          d={buildCirclesPath(Object.values(joints), strokeWidth * 1.4)}
          fill={OVERLAY_COLORS.marker}
          stroke={OVERLAY_COLORS.markerStroke}
          strokeWidth={strokeWidth * 0.4}
        />
      )}
    </G>
  );
}
