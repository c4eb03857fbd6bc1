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
])('%j is normalised to ACD347', text =>
  expect(shortCodeSchema.parse(text)).toBe('ACD347'),
);

test.each(['', ' - ', 'A'.repeat(41)])('%j is refused', text =>
  expect(shortCodeSchema.safeParse(text).success).toBe(false),
);
