import { createTopicClassifier } from '../../server/mentalCoaching';
import { listChatFigures, type Prediction } from '../chatModel/chatFigures';
import { readLabelledMessages } from '../chatModel/labelledMessages';
import { runAccuracyReport } from './accuracyReport';

runAccuracyReport(async () => {
  const { classifyMessage } = await createTopicClassifier();
  const predictions: Prediction[] = [];
  for (const message of readLabelledMessages('heldOut')) {
    predictions.push({ ...message, ...(await classifyMessage(message.text)) });
  }
  return listChatFigures(predictions);
});
