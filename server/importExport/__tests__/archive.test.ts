import { mapKeys, omit } from 'es-toolkit';
import { IMPORT_LIMITS } from '../../../core/protocol/imports';
import { getFailure, parseText } from './parseHelpers';
import { createZip, listVersionOneFiles } from './versionOneExport';

/** The offset of the uncompressed size in a central directory header. */
const SIZE_OFFSET = 24;

function setDeclaredSize(zip, sizeBytes) {
  zip.writeUInt32LE(sizeBytes, zip.indexOf('PK\x01\x02') + SIZE_OFFSET);
  return zip;
}

test('reads a version 1 export whole, also when it was zipped again in a directory', () => {
  const files = listVersionOneFiles();
  const file = parseText(createZip(files));
  expect(file).toMatchObject({ rounds: [{ total: 9 }], lineErrors: [] });
  expect(file.records.map(record => record.entity)).toEqual([
    'bowSetup',
    'sightMark',
    'tuningLog',
    'journalEntry',
    'routine',
  ]);
  expect(
    parseText(createZip(mapKeys(files, (_text, name) => `Nockline/${name}`))),
  ).toEqual(file);
});

test('names the file and line of an invalid record', () => {
  const files = listVersionOneFiles();
  files['records/routine.jsonl'] += '{"id":1}\n';
  expect(parseText(createZip(files)).lineErrors).toEqual([
    { entryName: 'records/routine.jsonl', line: 2, cause: 'record', value: '' },
  ]);
});

test.each([
  ['newerVersion', createZip(listVersionOneFiles({ version: 2 }))],
  ['unknownArchive', createZip({ 'xl/workbook.xml': '<workbook/>' })],
  ['damagedArchive', createZip(listVersionOneFiles()).subarray(0, 900)],
  [
    'damagedArchive',
    createZip(omit(listVersionOneFiles(), ['records/end.jsonl'])),
  ],
  ['damagedArchive', setDeclaredSize(createZip(listVersionOneFiles()), 10)],
  [
    'tooLarge',
    setDeclaredSize(
      createZip(listVersionOneFiles()),
      IMPORT_LIMITS.maxUnzippedBytes,
    ),
  ],
])('refuses a whole archive as %s', (cause, zip) => {
  expect(getFailure(zip)).toEqual({ cause });
});
