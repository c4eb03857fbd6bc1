import { uniqBy } from 'es-toolkit';
import { roundFieldsSchema } from '../../protocol/entities/round';
import {
  findCatalogueRound,
  getArrowValue,
  getFormatKey,
  getMaxScore,
  ROUND_CATALOGUE,
} from '..';

function getValueAtRadius(formatId, radius) {
  const [{ scoringSystem }] = findCatalogueRound(formatId).stages;
  return getArrowValue({ x: 0, y: radius }, scoringSystem).value;
}

test('the catalogue holds 195 distinct rounds that a round record can store', () => {
  expect(ROUND_CATALOGUE).toHaveLength(195);
  expect(uniqBy(ROUND_CATALOGUE, round => round.formatId)).toHaveLength(195);
  for (const { stages } of ROUND_CATALOGUE)
    expect(roundFieldsSchema.shape.stages.parse(stages)).toEqual(stages);
});

test.each([
  ['york', 1296, 6],
  ['portsmouth_compound_triple', 600, 3],
  ['worcester', 300, 5],
  ['lancaster', 660, 3],
  ['wa1440_90', 1440, 6],
])('%s is out of %i, in ends of %i', (formatId, maxScore, arrowsPerEnd) => {
  const { stages } = findCatalogueRound(formatId);
  expect(getMaxScore(stages)).toBe(maxScore);
  expect(stages[0].arrowsPerEnd).toBe(arrowsPerEnd);
});

test('a National scores five zones', () => {
  expect(
    [0.03, 0.15, 0.25, 0.45, 0.65, 0.95].map(radius =>
      getValueAtRadius('national', radius),
    ),
  ).toEqual([9, 9, 7, 5, 3, 1]);
});

test('r = 0.08 scores 10 on a Vegas 300, 9 on a compound WA 18 and 5 on a Worcester', () => {
  expect(getValueAtRadius('vegas_300', 0.08)).toBe(10);
  expect(getValueAtRadius('wa18_compound', 0.08)).toBe(9);
  expect(getValueAtRadius('worcester', 0.08)).toBe(5);
});

test('the format key, which goals store, keeps its layout', () => {
  expect(getFormatKey(findCatalogueRound('national').stages)).toBe(
    '54.864/122/5_zone/48,45.72/122/5_zone/24',
  );
});
