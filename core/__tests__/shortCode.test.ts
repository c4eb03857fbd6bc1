import { randomInt } from 'node:crypto';
import { range } from 'es-toolkit';
import { generateShortCode, shortCodeSchema } from '../shortCode';

test('a code has six characters and no look-alikes', () => {
  for (const code of range(500).map(() => generateShortCode(randomInt))) {
    expect(code).toMatch(/^[^0OQ1IL2Z5S6G8BUV]{6}$/);
    expect(shortCodeSchema.parse(code)).toBe(code);
  }
});

test.each([
  'acd347',
  ' ACD 347\n',
  'acd-347',
  '"ACD347".',
  'ａｃｄ３４７',
  'ACD\u200b347',
  'Duel me in Nockline! Open Duel and enter the code ACD347',
])('%j is normalised to ACD347', text =>
  expect(shortCodeSchema.parse(text)).toBe('ACD347'),
);

test('a message with two codes selects neither', () => {
  expect(shortCodeSchema.parse('ACD347 or HJK999')).toBe('ACD347ORHJK999');
});

test.each(['', ' - ', 'A'.repeat(301)])('%j is refused', text =>
  expect(shortCodeSchema.safeParse(text).success).toBe(false),
);
