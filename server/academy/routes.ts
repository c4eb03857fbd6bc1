import {
  assignmentsChangedEvent,
  createAssignmentsEndpoint,
  deleteAssignmentEndpoint,
  listLinkAssignmentsEndpoint,
  listOpenAssignmentsEndpoint,
  listStudentsEndpoint,
  setAssignmentStatusEndpoint,
} from '../../core/protocol/academy';
import {
  getArcherDashboardEndpoint,
  getArcherRoundEndpoint,
  listArcherRoundsEndpoint,
} from '../../core/protocol/archers';
import { assertCanReadArcher, getActiveLink } from '../auth/accessPolicy';
import type { ServerContext } from '../context';
import type { LinkRow } from '../db/schema/links';
import { registerEndpoint } from '../http/registerEndpoint';
import { listMemberIds } from '../links/linkRows';
import {
  createAssignments,
  deleteAssignment,
  listLinkAssignments,
  listOpenAssignments,
  setAssignmentStatus,
} from './assignments';
import { calculateArcherDashboard } from './calculateArcherDashboard';
import { listStudents } from './listStudents';
import { registerLiveHandlers } from './liveHandlers';
import { getReadableRound, listRounds } from './roundQueries';

function registerStudentRoutes(context: ServerContext): void {
  const { app, database } = context;

  registerEndpoint(app, listStudentsEndpoint, async ({ caller, query }) => ({
    students: await listStudents(context, caller.accountId, query.today),
  }));

  registerEndpoint(app, listArcherRoundsEndpoint, async request => {
    const { caller, params, query } = request;
    await assertCanReadArcher(database, caller.accountId, params.archerId);
    return listRounds(database, params.archerId, query.cursor);
  });

  registerEndpoint(app, getArcherRoundEndpoint, ({ caller, params }) =>
    getReadableRound(database, caller.accountId, params),
  );

  registerEndpoint(app, getArcherDashboardEndpoint, async request => {
    const { caller, params, query } = request;
    await assertCanReadArcher(database, caller.accountId, params.archerId);
    return calculateArcherDashboard(context, params.archerId, query);
  });
}

function registerAssignmentRoutes(context: ServerContext): void {
  const { app, database, realtime } = context;

  function publishChange(changedLinks: LinkRow[]) {
    const accountIds = changedLinks.flatMap(listMemberIds);
    realtime.emitToAccounts(accountIds, assignmentsChangedEvent, {});
    return {};
  }

  registerEndpoint(app, createAssignmentsEndpoint, async ({ caller, body }) =>
    publishChange(await createAssignments(context, caller.accountId, body)),
  );

  registerEndpoint(app, listOpenAssignmentsEndpoint, async ({ caller }) => ({
    assignments: await listOpenAssignments(database, caller.accountId),
  }));

  registerEndpoint(app, listLinkAssignmentsEndpoint, async request => {
    const { caller, params } = request;
    const link = await getActiveLink(database, caller.accountId, params.linkId);
    return { assignments: await listLinkAssignments(database, link.id) };
  });

  registerEndpoint(app, setAssignmentStatusEndpoint, async request => {
    const link = await setAssignmentStatus(
      context,
      request.caller.accountId,
      request.params.assignmentId,
      request.body,
    );
    return publishChange([link]);
  });

  registerEndpoint(app, deleteAssignmentEndpoint, async ({ caller, params }) =>
    publishChange([
      await deleteAssignment(database, caller.accountId, params.assignmentId),
    ]),
  );
}

export function registerAcademyRoutes(context: ServerContext): void {
  registerStudentRoutes(context);
  registerAssignmentRoutes(context);
  registerLiveHandlers(context);
}
