import { useMemo } from 'react';
import { G } from 'react-native-svg';
import type { Shot } from '../../../../core/formAnalysis';
import {
  projectPoint,
  traceHandPaths,
  type PoseTrack,
  type Viewport,
} from '../../../../core/formReplay';
import { OVERLAY_COLORS } from '../../../theme';
import { OutlinedPath } from '../pose/OutlinedPath';

interface Props {
  track: PoseTrack;
  shot: Shot;
  /** The paths run from the start of the draw to this time. */
  timeSeconds: number;
  viewport: Viewport;
}

export function HandPathLayer({ track, shot, timeSeconds, viewport }: Props) {
  const handPaths = useMemo(
    () =>
      traceHandPaths(track, {
        startSeconds: shot.drawTimeSeconds,
        endSeconds: shot.followThroughEndTimeSeconds,
      }),
    [track, shot],
  );
  const commands = handPaths.flatMap(points =>
    points
      .filter(point => point.timeSeconds <= timeSeconds)
      .map(point => projectPoint(viewport, point))
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`),
  );

  return (
    <G testID="handPath">
      <OutlinedPath
        path={commands.join('')}
        color={OVERLAY_COLORS.trace}
        strokeWidth={2}
      />
    </G>
  );
}
