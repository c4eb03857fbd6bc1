import { getErrorCode } from '../../core/protocol/errors';
import { i18n } from '../i18n';

export type OptionalText = string | false | null | undefined;

/** Joins the parts that are present with " · ". */
export function joinParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** What happened and what to do, in the archer's words. */
export function formatError(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}
