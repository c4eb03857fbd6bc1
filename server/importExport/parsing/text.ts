import { removeUnstorableCharacters } from '../../../core/protocol/primitives';

export function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.slice(0, maxLength)).trim();
}

/** Reduces a header or a name to its lower-case letters and digits. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
