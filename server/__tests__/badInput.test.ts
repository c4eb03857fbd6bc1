import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { chunk, uniqBy } from 'es-toolkit';
import { pickClientFields } from '../../core/protocol/entities/applyPatch';
import { ENTITIES, ENTITY_NAMES } from '../../core/protocol/entities/registry';
import { seedDemoAccounts } from '../../dev/demo/seedDemoAccounts';
import { startTestBackend } from '../../dev/testing/testBackend';
import { connectSocket } from '../../dev/testing/testSocket';
import { createScenario } from '../auth/__tests__/accessMatrix/scenario';
import { rateLimits } from '../db/schema/accounts';
import { getEntityStorage } from '../sync/entities';
import { generateVariants, serializeJson } from './badInput/generateVariants';
import { sendEventInput, sendRouteInput } from './badInput/sendInput';

function loadModules(relativeDirectory) {
  const directory = path.join(__dirname, relativeDirectory);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => jest.requireActual(path.join(directory, fileName)));
}

/** The access matrix arranges a valid request for every registered route and socket event. */
const ROWS = uniqBy(
  loadModules('../auth/__tests__/accessMatrix/rows')
    .flatMap(({ rows }) => rows)
    .filter(row => row.allowed.length > 0),
  row => row.name,
);
const CLIENT_EVENTS = loadModules('../../core/protocol')
  .flatMap(Object.values)
  .filter(value => value.payload && value.response);
/** An empty path parameter matches no route. */
const REFUSAL_CODES = ['invalid_request', 'payload_too_large', 'not_found'];
const FAILURE_CODES = [
  'internal_error',
  'server_unavailable',
  'media_unavailable',
  'rate_limited',
];
const OVERSIZE_BODY = Buffer.alloc(9 * 1024 * 1024, ' ');

const schemasByName = new Map();
let backend;

function recordRouteSchemas({ fastify }) {
  fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
    const { params, querystring: query, body } = schema;
    if (method !== 'HEAD' && method !== 'OPTIONS')
      schemasByName.set(`${method} ${url}`, { params, query, body });
  });
}

beforeAll(async () => {
  subscribe('fastify.initialization', recordRouteSchemas);
  backend = await startTestBackend();
  unsubscribe('fastify.initialization', recordRouteSchemas);
  for (const name of backend.app.listSocketEventNames()) {
    const { payload } = CLIENT_EVENTS.find(event => event.name === name);
    schemasByName.set(name, { body: payload });
  }
});
afterAll(() => backend.stop());

test('every registered route and socket event is covered', () => {
  expect(ROWS.map(row => row.name).sort()).toEqual(
    [...schemasByName.keys()].sort(),
  );
});

/** A URL holds only text, so only a body's validity is known before it is sent. */
function isInvalidBody(schemas, { path: [part] }, request) {
  return (
    part === 'body' &&
    !schemas.body.safeParse(JSON.parse(serializeJson(request.body))).success
  );
}

test.each(ROWS.map(row => [row.name, row]))('%s', async (name, row) => {
  const scenario = await createScenario(backend);
  const actor = row.allowed.at(-1);
  const schemas = schemasByName.get(name);
  const socket = name.includes(' ')
    ? null
    : await connectSocket(backend.apiUrl, scenario[actor].accessToken);
  const sendInput = request =>
    socket
      ? sendEventInput(socket, name, request)
      : sendRouteInput(backend, scenario[actor], name, request);
  async function arrangeRequest() {
    await backend.dependencies.database.delete(rateLimits);
    return (await row.arrange?.(scenario, actor)) ?? {};
  }

  const failures = [];
  let validRequest = await arrangeRequest();
  for (const variant of generateVariants(schemas)) {
    if (variant.path.length === 1 && variant.path[0] !== 'body') continue;
    const request = variant.applyTo(validRequest);
    const code = await sendInput(request);
    if (REFUSAL_CODES.includes(code)) continue;
    if (
      FAILURE_CODES.includes(code) ||
      isInvalidBody(schemas, variant, request)
    )
      failures.push(`${variant.label}: ${code}`);
    validRequest = await arrangeRequest();
  }
  expect(failures).toEqual([]);

  if (socket) {
    expect(await sendInput({ body: 'x'.repeat(100_000) })).toBe('disconnected');
  } else if (!name.startsWith('GET')) {
    const sendBytes = body =>
      sendInput({
        ...validRequest,
        body,
        headers: { 'content-type': 'application/json' },
      });
    expect(await sendBytes(OVERSIZE_BODY)).toBe('payload_too_large');
    expect(await sendBytes(Buffer.from('{"a":\0'))).toBe('invalid_request');
  }
});

describe('the fields of a synced record', () => {
  const UNSEEDED_RECORDS = {
    goal: { formatKey: 'wa18', score: 550 },
    tuningLog: {
      setupId: randomUUID(),
      method: 'paper',
      stepIndex: 0,
      done: true,
      note: '',
    },
  };

  beforeAll(() => seedDemoAccounts(backend.dependencies));

  test.each(ENTITY_NAMES)('%s', async entity => {
    const { clientFields, deriveId } = ENTITIES[entity];
    const [row] = await backend.dependencies.database
      .select()
      .from(getEntityStorage(entity).table)
      .limit(1);
    const validFields = clientFields.parse(
      pickClientFields(entity, row ?? UNSEEDED_RECORDS[entity]),
    );
    const account = await backend.createAccount();
    const variants = generateVariants({ fields: clientFields }).filter(
      variant => variant.path.length > 1,
    );

    const getRecordId = fields => {
      if (entity === 'profile') return account.accountId;
      return deriveId && clientFields.safeParse(fields).success
        ? deriveId(fields, account.accountId)
        : randomUUID();
    };

    // A rejection holds back the later mutations of its record, and an account has one profile.
    for (const batch of chunk(variants, entity === 'profile' ? 1 : 50)) {
      const mutations = batch
        .map(variant => variant.applyTo({ fields: validFields }))
        .map(({ fields }) => ({
          id: randomUUID(),
          entity,
          recordId: getRecordId(fields),
          operation: 'upsert',
          baseVersion: Number.MAX_SAFE_INTEGER,
          fields,
        }));
      const requestText = serializeJson({
        protocolVersion: 1,
        cursor: null,
        limit: 100,
        mutations,
      });
      const { status, body } = await account.sendRequest(
        'POST /sync',
        requestText,
        {
          headers: { 'content-type': 'application/json' },
        },
      );
      expect(status).toBe(200);
      const sentMutations = JSON.parse(requestText).mutations;
      const acceptedInvalidVariants = batch.filter(
        (_variant, index) =>
          body.results[index].code === 'ok' &&
          !clientFields.safeParse(sentMutations[index].fields).success,
      );
      expect(acceptedInvalidVariants.map(({ label }) => label)).toEqual([]);
    }
  });
});
