import { formatFormNote } from '../formNotes';

const LEAN = {
  kind: 'measurement',
  checkpoint: 'stance',
  measure: 'trunkLean',
  unit: 'degrees',
  reference: { min: -4, max: 4 },
};

test('words a measure by its direction', () => {
  const away = formatFormNote({ ...LEAN, value: 9, verdict: 'high' });
  const towards = formatFormNote({ ...LEAN, value: -9, verdict: 'low' });
  expect(away).toMatchObject({
    finding: 'At full draw you leaned 9° away from the target.',
    reference: 'Reference: −4° to 4°',
  });
  expect(towards.finding).toBe(
    'At full draw you leaned 9° towards the target.',
  );
  expect(towards.advice).not.toBe(away.advice);
});

test('gives a distance as a share of the shoulder width', () => {
  const note = {
    ...LEAN,
    measure: 'drawHandTravel',
    unit: 'shoulderWidths',
    value: 0.14,
    reference: { min: 0.4, max: null },
    verdict: 'low',
  };
  expect(formatFormNote(note)).toMatchObject({
    finding: expect.stringContaining('moved back 14% of your shoulder width'),
    reference: 'Reference: 40% or more',
    advice: expect.stringContaining('keep your elbow moving'),
  });
});

test('says how to film a checkpoint that was not visible', () => {
  expect(
    formatFormNote({
      kind: 'notVisible',
      checkpoint: 'stance',
      cause: 'feetHidden',
    }),
  ).toMatchObject({
    title: 'Not visible',
    advice: expect.stringContaining('head and feet in the picture'),
  });
});

test('names what a partial score leaves out', () => {
  const note = {
    kind: 'partlyVisible',
    checkpoint: 'anchor',
    missingMeasures: ['anchorDistance', 'drawElbowHeight'],
  };
  expect(formatFormNote(note)).toMatchObject({
    finding: expect.stringContaining('hand to face, draw elbow height.'),
    advice: expect.stringContaining('Film facing your chest'),
  });
});
