import { parseScoreFile } from '..';

export const parseText = (text, options = undefined) =>
  parseScoreFile(Buffer.from(text), options);

/** Each end as its labels, such as "X 9 M". */
export const listEndLabels = round =>
  round.ends.map(end =>
    end.arrows.map(({ value, isX }) => (isX ? 'X' : value || 'M')).join(' '),
  );

export function getFailure(content, options = undefined) {
  try {
    parseText(content, options);
  } catch (error) {
    return error.failure ?? error;
  }
  return null;
}
