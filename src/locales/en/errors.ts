import type { ErrorCode } from '../../../core/protocol/errors';
import { formAnalysisErrors } from './formAnalysis';
import { importExportErrors } from './importExport';
import { linksErrors } from './links';
import { matchesErrors } from './matches';
import { mentalErrors } from './mental';
import { premiumErrors } from './premium';
import { trainingErrors } from './training';

export const errors = {
  offline: 'You are offline. Try again when you have a signal.',
  server_unavailable:
    'Nockline cannot be reached right now. Check your connection and try again.',
  media_unavailable:
    'Nockline cannot store files right now. Nothing is lost. Try again later.',
  internal_error: 'That did not work. Your scores are safe. Please try again.',
  storage_failed:
    'This phone could not save that. Free up some space and try again.',
  storage_too_new:
    'Your data was saved by a newer version of Nockline. Update the app to open it.',
  unsupported_protocol: 'Update Nockline to keep saving to your account.',
  invalid_request: 'That could not be accepted. Check what you entered.',
  invalid_fields: 'Some of the details could not be accepted.',
  payload_too_large: 'That is too large to send.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  forbidden: 'You do not have access to this.',
  not_found: 'This is no longer available.',

  unauthenticated: 'Sign in again to continue.',
  session_expired:
    'You have been signed out. Sign in again to carry on: everything you scored is still on this phone.',
  account_deleted:
    'Your account has been deleted, and its data removed from this phone.',
  wrong_code: 'That code is not right. Check the latest email and try again.',
  code_expired: 'That code has expired or was already used. Ask for a new one.',
  too_many_attempts: 'Too many wrong codes. Ask for a new one.',
  mail_unavailable: 'We could not send the email. Try again in a few minutes.',

  epoch_changed: 'Your account is being brought up to date. Try again shortly.',
  missing_record: 'It changes something that is not in your account.',
  round_has_more_arrows:
    'Another phone added arrows to this round, so it was kept. Check it, and delete it again if you still want to.',

  ...premiumErrors,
  ...formAnalysisErrors,
  ...importExportErrors,
  ...linksErrors,
  ...matchesErrors,
  ...mentalErrors,
  ...trainingErrors,
} satisfies Record<ErrorCode, string>;
