import fc from 'fast-check';
import { calculateProgrammeProgress } from '../programme';

function logSessions(results) {
  const sessions = [];
  for (const [index, wasControlled] of results.entries()) {
    const { stage } = calculateProgrammeProgress(sessions);
    sessions.push({
      id: String(index),
      stage,
      wasControlled,
      loggedAt: new Date(index * 1000).toISOString(),
    });
  }
  return sessions;
}

test.each([
  ['', 'blankBale', 0],
  ['++-+', 'blankBale', 1],
  ['----', 'blankBale', 0],
  ['+++', 'aimOnly', 0],
  ['+++-+-', 'aimOnly', 0],
  ['+++--', 'blankBale', 0],
  ['+'.repeat(15), null, 0],
])('the results "%s" reach stage %s', (results, stage, controlledCount) => {
  const sessions = logSessions([...results].map(result => result === '+'));
  expect(calculateProgrammeProgress(sessions)).toMatchObject({
    stage,
    controlledCount,
  });
});

test('a session that a second phone logged for an earlier stage does not count', () => {
  const sessions = logSessions([true, true, true, true]).map(session => ({
    ...session,
    stage: 'blankBale',
  }));
  expect(calculateProgrammeProgress(sessions)).toMatchObject({
    stage: 'aimOnly',
    controlledCount: 0,
  });
});

test('progress is independent of arrival order', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 40 }), results => {
      const sessions = logSessions(results);
      expect(calculateProgrammeProgress([...sessions].reverse())).toEqual(
        calculateProgrammeProgress(sessions),
      );
    }),
    { seed: 1 },
  );
});
