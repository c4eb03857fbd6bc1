import { getErrorCode } from '../../core/protocol/errors';
import { i18n } from '../i18n';

export type OptionalText = string | false | null | undefined;

/** Joins the parts that are present with " · ". */
export function joinParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/**
 * A short label for each of `partLists`: the parts, in order, that each rule out another
 * list. A list that needs none, as when it is the only one, keeps its first part.
 */
export function joinDistinctParts(
  partLists: readonly OptionalText[][],
): string[] {
  return partLists.map(parts => {
    let candidates = partLists;
    const distinctParts = parts.filter((part, index) => {
      const previousCount = candidates.length;
      candidates = candidates.filter(candidate => candidate[index] === part);
      return candidates.length < previousCount;
    });
    return joinParts(...distinctParts) || joinParts(parts[0]);
  });
}

/** What happened and what to do, in the archer's words. */
export function formatError(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}
