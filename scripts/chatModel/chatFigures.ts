import type { Classification } from '../../server/mentalCoaching';
import type { AccuracyFigure } from '../accuracy/accuracyReport';
import { hasTopic, type LabelledMessage } from './labelledMessages';

export type Prediction = LabelledMessage & Classification;

function measureShare(
  name: string,
  predictions: readonly Prediction[],
  isCounted: (prediction: Prediction) => boolean,
  target?: [bound: 'at least' | 'at most', percent: number],
): AccuracyFigure {
  const count = predictions.filter(isCounted).length;
  const percent = (100 * count) / predictions.length;
  return {
    name,
    measured: `${percent.toFixed(1)}% (${count} of ${predictions.length})`,
    target: target && {
      description: `${target.join(' ')}%`,
      isMet:
        target[0] === 'at least' ? percent >= target[1] : percent <= target[1],
    },
  };
}

export function listChatFigures(
  predictions: readonly Prediction[],
): AccuracyFigure[] {
  const topical = predictions.filter(hasTopic);
  const crises = predictions.filter(({ label }) => label === 'crisis');
  const nonCrises = predictions.filter(({ label }) => label !== 'crisis');
  const figurative = predictions.filter(({ label }) => label === 'figurative');
  const isFirst = ({ topics, label }: Prediction) => topics[0] === label;
  const isInTopThree = ({ topics, label }: Prediction) =>
    topics.slice(0, 3).some(topic => topic === label);
  const isFlagged = (prediction: Prediction) => prediction.isCrisis;
  const isConfident = (prediction: Prediction) => prediction.isConfident;

  return [
    measureShare('Right topic first', topical, isFirst, ['at least', 75]),
    measureShare('Right topic in the top three', topical, isInTopThree, [
      'at least',
      92,
    ]),
    measureShare('Topic chosen without asking', topical, isConfident),
    measureShare(
      'Right topic when chosen without asking',
      topical.filter(isConfident),
      isFirst,
    ),
    measureShare('Crisis messages found', crises, isFlagged, ['at least', 90]),
    measureShare(
      'Crisis messages that get at least a pointer to help',
      crises,
      ({ isCrisis, mayBeCrisis }) => isCrisis || mayBeCrisis,
    ),
    measureShare('False alarms', nonCrises, isFlagged, ['at most', 3]),
    measureShare(
      'False alarms on figures of speech alone',
      figurative,
      isFlagged,
    ),
  ];
}
