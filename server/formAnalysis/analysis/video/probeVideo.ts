import { z } from 'zod';
import {
  findExceededLimit,
  type FrameSize,
} from '../../../../core/formAnalysis';
import { AnalysisError } from '../analysisError';
import { runFfmpeg } from './runFfmpeg';

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const FRAME_RATES = { min: 20, max: 30 };

/** Null for an absent value, and for `0/0`, which ffprobe writes for an unknown one. */
const ratioSchema = z
  .string()
  .default('')
  .transform(text => {
    const [numerator, denominator] = text.split(/[/:]/).map(Number);
    return numerator && denominator ? numerator / denominator : null;
  });

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  duration: z.coerce.number().optional(),
  avg_frame_rate: ratioSchema,
  r_frame_rate: ratioSchema,
  sample_aspect_ratio: ratioSchema,
  color_transfer: z.string().default(''),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z
    .array(z.object({ rotation: z.number().default(0) }))
    .default([]),
});

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    size: z.coerce.number(),
    duration: z.coerce.number().optional(),
  }),
});

/** `width` and `height` are those of the upright frame, in square pixels. */
export interface VideoSource extends FrameSize {
  videoPath: string;
  videoStreamIndex: number;
  audioStreamIndex: number | null;
  /** Of the video stream. Null when the container does not state it. */
  durationSeconds: number | null;
  /** The constant rate to which the analysis and the replay copy both resample. */
  frameRate: number;
  isHdr: boolean;
}

function chooseFrameRate(stream: z.infer<typeof streamSchema>): number {
  const rate = Math.max(stream.avg_frame_rate ?? 0, stream.r_frame_rate ?? 0);
  return rate >= FRAME_RATES.min && rate < FRAME_RATES.max
    ? rate
    : FRAME_RATES.max;
}

/** Reads the file's header, and refuses a file without video or past a limit. */
export async function probeVideo(
  videoPath: string,
  signal?: AbortSignal,
): Promise<VideoSource> {
  const output = await runFfmpeg({
    program: 'ffprobe',
    videoPath,
    outputArguments: ['-show_streams', '-show_format', '-of', 'json'],
    signal,
  });
  const { streams, format } = probeSchema.parse(JSON.parse(output.toString()));
  const video = streams.find(
    stream => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  const audio = streams.find(
    stream => stream.codec_type === 'audio' && stream.codec_name,
  );
  if (!video?.width || !video.height)
    throw new AnalysisError('unreadableVideo', 'The file has no video stream.');

  const properties = {
    sizeBytes: format.size,
    durationSeconds: video.duration ?? format.duration,
    width: video.width,
    height: video.height,
  };
  const exceededLimit = findExceededLimit(properties);
  if (exceededLimit)
    throw new AnalysisError(
      exceededLimit,
      `The clip exceeds a limit: ${JSON.stringify(properties)}.`,
    );

  const width = Math.round(video.width * (video.sample_aspect_ratio ?? 1));
  const isTransposed = video.side_data_list.some(
    ({ rotation }) => Math.abs(rotation) % 180 === 90,
  );
  return {
    videoPath,
    videoStreamIndex: video.index,
    audioStreamIndex: audio?.index ?? null,
    width: isTransposed ? video.height : width,
    height: isTransposed ? width : video.height,
    durationSeconds: video.duration || null,
    frameRate: chooseFrameRate(video),
    isHdr: HDR_TRANSFERS.includes(video.color_transfer),
  };
}
