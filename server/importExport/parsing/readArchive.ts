import path from 'node:path';
import AdmZip from 'adm-zip';
import { attempt, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { pickClientFields } from '../../../core/protocol/entities/applyPatch';
import {
  compareByIndexAndId,
  type EndFields,
} from '../../../core/protocol/entities/end';
import {
  ENTITY_NAMES,
  getEntityDefinition,
  type EntityName,
} from '../../../core/protocol/entities/registry';
import type { RoundFields } from '../../../core/protocol/entities/round';
import { IMPORT_LIMITS } from '../../../core/protocol/imports';
import { idSchema } from '../../../core/protocol/primitives';
import { sumArrowValues } from '../../../core/scoring';
import {
  EXPORT_VERSION,
  getRecordEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
} from '../archiveFormat';
import { decodeLines } from './decodeLines';
import type { FileContent, ParsedRecord, ParsedRound } from './parsedFile';
import {
  ImportError,
  LineRejection,
  type LineErrorCollector,
} from './parseErrors';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_ENTRY_COUNT = 1000;
/** Far above the largest record. It bounds the memory that `JSON.parse` can need. */
const MAX_JSON_LENGTH = 1_000_000;

const identifiedRecordSchema = z.looseObject({ id: idSchema });

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
}

function mapZipError<Result>(readZip: () => Result): Result {
  try {
    return readZip();
  } catch {
    throw new ImportError({ cause: 'damagedArchive' });
  }
}

function parseJson(text: string): unknown {
  return text.length > MAX_JSON_LENGTH
    ? null
    : attempt<unknown, Error>(() => JSON.parse(text))[1];
}

/** The library inflates no entry past its declared size, and checks its CRC. */
function listEntries(bytes: Uint8Array): AdmZip.IZipEntry[] {
  const zip = mapZipError(() => new AdmZip(Buffer.from(bytes)));
  if (zip.getEntryCount() > MAX_ENTRY_COUNT)
    throw new ImportError({ cause: 'unknownArchive' });
  const entries = mapZipError(() => zip.getEntries());
  const unzippedBytes = sumBy(entries, entry => entry.header.size);
  if (unzippedBytes > IMPORT_LIMITS.maxUnzippedBytes)
    throw new ImportError({ cause: 'tooLarge' });
  return entries;
}

function readLines(entry: AdmZip.IZipEntry): string[] {
  return decodeLines(mapZipError(() => entry.getData()));
}

function openArchive(bytes: Uint8Array) {
  const entries = listEntries(bytes);
  // An export that was unzipped and zipped again has its files in a directory.
  const manifestEntry = entries.find(
    entry => entry.name === MANIFEST_ENTRY_NAME,
  );
  const { data: manifest } = manifestSchema.safeParse(
    manifestEntry && parseJson(readLines(manifestEntry).join('\n')),
  );
  if (!manifestEntry || !manifest)
    throw new ImportError({ cause: 'unknownArchive' });
  if (manifest.version > EXPORT_VERSION)
    throw new ImportError({ cause: 'newerVersion' });

  const directory = path.posix.dirname(manifestEntry.entryName);
  return {
    manifest,
    readEntryLines(entryName: string): string[] {
      const entryPath = path.posix.join(directory, entryName);
      const entry = entries.find(other => other.entryName === entryPath);
      if (!entry) throw new ImportError({ cause: 'damagedArchive' });
      return readLines(entry);
    },
  };
}

function parseRecord(entity: EntityName, line: string): ParsedRecord {
  const { data: record } = identifiedRecordSchema.safeParse(parseJson(line));
  if (!record) throw new LineRejection('record');
  const { data: fields } = getEntityDefinition(entity).clientFields.safeParse(
    pickClientFields(entity, record),
  );
  if (!fields) throw new LineRejection('record');
  return { entity, sourceId: record.id, fields };
}

/** Reads the synced records of an export. Its online records cannot be imported. */
export function readArchive(
  bytes: Uint8Array,
  errors: LineErrorCollector,
): FileContent {
  const { manifest, readEntryLines } = openArchive(bytes);
  const roundsById = new Map<string, ParsedRound>();
  const records: ParsedRecord[] = [];

  function addRecord(record: ParsedRecord) {
    const { entity, sourceId } = record;
    if (entity === 'round') {
      const fields = record.fields as RoundFields;
      roundsById.set(sourceId, { sourceId, fields, total: 0, ends: [] });
    } else if (entity === 'end') {
      const { roundId, index, distanceM, arrows } = record.fields as EndFields;
      const round = roundsById.get(roundId);
      if (!round) throw new LineRejection('record');
      arrows.sort(compareByIndexAndId);
      round.ends.push({ index, distanceM, arrows });
      round.total += sumArrowValues(arrows);
    } else {
      records.push(record);
    }
  }

  for (const entity of ENTITY_NAMES) {
    if (!manifest.entities.includes(entity)) continue;
    const entryName = getRecordEntryName(entity);
    for (const [index, text] of readEntryLines(entryName).entries()) {
      if (text === '') continue;
      errors.readLine({ entryName, line: index + 1 }, () =>
        addRecord(parseRecord(entity, text)),
      );
    }
  }
  const rounds = [...roundsById.values()];
  for (const { ends } of rounds) ends.sort((a, b) => a.index - b.index);
  const sourceAccountId = manifest.accountId;
  return { format: 'nockline', sourceAccountId, rounds, records };
}
