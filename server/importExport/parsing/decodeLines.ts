import { attempt } from 'es-toolkit';
import { IMPORT_LIMITS } from '../../../core/protocol/imports';
import { ImportError } from './parseErrors';

/** The lines of UTF-8 text. Throws `undecodable` or `tooManyLines`. */
export function decodeLines(bytes: Uint8Array): string[] {
  const [, text] = attempt(() =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  if (text === null || text.includes('\0'))
    throw new ImportError({ cause: 'undecodable' });
  const lines = text.split(/\r\n?|\n/, IMPORT_LIMITS.maxLineCount + 1);
  if (lines.length > IMPORT_LIMITS.maxLineCount)
    throw new ImportError({ cause: 'tooManyLines' });
  return lines;
}
