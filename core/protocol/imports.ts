import { z } from 'zod';
import { defineEndpoint, MAX_CHUNK_BYTES } from './endpoint';
import { ENTITY_NAMES } from './entities/registry';
import { roundFieldsSchema } from './entities/round';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  timestampSchema,
} from './primitives';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  maxSizeBytes: 50 * MEGABYTE,
  maxUnzippedBytes: 500 * MEGABYTE,
  maxLineCount: 2_000_000,
};

export const MAX_FILE_NAME_LENGTH = 255;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
/** The part of the ten ring that scores 10. */
export const TEN_RINGS = ['inner', 'whole'] as const;
export const FILE_FORMATS = ['myTargets', 'sheet', 'nockline'] as const;

/** The statuses in which a job is queued or running. */
const JOB_STATUSES = ['reading', 'importing', 'undoing'] as const;
export const IMPORT_STATUSES = [
  'uploading',
  ...JOB_STATUSES,
  'ready',
  'failed',
  'imported',
  'undone',
] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
export type TenRing = (typeof TEN_RINGS)[number];
export type FileFormat = (typeof FILE_FORMATS)[number];
export type JobStatus = (typeof JOB_STATUSES)[number];
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export function isJobStatus(status: unknown): status is JobStatus {
  return JOB_STATUSES.some(jobStatus => jobStatus === status);
}

export function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(80)
  .refine(isTimeZone, 'timeZone must be an IANA time zone');

const lineErrorSchema = z.object({
  /** The file inside a zip. */
  entryName: z.string().optional(),
  /** Counted from 1. */
  line: z.int(),
  cause: z.enum([
    'date',
    'distance',
    'face',
    'score',
    'scoringSystem',
    'ambiguousTotal',
    'position',
    'endNumber',
    'columnCount',
    'noArrows',
    'record',
  ]),
  /** The start of the offending text; empty if the cell is blank. */
  value: z.string(),
});

/** Why a whole file could not be imported. */
const importFailureSchema = z.object({
  cause: z.enum([
    'tooLarge',
    'tooManyLines',
    'undecodable',
    'unknownColumns',
    'unclosedQuote',
    'noScores',
    'severalArchers',
    'ambiguousDates',
    'ambiguousTens',
    'unknownArchive',
    'damagedArchive',
    'newerVersion',
    'interrupted',
  ]),
  line: z.int().optional(),
  value: z.string().optional(),
});

const roundPreviewSchema = z.object({
  ...roundFieldsSchema.pick({
    roundType: true,
    formatId: true,
    name: true,
    stages: true,
    startedAt: true,
  }).shape,
  id: idSchema,
  total: z.int(),
  arrowCount: z.int(),
});

/** Except for the existing and the similar rounds, the figures cover only what the import adds. */
const importSummarySchema = z.object({
  format: z.enum(FILE_FORMATS),
  roundCount: z.int(),
  arrowCount: z.int(),
  total: z.int(),
  /** Records other than rounds and ends. */
  recordCounts: z.array(
    z.object({ entity: z.enum(ENTITY_NAMES), count: z.int() }),
  ),
  existingRoundCount: z.int(),
  /** Rounds that are left out because each may be a correction of one in the account. */
  similarRoundCount: z.int(),
  /** The newest 20. */
  similarRounds: z.array(roundPreviewSchema.extend({ storedTotal: z.int() })),
  firstStartedAt: timestampSchema.nullable(),
  /** Newest first. */
  latestRounds: z.array(roundPreviewSchema),
  lineErrorCount: z.int(),
});

/** The archer's answers where a file is ambiguous. */
const importChoicesSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  tenRing: z.enum(TEN_RINGS).optional(),
  addsSimilarRounds: z.boolean().optional(),
});

const newImportSchema = z.object({
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
  sizeBytes: z.int().min(0),
  /** Applies to dates and times that name no zone. */
  timeZone: timeZoneSchema,
});

const listedImportSchema = newImportSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  status: z.enum(IMPORT_STATUSES),
  summary: importSummarySchema.nullable(),
});

const importSchema = listedImportSchema.extend({
  receivedBytes: z.int(),
  /** The completed fraction of the current job. */
  progress: z.number(),
  /** The first 1,000. */
  lineErrors: z.array(lineErrorSchema),
  failure: importFailureSchema.nullable(),
  /** The records that the undo kept, because they were edited or are referred to. */
  keptRecordCount: z.int(),
});

export type LineError = z.infer<typeof lineErrorSchema>;
export type ImportFailure = z.infer<typeof importFailureSchema>;
export type ImportSummary = z.infer<typeof importSummarySchema>;
export type ImportChoices = z.infer<typeof importChoicesSchema>;
export type NewImport = z.infer<typeof newImportSchema>;
export type ListedImport = z.infer<typeof listedImportSchema>;
export type FileImport = z.infer<typeof importSchema>;

const params = z.object({ id: idSchema });

export const createImportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/imports',
  summary: "Start an import, discarding the caller's unconfirmed ones",
  body: newImportSchema,
  response: importSchema,
});

export const uploadImportChunkEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/imports/:id/file',
  summary:
    'Store an application/octet-stream chunk at its Content-Range. The last one starts the preview',
  maxBodyBytes: MAX_CHUNK_BYTES,
  params,
  response: importSchema,
});

export const listImportsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/imports',
  summary: "List the caller's confirmed imports, newest first",
  response: z.object({ imports: z.array(listedImportSchema) }),
});

export const getImportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/imports/:id',
  summary: "Read an import's status, preview and progress",
  params,
  response: importSchema,
});

export const previewImportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/imports/:id/preview',
  summary: 'Read the file again, after a failure or with further choices',
  params,
  body: importChoicesSchema,
  response: importSchema,
});

export const confirmImportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/imports/:id/confirm',
  summary: 'Add the previewed records, in one transaction',
  params,
  body: emptySchema,
  response: importSchema,
});

export const undoImportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/imports/:id/undo',
  summary: 'Delete the records that an import added, except edited ones',
  params,
  body: emptySchema,
  response: importSchema,
});

export const discardImportEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/imports/:id',
  summary: 'Discard an unconfirmed import and its file',
  params,
  response: emptySchema,
});

export const getExportLinkEndpoint = defineEndpoint({
  method: 'GET',
  path: '/export/link',
  summary: "Sign a short-lived path to a zip of the caller's records",
  query: z.object({ timeZone: timeZoneSchema.optional() }),
  response: z.object({ path: z.string() }),
});
