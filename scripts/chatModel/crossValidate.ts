import { partition, range } from 'es-toolkit';
import { createScorer } from '../../server/mentalCoaching/classifier/scorer';
import type { Prediction } from './chatFigures';
import { fitModel, type EmbeddedMessage } from './fitModel';

const FOLD_COUNT = 5;

/** Classifies each message with a model that was fitted without it. */
export function crossValidate(
  messages: readonly EmbeddedMessage[],
): Prediction[] {
  return range(FOLD_COUNT).flatMap(fold => {
    const [testMessages, trainingMessages] = partition(
      messages,
      (_message, index) => index % FOLD_COUNT === fold,
    );
    const scoreMessage = createScorer(fitModel(trainingMessages));
    return testMessages.map(message => ({
      ...message,
      ...scoreMessage(message, []),
    }));
  });
}
