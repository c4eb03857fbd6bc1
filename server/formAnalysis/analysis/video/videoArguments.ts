import { CLIP_LIMITS, type FrameSize } from '../../../../core/formAnalysis';
import type { VideoSource } from './probeVideo';

const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];

// A header can understate the frame size and the duration, so FFmpeg enforces both too.
export const FRAME_SIZE_LIMIT_ARGUMENTS = [
  '-max_pixels',
  String(CLIP_LIMITS.maxLongSidePixels ** 2),
];
export const DURATION_LIMIT_ARGUMENTS = [
  '-t',
  String(CLIP_LIMITS.maxDurationSeconds + 2),
];

/** The largest even size of the same shape that has at most `maxPixelCount` pixels. */
export function fitFrameSize(
  { width, height }: FrameSize,
  maxPixelCount: number,
): FrameSize {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  const scaleSide = (side: number) =>
    2 * Math.max(1, Math.round((side * scale) / 2));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Output arguments for upright SDR frames of `size`, where frame n shows time n / `frameRate`. */
export function createVideoArguments(
  source: VideoSource,
  { width, height }: FrameSize,
  finalFilters: string[] = [],
): string[] {
  const filters = [
    `fps=${source.frameRate}:start_time=0`,
    `scale=${width}:${height}:flags=area:out_range=limited`,
    'setsar=1',
    ...(source.isHdr ? TONE_MAPPING_FILTERS : []),
    'format=yuv420p',
    ...finalFilters,
  ];
  return [
    ['-map', `0:${source.videoStreamIndex}`],
    ['-vf', filters.join(',')],
    DURATION_LIMIT_ARGUMENTS,
  ].flat();
}
