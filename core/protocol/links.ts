import { z } from 'zod';
import { shortCodeSchema } from '../shortCode';
import { defineEndpoint } from './endpoint';
import { BOW_TYPES, LEVELS } from './entities/profile';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { defineServerEvent } from './socketEvent';

export const LINK_KINDS = ['coach', 'friend'] as const;
export const LINK_ROLES = ['coach', 'student', 'friend'] as const;
export const LIVE_STATUSES = ['invited', 'live'] as const;
export const ATTACHMENT_TYPES = ['round', 'formReport'] as const;
export const REPORT_REASONS = [
  'bullying',
  'inappropriate',
  'spam',
  'other',
] as const;

export type LinkKind = (typeof LINK_KINDS)[number];
export type LinkRole = (typeof LINK_ROLES)[number];

export const LINK_LIMITS = {
  codeLifetimeHours: 48,
  maxCodeBatchSize: 50,
  maxOpenCodeCount: 200,
  maxCoachCount: 3,
  /** Of one account, in all roles together. */
  maxLinkCount: 1000,
} as const;

const peerSchema = z.object({
  id: idSchema,
  name: z.string(),
  bowType: z.enum(BOW_TYPES),
  level: z.enum(LEVELS),
});

/** An active link as one of its two accounts sees it. The peer is the other account. */
export const linkSchema = z.object({
  id: idSchema,
  peer: peerSchema,
  peerRole: z.enum(LINK_ROLES),
  linkedAt: timestampSchema,
  unreadCount: z.int(),
  lastMessage: z
    .object({
      senderId: idSchema,
      preview: z.string(),
      attachmentType: z.enum(ATTACHMENT_TYPES).nullable(),
      sentAt: timestampSchema,
    })
    .nullable(),
  liveStatus: z.enum(LIVE_STATUSES).nullable(),
});

const revokedLinkSchema = z.object({
  id: idSchema,
  peer: peerSchema.pick({ name: true }),
  peerRole: z.enum(LINK_ROLES),
  /** Whether the caller has blocked the peer. The reverse is never disclosed. */
  isBlocked: z.boolean(),
});

const linkCodeSchema = z.object({
  code: z.string(),
  expiresAt: timestampSchema,
});

export type Link = z.infer<typeof linkSchema>;
export type RevokedLink = z.infer<typeof revokedLinkSchema>;
export type LinkCode = z.infer<typeof linkCodeSchema>;

export const linkReferenceSchema = z.object({ linkId: idSchema });

const kindSchema = z.object({ kind: z.enum(LINK_KINDS) });
const typedCodeSchema = z.object({ code: shortCodeSchema });
const codeListSchema = z.object({ codes: z.array(linkCodeSchema) });

export const createLinkCodesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/link-codes',
  summary: 'Issue single-use codes. Coach codes need the coach role',
  body: kindSchema.extend({
    count: z.int().min(1).max(LINK_LIMITS.maxCodeBatchSize),
  }),
  response: codeListSchema,
});

export const listLinkCodesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/link-codes',
  summary: "List the caller's unused, unexpired codes, newest first",
  query: kindSchema,
  response: codeListSchema,
});

export const cancelLinkCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/link-codes/cancellation',
  summary: "Make one of the caller's codes expire now",
  body: typedCodeSchema,
  response: emptySchema,
});

export const previewLinkCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/link-codes/preview',
  summary: "Read a code's kind and its issuer's name, without using it",
  body: typedCodeSchema,
  response: kindSchema.extend({ name: z.string() }),
});

export const createLinkEndpoint = defineEndpoint({
  method: 'POST',
  path: '/links',
  summary: "Use a code, and become its issuer's student or friend",
  body: typedCodeSchema,
  response: linkReferenceSchema,
});

export const listLinksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/links',
  summary:
    "List the caller's coaches, students and friends, latest message first",
  response: z.object({ links: z.array(linkSchema) }),
});

export const listRevokedLinksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/links/revoked',
  summary: "List the caller's former links, which can be blocked and reported",
  response: z.object({ links: z.array(revokedLinkSchema) }),
});

export const revokeLinkEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/links/:linkId',
  summary: 'Revoke a link, from either side',
  params: linkReferenceSchema,
  response: emptySchema,
});

export const blockPeerEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/links/:linkId/block',
  summary: 'Revoke every link with the peer, and refuse new ones',
  params: linkReferenceSchema,
  body: emptySchema,
  response: emptySchema,
});

export const unblockPeerEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/links/:linkId/block',
  summary: "Remove the caller's block of the peer. Links stay revoked",
  params: linkReferenceSchema,
  response: emptySchema,
});

export const reportPeerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/links/:linkId/reports',
  summary: 'Report the peer to the operator, with the latest messages',
  params: linkReferenceSchema,
  body: z.object({
    reason: z.enum(REPORT_REASONS),
    details: createTextSchema(2000),
  }),
  response: emptySchema,
});

/** A link of the account was created or revoked, or its live or read state changed. */
export const linksChangedEvent = defineServerEvent({
  name: 'links:changed',
  payload: emptySchema,
});
