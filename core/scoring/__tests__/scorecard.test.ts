import { convertToMetres } from '../../units';
import {
  buildScorecard,
  calculatePace,
  create3dFormat,
  getMaxScore,
  getRoundCompletion,
  STANDARD_FORMATS,
  tallyRound,
} from '..';

const { wa18, wa720_70, wa1440_90 } = STANDARD_FORMATS;

const createArrow = value => ({ value, isX: false, x: null, y: null });
const createEnd = (id, index, values) => ({
  id,
  index,
  arrows: values.map(createArrow),
});

/** Enters `values` into the next free slots, and returns the round and each arrow's row. */
function scoreRound({ stages }, values) {
  const ends = [];
  const arrowRows = values.map(value => {
    const { nextRow } = buildScorecard(stages, ends);
    if (nextRow?.endId === null)
      ends.push(createEnd(`end${ends.length}`, nextRow.endIndex, []));
    if (nextRow) ends.at(-1).arrows.push(createArrow(value));
    return nextRow;
  });
  return {
    arrowRows,
    round: { stages, status: 'closed', ...tallyRound(stages, ends) },
  };
}

test('72 nines total 648, and a 73rd arrow has no slot', () => {
  const { round, arrowRows } = scoreRound(wa720_70, Array(73).fill(9));
  expect(round).toMatchObject({ total: 648, arrowCount: 72 });
  expect(arrowRows[72]).toBeNull();
  expect(getRoundCompletion(round)).toBe('complete');
});

test('59 nines and a miss are 59 hits and 531', () => {
  const { round } = scoreRound(wa18, [...Array(59).fill(9), 0]);
  expect(round).toMatchObject({ total: 531, hitCount: 59, arrowCount: 60 });
});

test('arrows 36, 37, 73 and 109 of a WA 1440 are at 90, 70, 50 and 30 m', () => {
  const { arrowRows } = scoreRound(wa1440_90, Array(144).fill(8));
  const stages = [36, 37, 73, 109].map(
    arrowNumber => arrowRows[arrowNumber - 1].stage,
  );
  expect(stages.map(stage => stage.distanceM)).toEqual([90, 70, 50, 30]);
  expect(stages.map(stage => stage.faceDiameterCm)).toEqual([122, 122, 80, 80]);
});

test('24 3D targets of two arrows total at most 528', () => {
  const format = create3dFormat(24, 2);
  expect(getMaxScore(format.stages)).toBe(528);
  expect(scoreRound(format, Array(50).fill(11)).round.total).toBe(528);
});

test('20 yd is stored as 18.288 m', () => {
  expect(convertToMetres(20, 'yd')).toBe(18.288);
});

test('a round closed early is incomplete, but open practice is not', () => {
  const openPractice = { stages: [{ ...wa18.stages[0], endCount: null }] };
  expect(
    getRoundCompletion(scoreRound(wa720_70, Array(70).fill(9)).round),
  ).toBe('incomplete');
  expect(getRoundCompletion(scoreRound(openPractice, [9, 9, 9, 9]).round)).toBe(
    'complete',
  );
});

test('pace projects the average arrow over the round', () => {
  expect(
    calculatePace({ stages: wa18.stages, total: 181, arrowCount: 21 }),
  ).toBe(517);
  expect(
    calculatePace({ stages: wa18.stages, total: 0, arrowCount: 0 }),
  ).toBeNull();
});

describe('ends merged from two devices', () => {
  const stages = [{ ...wa18.stages[0], endCount: 3 }];

  test('are both kept and flagged, ordered by index and id', () => {
    const ends = [
      createEnd('b', 0, [9, 9, 9]),
      createEnd('c', 1, [7, 7, 7]),
      createEnd('a', 0, [8, 8, 8]),
    ];
    const { rows, nextRow } = buildScorecard(stages, ends);
    expect(rows.map(row => row.endId)).toEqual(['a', 'b', 'c', null]);
    expect(rows.map(row => row.isOverfull)).toEqual([true, true, false, false]);
    expect(rows[1].duplicate).toEqual({ freeEndIndex: 2 });
    expect(nextRow.endIndex).toBe(2);
    expect(tallyRound(stages, ends).isOverfull).toBe(true);
  });

  test('flag an end with too many arrows', () => {
    expect(tallyRound(stages, [createEnd('a', 0, [9, 9, 9, 9])])).toMatchObject(
      { total: 36, isOverfull: true },
    );
  });

  test('leave a gap as the next end to fill', () => {
    const ends = [createEnd('a', 0, [9, 9, 9]), createEnd('c', 2, [7, 7, 7])];
    expect(buildScorecard(stages, ends).nextRow).toMatchObject({
      endIndex: 1,
      endNumber: 2,
    });
  });
});
