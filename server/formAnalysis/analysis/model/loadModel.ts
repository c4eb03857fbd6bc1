import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { zipObject } from 'es-toolkit';
import type { VideoFrame } from '../video/decodeVideo';
import { convertTfliteToOnnx } from './convertTfliteToOnnx';
import { cropRegion } from './cropRegion';
import { OnnxGraphBuilder } from './OnnxGraphBuilder';
import type { Region } from './region';

interface ModelDefinition<OutputName extends string> {
  /** A file of the `@mediapipe/pose` package. */
  fileName: string;
  inputSize: number;
  /** The input value of black. White is 1. */
  blackLevel: number;
  outputIndices: Record<OutputName, number>;
  threadCount: number;
}

type RunModel<OutputName extends string> = (
  frame: VideoFrame,
  region: Region,
) => Promise<Record<OutputName, Float32Array>>;

/** The returned function reuses one input buffer, so its calls must not overlap. */
export async function loadModel<OutputName extends string>(
  definition: ModelDefinition<OutputName>,
): Promise<RunModel<OutputName>> {
  const { fileName, inputSize, outputIndices, threadCount } = definition;
  const fileBytes = await readFile(
    require.resolve(`@mediapipe/pose/${fileName}`),
  );
  const session = await InferenceSession.create(
    convertTfliteToOnnx(fileBytes, Object.values(outputIndices)),
    {
      intraOpNumThreads: Math.min(threadCount, availableParallelism()),
      // An idle thread that spins takes a core from FFmpeg and from the other models.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    },
  );
  const pixels = new Float32Array(3 * inputSize * inputSize);
  const image = new Tensor(pixels, [1, 3, inputSize, inputSize]);

  return async (frame, region) => {
    cropRegion(frame, region, definition, pixels);
    const outputs = await session.run({ [OnnxGraphBuilder.INPUT_NAME]: image });
    return zipObject(
      Object.keys(outputIndices) as OutputName[],
      session.outputNames.map(name => outputs[name]?.data as Float32Array),
    );
  };
}
