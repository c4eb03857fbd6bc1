import { parseArrowLabels } from '../../../../../dev/testing/arrowLabels';
import { describePlay } from '../commentary';

const parseArrows = labels => (labels ? parseArrowLabels(labels) : []);

const LOST_END = {
  kind: 'end',
  a: parseArrows('9 9 9'),
  b: parseArrows('10 10 10'),
};
const TIED_END = { ...LOST_END, b: LOST_END.a };

function getCommentary(step, ownLabels, opponentLabels, matchFields) {
  return describePlay({
    step,
    match: {
      format: 'sets',
      turns: [],
      aiRating: 9,
      names: { b: 'Mira' },
      ...matchFields,
    },
    arrows: { a: parseArrows(ownLabels), b: parseArrows(opponentLabels) },
  });
}

test.each([
  ['', {}, 'You need about 28 to win the set'],
  ['9 9', {}, 'You need about 10 more to win the set'],
  ['9 8', {}, 'You need about 10 more to tie the set'],
  ['9 8', { turns: [LOST_END, LOST_END, TIED_END] }, 'Keep the pressure on'],
  ['8 8', {}, 'Keep the pressure on'],
  ['', { aiRating: 9.9 }, 'You need about 30 to tie the set'],
  [
    '',
    { format: 'cumulative', turns: [LOST_END] },
    'You need about 30 to draw level',
  ],
])(
  'the entry headline names the best reachable goal, case %#',
  (labels, matchFields, expected) => {
    expect(getCommentary('entering', labels, '', matchFields).headline).toBe(
      expected,
    );
  },
);

test("a duel's estimate names the opponent's average that it assumes", () => {
  const duel = { aiRating: null, turns: [TIED_END, TIED_END, LOST_END] };
  expect(getCommentary('entering', '', '', duel)).toEqual({
    headline: 'You need about 29 to win the set',
    detail: 'If they shoot their average of 28',
  });
});

test.each([
  ['9 9 9', '', 'Mira needs 28 to win the set'],
  ['X X 10', '10 10', 'Mira needs 10 more to tie the set'],
  ['X X 10', '9', 'Mira to shoot'],
])(
  'the reveal headline names the best reachable goal, case %#',
  (ownLabels, opponentLabels, expected) => {
    expect(getCommentary('revealing', ownLabels, opponentLabels).headline).toBe(
      expected,
    );
  },
);
