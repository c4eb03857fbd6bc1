import { readFileSync } from 'node:fs';
import path from 'node:path';
import { zipWith } from 'es-toolkit';
import { createScorer, type ChatModel, type Classification } from './scorer';
import { embedTexts } from './sentenceEncoder';
import { splitSegments } from './splitSegments';

const scoreMessage = createScorer(
  JSON.parse(
    readFileSync(path.join(__dirname, 'model.json'), 'utf8'),
  ) as ChatModel,
);

/** Runs in the worker thread. */
export async function classifyMessage(text: string): Promise<Classification> {
  const [embedding = []] = await embedTexts([text || ' ']);
  const segmentTexts = splitSegments(text);
  const segments = zipWith(
    segmentTexts,
    await embedTexts(segmentTexts),
    (segmentText, segmentEmbedding) => ({
      text: segmentText,
      embedding: segmentEmbedding,
    }),
  );
  return scoreMessage({ text, embedding }, segments);
}
