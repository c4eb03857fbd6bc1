import {
  getPose,
  projectPose,
  type VisiblePose,
  type PoseTrack,
  type Viewport,
} from '../../../../core/formReplay';
import type { Handedness } from '../../../../core/protocol/entities/profile';
import { OVERLAY_COLORS } from '../../../theme';
import { Skeleton } from '../pose/Skeleton';
import { AngleLayer } from './AngleLayer';
import { HandPathLayer } from './HandPathLayer';
import type { Playback } from './usePlayback';

export type Layers = Record<
  'skeleton' | 'angles' | 'handPath' | 'comparison',
  boolean
>;

interface Props {
  layers: Layers;
  track: PoseTrack;
  handedness: Handedness;
  /** An earlier shot at anchor, in pixels of this video. */
  earlierPose: VisiblePose | null;
  playback: Playback;
  viewport: Viewport;
}

export function PoseLayers({
  layers,
  track,
  handedness,
  earlierPose,
  playback: { segment, timeSeconds },
  viewport,
}: Props) {
  const pose = projectPose(viewport, getPose(track, timeSeconds));
  return (
    <>
      {layers.handPath && (
        <HandPathLayer
          track={track}
          shot={segment.shot}
          timeSeconds={timeSeconds}
          viewport={viewport}
        />
      )}
      {layers.skeleton && <Skeleton pose={pose} />}
      {layers.comparison && earlierPose && (
        <Skeleton
          isDashed
          pose={projectPose(viewport, earlierPose)}
          color={OVERLAY_COLORS.markerStroke}
        />
      )}
      {layers.angles && <AngleLayer pose={pose} handedness={handedness} />}
    </>
  );
}
