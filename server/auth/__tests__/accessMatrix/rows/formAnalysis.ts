import { insertFormReport } from '../../../../../dev/testing/formReports';

const READERS = ['owner', 'coach'];

/** `getRequest(id, scenario, actor)` adds to the request for the owner's session `id`. */
function createSessionRow(name, variant, allowed, getRequest = () => ({})) {
  return {
    name,
    variant,
    allowed,
    async arrange(scenario, actor) {
      const id = await insertFormReport(
        scenario.dependencies,
        scenario.ownerId,
      );
      if (variant === 'shared') await scenario.shareWithPeers('formReport', id);
      return { params: { id }, ...(await getRequest(id, scenario, actor)) };
    },
  };
}

function createReadRows(name, getRequest) {
  return [
    createSessionRow(name, 'private', READERS, getRequest),
    createSessionRow(name, 'shared', [...READERS, 'friend'], getRequest),
  ];
}

const createWriteRow = (name, getRequest) =>
  createSessionRow(name, 'shared', ['owner'], getRequest);

export const rows = [
  createSessionRow(
    'GET /form-sessions',
    'shared',
    READERS,
    (_id, { ownerId }) => ({ query: { archerId: ownerId } }),
  ),
  ...createReadRows('GET /form-sessions/:id'),
  ...createReadRows('GET /form-sessions/:id/report'),
  ...createReadRows(
    'GET /form-sessions/:id/replay.mp4',
    async (id, { getSignedQuery }, actor) => ({
      query: await getSignedQuery(actor, `/form-sessions/${id}/replay.mp4`),
    }),
  ),
  createWriteRow('POST /form-sessions', id => ({
    body: {
      id,
      angle: 'side',
      handedness: 'right',
      bowType: 'recurve',
      sizeBytes: 1,
    },
  })),
  createWriteRow('PUT /form-sessions/:id/video', () => ({
    body: Buffer.alloc(1),
    headers: {
      'content-type': 'application/octet-stream',
      'content-range': 'bytes 0-0/1',
    },
  })),
  createWriteRow('POST /form-sessions/:id/retry', () => ({ body: {} })),
  createWriteRow('POST /form-sessions/:id/rescore', () => ({
    body: { shotIndex: 0, releaseTimeSeconds: 2.5 },
  })),
  createWriteRow('DELETE /form-sessions/:id', (id, { owner }) => ({
    isGranted: async () =>
      (await owner.sendRequest(`GET /form-sessions/${id}`)).status === 404,
  })),
];
