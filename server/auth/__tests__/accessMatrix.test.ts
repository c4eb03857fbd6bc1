import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { ACTORS, createScenario } from './accessMatrix/scenario';
import { sendAttempt } from './accessMatrix/sendAttempt';

/**
 * Each file in accessMatrix/rows/ exports `rows`. A row has:
 * - `name`: a route as it is registered, or a socket event; and optionally a `variant`.
 * - `allowed`: the actors who get access. For any other, the error must be `not_found`
 *   (or the row's `refusalCode`), and for `nobody` it must be `unauthenticated`.
 * - `arrange(scenario, actor)`: creates the owner's records before each attempt, and returns
 *   `{params, query, body, headers}`. Where a success alone does not mean access, it adds
 *   `secret`, a string that only an allowed response holds, or `isGranted(responseText)`.
 */
const ROWS_DIRECTORY = path.join(__dirname, 'accessMatrix/rows');
const ROWS = readdirSync(ROWS_DIRECTORY).flatMap(
  fileName => jest.requireActual(path.join(ROWS_DIRECTORY, fileName)).rows,
);

/** HEAD shares the handler of GET, and OPTIONS is the CORS preflight. */
const IMPLICIT_METHODS = ['HEAD', 'OPTIONS'];

const routeNames = [];
let backend;

function recordRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) {
      if (!IMPLICIT_METHODS.includes(name)) routeNames.push(`${name} ${url}`);
    }
  });
}

beforeAll(async () => {
  subscribe('fastify.initialization', recordRoutes);
  backend = await startTestBackend();
  unsubscribe('fastify.initialization', recordRoutes);
});
afterAll(() => backend.stop());

test('every registered route and socket event has a row', () => {
  const registeredNames = [
    ...routeNames,
    ...backend.app.listSocketEventNames(),
  ];
  expect(uniq(ROWS.map(row => row.name)).sort()).toEqual(
    registeredNames.sort(),
  );
});

async function getOutcome(row, scenario, actor) {
  const request = (await row.arrange?.(scenario, actor)) ?? {};
  const { secret = '', isGranted = text => text.includes(secret) } = request;
  const { errorCode, text } = await sendAttempt(
    backend,
    row.name,
    scenario[actor],
    request,
  );
  if (!errorCode) return (await isGranted(text)) ? 'granted' : 'refused';
  const refusalCode =
    actor === 'nobody' ? 'unauthenticated' : (row.refusalCode ?? 'not_found');
  return errorCode === refusalCode ? 'refused' : text;
}

test.each(
  ROWS.map(row => [[row.name, row.variant].filter(Boolean).join(', '), row]),
)('%s', async (_title, row) => {
  const scenario = await createScenario(backend);
  const outcomes = {};
  const expectedOutcomes = {};
  for (const actor of ACTORS) {
    outcomes[actor] = await getOutcome(row, scenario, actor);
    expectedOutcomes[actor] = row.allowed.includes(actor)
      ? 'granted'
      : 'refused';
  }
  expect(outcomes).toEqual(expectedOutcomes);
});
