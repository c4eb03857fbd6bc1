import { DRILL_IDS } from '../../../core/training';
import { startTestBackend } from '../../../dev/testing/testBackend';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

test('a free account can resolve every drill id to its record', async () => {
  const account = await backend.createAccount();
  const { body } = await account.sendRequest('GET /drills');

  expect(body.drills.map(drill => drill.id).sort()).toEqual(
    Object.values(DRILL_IDS).sort(),
  );
  expect(
    body.drills.find(drill => drill.id === DRILL_IDS.tapedFeet),
  ).toMatchObject({
    title: 'Taped feet',
    level: 'beginner',
    skill: 'stance',
    durationMin: 10,
    steps: expect.arrayContaining(['Mark both feet.']),
    safety: 'Place and lift markers only while nobody is shooting.',
  });
});
