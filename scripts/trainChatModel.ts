import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { round, zipWith } from 'es-toolkit';
import { runCommand } from '../server/command';
import type { ChatModel } from '../server/mentalCoaching/classifier/scorer';
import { embedTexts } from '../server/mentalCoaching/classifier/sentenceEncoder';
import { listChatFigures } from './chatModel/chatFigures';
import { crossValidate } from './chatModel/crossValidate';
import { fitModel } from './chatModel/fitModel';
import {
  hashTrainingData,
  readLabelledMessages,
} from './chatModel/labelledMessages';

const MODEL_PATH = path.join(
  __dirname,
  '../server/mentalCoaching/classifier/model.json',
);
const WEIGHT_DECIMAL_COUNT = 3;

runCommand(async () => {
  const examples = readLabelledMessages('examples');
  const embeddings = await embedTexts(examples.map(({ text }) => text));
  const messages = zipWith(examples, embeddings, (example, embedding) => ({
    ...example,
    embedding,
  }));

  for (const { name, measured } of listChatFigures(crossValidate(messages))) {
    console.log(`${name}, cross-validated: ${measured}`);
  }
  const model: ChatModel = {
    trainingDataHash: hashTrainingData(examples),
    ...fitModel(messages),
  };
  await writeFile(
    MODEL_PATH,
    JSON.stringify(model, (_key, value: unknown) =>
      typeof value === 'number' ? round(value, WEIGHT_DECIMAL_COUNT) : value,
    ),
  );
});
