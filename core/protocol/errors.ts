import { formAnalysisErrorStatuses } from './errorStatuses/formAnalysis';
import { importExportErrorStatuses } from './errorStatuses/importExport';
import { linksErrorStatuses } from './errorStatuses/links';
import { matchesErrorStatuses } from './errorStatuses/matches';
import { mentalErrorStatuses } from './errorStatuses/mental';
import { trainingErrorStatuses } from './errorStatuses/training';

/** The HTTP status of each error code. The app translates a code into the user's words. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_fields: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  server_unavailable: 503,
  media_unavailable: 503,

  wrong_code: 400,
  code_expired: 400,
  too_many_attempts: 400,
  session_expired: 401,
  account_deleted: 401,
  mail_unavailable: 503,

  epoch_changed: 409,
  unsupported_protocol: 426,
  missing_record: 409,
  round_has_more_arrows: 409,

  premium_required: 402,
  purchases_unavailable: 501,
  invalid_receipt: 400,
  purchase_in_use: 409,

  ...formAnalysisErrorStatuses,
  ...importExportErrorStatuses,
  ...linksErrorStatuses,
  ...matchesErrorStatuses,
  ...mentalErrorStatuses,
  ...trainingErrorStatuses,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

/** Failures that the phone detects without a response from the server. */
export type DeviceErrorCode = 'offline' | 'storage_failed' | 'storage_too_new';

export type ErrorCode = ServerErrorCode | DeviceErrorCode;

export const SERVER_ERROR_CODES = Object.keys(
  ERROR_STATUSES,
) as ServerErrorCode[];

/** An expected failure. `message` is for developers and never holds user text. */
export class ServiceError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ServiceError ? error.code : 'internal_error';
}
