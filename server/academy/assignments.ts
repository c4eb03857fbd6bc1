import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  sql,
} from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { getDateAtOffset } from '../../core/calendarDate';
import {
  MAX_OPEN_ASSIGNMENT_COUNT,
  type Assignment,
  type createAssignmentsEndpoint,
  type setAssignmentStatusEndpoint,
} from '../../core/protocol/academy';
import type { EndpointRequest } from '../../core/protocol/endpoint';
import { ServiceError } from '../../core/protocol/errors';
import type { LinkRole } from '../../core/protocol/links';
import { assertFound, isActiveLinkOf } from '../auth/accessPolicy';
import type { Queryable } from '../db/database';
import { assignments, links, type LinkRow } from '../db/schema/links';
import type { BaseDependencies } from '../dependencies';

const MAX_LISTED_COUNT = 500;
/** A due date is past only once it has ended in every time zone. */
const MIN_UTC_OFFSET_MIN = -12 * 60;

const IS_ASSIGNMENT_LINK = eq(links.id, assignments.linkId);

type NewAssignments = EndpointRequest<typeof createAssignmentsEndpoint>['body'];
type StatusChange = EndpointRequest<typeof setAssignmentStatusEndpoint>['body'];

async function assertWithinOpenLimit(
  transaction: Queryable,
  linkIds: string[],
): Promise<void> {
  const overfullLinks = await transaction
    .select({ id: assignments.linkId })
    .from(assignments)
    .where(
      and(inArray(assignments.linkId, linkIds), eq(assignments.status, 'open')),
    )
    .groupBy(assignments.linkId)
    .having(gt(count(), MAX_OPEN_ASSIGNMENT_COUNT));
  if (overfullLinks.length > 0) {
    throw new ServiceError(
      'too_many_assignments',
      `A link may have ${MAX_OPEN_ASSIGNMENT_COUNT} open assignments`,
    );
  }
}

/** Assigns to all of `linkIds` or to none, and returns their links. */
export async function createAssignments(
  { database, getNow }: BaseDependencies,
  coachId: string,
  { linkIds, ...fields }: NewAssignments,
): Promise<LinkRow[]> {
  if (fields.dueDate < getDateAtOffset(getNow(), MIN_UTC_OFFSET_MIN)) {
    throw new ServiceError(
      'due_date_past',
      `dueDate ${fields.dueDate} is past`,
    );
  }
  const createdAt = getNow().toISOString();
  return database.transaction(async transaction => {
    const studentLinks = await transaction
      .select()
      .from(links)
      .where(and(inArray(links.id, linkIds), isActiveLinkOf(coachId, 'coach')))
      .orderBy(links.id)
      .for('no key update');
    assertFound(studentLinks.length === uniq(linkIds).length);
    await transaction
      .insert(assignments)
      .values(
        studentLinks.map(link => ({ ...fields, linkId: link.id, createdAt })),
      )
      .onConflictDoUpdate({
        target: [assignments.linkId, assignments.batchId],
        set: fields,
      });
    await assertWithinOpenLimit(transaction, linkIds);
    return studentLinks;
  });
}

export function listOpenAssignments(
  database: Queryable,
  studentId: string,
): Promise<Assignment[]> {
  return database
    .select(getTableColumns(assignments))
    .from(assignments)
    .innerJoin(links, IS_ASSIGNMENT_LINK)
    .where(
      and(isActiveLinkOf(studentId, 'student'), eq(assignments.status, 'open')),
    )
    .orderBy(assignments.dueDate, assignments.createdAt);
}

/** Open assignments come first, because a descending order starts with nulls. */
export function listLinkAssignments(
  database: Queryable,
  linkId: string,
): Promise<Assignment[]> {
  return database
    .select()
    .from(assignments)
    .where(eq(assignments.linkId, linkId))
    .orderBy(
      desc(assignments.doneAt),
      assignments.dueDate,
      assignments.createdAt,
    )
    .limit(MAX_LISTED_COUNT);
}

async function getAssignmentLink(
  database: Queryable,
  accountId: string,
  role: LinkRole,
  assignmentId: string,
): Promise<LinkRow> {
  const [link] = await database
    .select(getTableColumns(links))
    .from(assignments)
    .innerJoin(links, IS_ASSIGNMENT_LINK)
    .where(
      and(eq(assignments.id, assignmentId), isActiveLinkOf(accountId, role)),
    );
  assertFound(link);
  return link;
}

export async function setAssignmentStatus(
  { database, getNow }: BaseDependencies,
  studentId: string,
  id: string,
  { status, doneAt }: StatusChange,
): Promise<LinkRow> {
  const link = await getAssignmentLink(database, studentId, 'student', id);
  const now = getNow().toISOString();
  const clampedDoneAt = sql`least(${now}, greatest(${assignments.createdAt}, ${doneAt ?? now}))`;
  await database
    .update(assignments)
    .set({ doneAt: status === 'done' ? clampedDoneAt : null })
    .where(eq(assignments.id, id));
  return link;
}

export async function deleteAssignment(
  database: Queryable,
  coachId: string,
  id: string,
): Promise<LinkRow> {
  const link = await getAssignmentLink(database, coachId, 'coach', id);
  await database.delete(assignments).where(eq(assignments.id, id));
  return link;
}
