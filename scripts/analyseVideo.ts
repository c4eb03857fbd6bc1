import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { z } from 'zod';
import {
  CAMERA_ANGLES,
  cameraAngleSchema,
  CHECKPOINTS,
  type AnalysisResult,
} from '../core/formAnalysis';
import {
  BOW_TYPES,
  HANDEDNESS_VALUES,
} from '../core/protocol/entities/profile';
import { CommandError, runCommand } from '../server/command';
import { createAnalyser } from '../server/formAnalysis/analysis/analyser';
import type { AnalysisRequest } from '../server/formAnalysis/analysis/analysisRequest';
import { formatFormNote } from '../src/format/formNotes';

const USAGE = `Usage: npm run -s analyse-video -- FILE [--angle ${CAMERA_ANGLES.join('|')}] [--handedness ${HANDEDNESS_VALUES.join('|')}] [--bow-type ${BOW_TYPES.join('|')}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.strictObject({
    angle: cameraAngleSchema.default('side'),
    handedness: z.enum(HANDEDNESS_VALUES).default('right'),
    'bow-type': z.enum(BOW_TYPES).default('recurve'),
  }),
});

function parseRequest(): AnalysisRequest {
  const option = { type: 'string' } as const;
  const { data } = argumentsSchema.safeParse(
    parseArgs({
      strict: false,
      options: { angle: option, handedness: option, 'bow-type': option },
    }),
  );
  if (!data) throw new CommandError(USAGE);
  const videoPath = path.resolve(data.positionals[0]);
  if (!existsSync(videoPath))
    throw new CommandError(`FILE ${videoPath} does not exist.`);
  const { angle, handedness, 'bow-type': bowType } = data.values;
  return { videoPath, angle, handedness, bowType };
}

function summarizeResult(result: AnalysisResult): object {
  if (result.status === 'failed') {
    const scores = Object.fromEntries(
      CHECKPOINTS.map(checkpoint => [checkpoint, null]),
    );
    return { ...result, shots: [], scores, notes: [] };
  }
  const { shots, scores, notes } = result.analysis;
  return {
    status: result.status,
    failureReason: null,
    ...result.tags,
    shots,
    scores,
    notes: notes.map(note => ({ ...note, text: formatFormNote(note) })),
  };
}

runCommand(async () => {
  const request = parseRequest();
  const analyser = createAnalyser({
    logger: pino({ base: null }, process.stderr),
  });
  try {
    console.log(
      JSON.stringify(
        summarizeResult(await analyser.analyseVideo(request)),
        null,
        2,
      ),
    );
  } finally {
    await analyser.stop();
  }
});
