import { buildSightCard, fitSightCurve } from '..';
import { convertFromMetres } from '../../units';
import { createMarks } from './createMarks';

function buildCard(marksByDistance, unit) {
  const marks = createMarks(marksByDistance);
  return buildSightCard(marks, fitSightCurve(marks), unit);
}

test.each([
  ['m', [15, 18, 20, 22, 25, 30, 35, 40, 45]],
  ['yd', [15, 20, 24.0595, 25, 30, 32.8084, 35, 40, 45]],
])(
  'the card in %s holds the marks and the usual distances in range',
  (unit, expected) => {
    const card = buildCard({ 22: 2, 30: 3 }, unit);
    expect(card.map(row => convertFromMetres(row.distanceM, unit))).toEqual(
      expected,
    );
  },
);

test('a marked distance shows its measured mark, not the fitted value', () => {
  const card = buildCard({ 20: 0.3, 30: 0.8, 50: 2.6, 60: 3.6 }, 'm');
  expect(card.filter(row => row.isMeasured).map(row => row.mark)).toEqual([
    0.3, 0.8, 2.6, 3.6,
  ]);
});

test('one mark gives no predictions', () => {
  expect(buildCard({ 18: 0 }, 'm')).toEqual([
    { distanceM: 18, mark: 0, isMeasured: true, uncertainty: null },
  ]);
});

test.each([
  [{ 18: 2, 70: 9 }, 45, null],
  [{ 18: 2, 30: 3.4, 70: 9 }, 45, null],
  [{ 18: 2, 20: 2.4, 70: 9 }, 45, 'implausible'],
  [{ 18: 2, 20: 2.2, 70: 9 }, 45, null],
  [{ 5: 3.2, 10: 2.7, 18: 3.3, 30: 4.9 }, 25, 'implausible'],
  [{ 20: 0.3, 30: 0.8, 50: 2.6, 60: 3.6 }, 40, null],
  [{ 18: 2, 20: 2.4, 70: 9 }, 70, null],
  [{ 18: 2, 30: 3.4, 70: 9 }, 15, 'extrapolated'],
  [{ 18: 2, 30: 3.4, 70: 9 }, 75, 'extrapolated'],
])('the uncertainty of %p at %p m is %p', (marks, distanceM, expected) => {
  const card = buildCard(marks, 'm');
  expect(card.find(row => row.distanceM === distanceM).uncertainty).toBe(
    expected,
  );
});
