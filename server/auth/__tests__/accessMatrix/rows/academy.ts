import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { DRILL_IDS } from '../../../../../core/training';
import { insertAssignment } from '../../../../../dev/demo/linkAccounts';
import { links } from '../../../../db/schema/links';
import { insertRound } from '../../../../links/__tests__/linkFixtures';
import { createLinkRows } from '../scenario';

const FUTURE_DATE = '2099-01-01';
const READERS = ['owner', 'coach'];

async function createAssignmentId(linkId, { dependencies }) {
  return (
    await insertAssignment(dependencies, { linkId, dueDate: FUTURE_DATE })
  ).id;
}

/** Sets the status whatever the link's kind and state, so that only the access check can refuse. */
function setLiveStatus(linkId, { dependencies }, liveStatus) {
  return dependencies.database
    .update(links)
    .set({ liveStatus, liveExpiresAt: `${FUTURE_DATE}T00:00:00.000Z` })
    .where(eq(links.id, linkId));
}

function createRoundRow(variant, allowed) {
  return {
    name: 'GET /archers/:archerId/rounds/:roundId',
    variant,
    allowed,
    async arrange({ dependencies, ownerId, shareWithPeers }) {
      const roundId = await insertRound(dependencies, ownerId);
      await shareWithPeers(
        'round',
        variant === 'shared' ? roundId : randomUUID(),
      );
      return { params: { archerId: ownerId, roundId } };
    },
  };
}

export const rows = [
  {
    name: 'GET /students',
    allowed: ['coach'],
    arrange: ({ ownerId }) => ({
      query: { today: FUTURE_DATE },
      secret: ownerId,
    }),
  },
  {
    name: 'GET /archers/:archerId/rounds',
    allowed: READERS,
    arrange: ({ ownerId }) => ({ params: { archerId: ownerId } }),
  },
  createRoundRow('private', READERS),
  createRoundRow('shared', [...READERS, 'friend']),
  {
    name: 'GET /archers/:archerId/dashboard',
    allowed: READERS,
    arrange: ({ ownerId }) => ({
      params: { archerId: ownerId },
      query: { period: 'all', plottedRoundLimit: 1 },
    }),
  },
  ...createLinkRows('POST /assignments', ['coach'], linkId => ({
    body: {
      batchId: randomUUID(),
      linkIds: [linkId],
      drillId: DRILL_IDS.blankBale,
      dueDate: FUTURE_DATE,
      note: '',
    },
  })),
  ...createLinkRows(
    'GET /assignments',
    ['owner'],
    async (linkId, scenario) => ({
      secret: await createAssignmentId(linkId, scenario),
    }),
  ),
  ...createLinkRows('GET /links/:linkId/assignments', [...READERS, 'friend']),
  ...createLinkRows(
    'PUT /assignments/:assignmentId/status',
    ['owner'],
    async (linkId, scenario) => ({
      params: { assignmentId: await createAssignmentId(linkId, scenario) },
      body: { status: 'done' },
    }),
  ),
  ...createLinkRows(
    'DELETE /assignments/:assignmentId',
    ['coach'],
    async (linkId, scenario) => ({
      params: { assignmentId: await createAssignmentId(linkId, scenario) },
    }),
  ),
  ...createLinkRows('academy:live_invite', ['coach'], linkId => ({
    body: { linkId },
  })),
  ...createLinkRows(
    'academy:live_accept',
    ['owner'],
    async (linkId, scenario) => {
      await setLiveStatus(linkId, scenario, 'invited');
      return { body: { linkId } };
    },
  ),
  ...createLinkRows('academy:live_stop', [...READERS, 'friend'], linkId => ({
    body: { linkId },
  })),
  ...createLinkRows(
    'GET /links/:linkId/live',
    ['coach'],
    async (linkId, scenario) => {
      await setLiveStatus(linkId, scenario, 'live');
      return {};
    },
  ),
];
