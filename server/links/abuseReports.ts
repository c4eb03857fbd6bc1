import { and, between, desc, eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/database';
import { accounts } from '../db/schema/accounts';
import { abuseReports, messages, type LinkRow } from '../db/schema/links';
import { profiles } from '../db/schema/profiles';
import type { BaseDependencies } from '../dependencies';
import { getPeerId } from './linkRows';

const EXCERPT_MESSAGE_COUNT = 20;

type AbuseReport = typeof abuseReports.$inferSelect;

export async function reportPeer(
  { database, getNow }: BaseDependencies,
  reporterId: string,
  link: LinkRow,
  fields: Pick<AbuseReport, 'reason' | 'details'>,
): Promise<void> {
  await database.insert(abuseReports).values({
    ...fields,
    linkId: link.id,
    reporterId,
    reportedId: getPeerId(link, reporterId),
    lastSequence: link.lastSequence,
    createdAt: getNow().toISOString(),
  });
}

function getContact(database: Queryable, accountId: string) {
  return database
    .select({ name: profiles.name, email: accounts.email })
    .from(accounts)
    .innerJoin(profiles, eq(profiles.ownerId, accounts.id))
    .where(eq(accounts.id, accountId))
    .then(getOnlyRow);
}

function listExcerptMessages(
  database: Queryable,
  linkId: string,
  lastSequence: number,
) {
  const firstSequence = lastSequence - EXCERPT_MESSAGE_COUNT + 1;
  return database
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.linkId, linkId),
        between(messages.sequence, firstSequence, lastSequence),
      ),
    )
    .orderBy(messages.sequence);
}

async function describeReport(database: Queryable, report: AbuseReport) {
  const { linkId, reporterId, reportedId, lastSequence } = report;
  const excerpt = linkId
    ? await listExcerptMessages(database, linkId, lastSequence)
    : [];
  return {
    createdAt: report.createdAt,
    reason: report.reason,
    details: report.details,
    reporter: await getContact(database, reporterId),
    reported: reportedId
      ? await getContact(database, reportedId)
      : 'deleted account',
    messages: excerpt.map(({ sentAt, senderId, body, attachmentType }) => ({
      sentAt,
      sender: senderId === reporterId ? 'reporter' : 'reported',
      body,
      ...(attachmentType && { attachmentType }),
    })),
  };
}

/** The latest `limit` reports, newest first, each with the messages that preceded it. */
export async function listAbuseReports(database: Queryable, limit: number) {
  const reports = await database
    .select()
    .from(abuseReports)
    .orderBy(desc(abuseReports.createdAt))
    .limit(limit);
  return Promise.all(reports.map(report => describeReport(database, report)));
}
