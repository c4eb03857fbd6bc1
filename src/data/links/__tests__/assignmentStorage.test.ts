import { QueryClient } from '@tanstack/react-query';
import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { JsonStorage } from '../../storage/jsonStorage';
import { storeOpenAssignments, storeStatusChange } from '../assignmentStorage';

const HELEN_LINK = { id: 'helen', peer: { name: 'Helen' } };
const TOM_LINK = { id: 'tom', peer: { name: 'Tom' } };
const ASSIGNMENTS = [
  { id: '1', linkId: 'helen' },
  { id: '2', linkId: 'tom' },
];

let storedValues;

/** An account after a restart: the same storage, and an empty cache. */
const openAccount = () => ({
  storage: new JsonStorage(createMemoryStorage(storedValues)),
  queryClient: new QueryClient(),
});
const readAssignments = () => JSON.parse(storedValues.get('openAssignments'));

beforeEach(async () => {
  storedValues = new Map();
  await storeOpenAssignments(
    openAccount(),
    [HELEN_LINK, TOM_LINK],
    ASSIGNMENTS,
  );
});

test.each([
  ['have not been fetched', undefined],
  ['were fetched before the revocation', ASSIGNMENTS],
])(
  "a revoked link's assignments are removed when they %s",
  async (_name, fetchedAssignments) => {
    expect(readAssignments()).toHaveLength(2);
    await storeOpenAssignments(openAccount(), [TOM_LINK], fetchedAssignments);
    expect(readAssignments()).toEqual([
      { ...ASSIGNMENTS[1], coachName: 'Tom' },
    ]);
  },
);

test('the last of two concurrent calls determines the stored value', async () => {
  const account = openAccount();
  await Promise.all([
    storeOpenAssignments(account, [], undefined),
    storeOpenAssignments(account, [HELEN_LINK, TOM_LINK], ASSIGNMENTS),
  ]);
  expect(readAssignments()).toMatchObject(ASSIGNMENTS);
});

test('a completion survives restarts and fetches until the server confirms it', async () => {
  const links = [HELEN_LINK, TOM_LINK];
  const change = {
    id: '1',
    status: 'done',
    doneAt: '2026-06-01T10:00:00.000Z',
  };
  await storeStatusChange(openAccount(), change);
  await storeOpenAssignments(openAccount(), links, ASSIGNMENTS);
  expect(readAssignments()).toMatchObject([change, ASSIGNMENTS[1]]);
  await storeOpenAssignments(openAccount(), links, [ASSIGNMENTS[1]]);
  expect(readAssignments()).toMatchObject([ASSIGNMENTS[1]]);
});

test('a corrupt value is replaced without reporting a data loss', async () => {
  storedValues.set('openAssignments', '[{"');
  const account = openAccount();
  await storeOpenAssignments(account, [HELEN_LINK], ASSIGNMENTS);
  expect(readAssignments()).toMatchObject([ASSIGNMENTS[0]]);
  expect(account.storage.state.getState().hasDataLoss).toBe(false);
});

test('an account without a coach stores nothing', async () => {
  storedValues.clear();
  await storeOpenAssignments(openAccount(), [], ASSIGNMENTS);
  expect(storedValues.size).toBe(0);
});
