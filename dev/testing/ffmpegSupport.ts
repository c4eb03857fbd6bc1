import which from 'which';

const isInstalled = ['ffmpeg', 'ffprobe'].every(program =>
  which.sync(program, { nothrow: true }),
);

/** Why tests that need FFmpeg are skipped. Null in CI, where they must fail instead. */
export const FFMPEG_SKIP_REASON =
  isInstalled || process.env.CI
    ? null
    : 'Form analysis needs FFmpeg: ffmpeg or ffprobe is not on PATH.';
