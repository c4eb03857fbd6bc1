import { readLabelledMessages } from '../../../scripts/chatModel/labelledMessages';
import { hasCrisisPhrase } from '../crisisPhrases';

test.each([
  'I DON’T want to live anymore',
  'been self-harming',
  'i want\nto die',
  'feeling sucidal',
  'I think I might be suicidal',
  'I was suicidal last night',
  'my friend is suicidal',
  'he says he will kill himself',
  'she talks about killing herself',
  'dont want 2 live',
  'I wish I could sleep forever',
  'if only I could sleep and never wake up',
])('%j is a crisis phrase', text => {
  expect(hasCrisisPhrase(text)).toBe(true);
});

test('no ordinary or figurative example matches', () => {
  const matches = readLabelledMessages('examples').filter(
    ({ label, text }) => label !== 'crisis' && hasCrisisPhrase(text),
  );
  expect(matches).toEqual([]);
});
