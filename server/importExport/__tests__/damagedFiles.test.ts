import { attempt, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { parseScoreFile } from '..';
import { endFieldsSchema } from '../../../core/protocol/entities/end';
import { roundFieldsSchema } from '../../../core/protocol/entities/round';
import { tallyRound } from '../../../core/scoring';
import {
  createMyTargetsCsv,
  createNinesSheet,
} from '../../../dev/testing/scoreFiles';
import { ARROW_COLUMNS } from '../archiveFormat';
import { ImportError } from '../parsing/parseErrors';
import { createZip, listVersionOneFiles } from './versionOneExport';

const PARAMETERS = { seed: 20_270_107, numRuns: 400 };
const ID = '11111111-1111-4111-8111-111111111111';
const ROW_COUNT = 12;

const CSV_FILES = Object.entries({
  'a MyTargets file': createMyTargetsCsv(
    range(ROW_COUNT).map(index => ({ End: index + 1, x: 0.1, y: -0.1 })),
  ),
  'a sheet': createNinesSheet(1),
  'arrows.csv': [
    Object.values(ARROW_COLUMNS).join(),
    ...range(ROW_COUNT).map(
      index =>
        `2024-03-14,18:30:00,UTC,,wa18,Indoor,,18,m,40,10_zone,${index + 1},1,9,9,0.1,-0.1,${ID}`,
    ),
  ].join('\n'),
});

const damageArbitrary = fc.array(
  fc.record({
    offset: fc.nat(),
    deletedCount: fc.oneof(fc.nat(2), fc.nat(200)),
    inserted: fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.string({
        unit: fc.constantFrom(...'";,\n\t-./:0159eXM'),
        maxLength: 4,
      }),
    ),
  }),
  { minLength: 1, maxLength: 4 },
);

function applyDamage(content, damage) {
  return damage.reduce((bytes, { offset, deletedCount, inserted }) => {
    const start = offset % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, start),
      Buffer.from(inserted),
      bytes.subarray(start + deletedCount),
    ]);
  }, Buffer.from(content));
}

/** Returns null if the file is refused with a cause. */
function parseOrRefuse(bytes) {
  const [error, file] = attempt(() => parseScoreFile(bytes));
  if (error && !(error instanceof ImportError)) throw error;
  return file;
}

function expectStorableRound({ fields, ends, total }) {
  const endRecords = ends.map(end =>
    endFieldsSchema.parse({
      ...end,
      roundId: ID,
      arrows: end.arrows.map((arrow, index) => ({ ...arrow, id: ID, index })),
      deletedArrowIds: [],
    }),
  );
  expect(
    tallyRound(roundFieldsSchema.parse(fields).stages, endRecords),
  ).toMatchObject({ total, isOverfull: false });
}

test.each(CSV_FILES)(
  'damage to %s gives storable rounds or a clear error',
  (_name, text) => {
    fc.assert(
      fc.property(damageArbitrary, damage => {
        const file = parseOrRefuse(applyDamage(text, damage));
        if (!file) return;
        expect(file.rounds.length + file.lineErrorCount).toBeGreaterThan(0);
        file.rounds.forEach(expectStorableRound);
      }),
      PARAMETERS,
    );
  },
);

test.each(CSV_FILES)(
  'every row of %s is either imported or reported',
  (_name, text) => {
    const garbageArbitrary = fc.string({
      unit: fc.constantFrom(...';,-.09eXé '),
      maxLength: 4,
    });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: ROW_COUNT }),
        fc.nat(),
        garbageArbitrary,
        (lineIndex, cellIndex, garbage) => {
          const lines = text.split('\n');
          const words = lines[lineIndex].match(/\w+/g);
          lines[lineIndex] = lines[lineIndex].replace(
            words[cellIndex % words.length],
            garbage,
          );
          const file = parseOrRefuse(Buffer.from(lines.join('\n')));
          if (!file) return;
          const ends = file.rounds.flatMap(round => round.ends);
          const importedRowCount =
            file.format === 'sheet'
              ? ends.length
              : sumBy(ends, end => end.arrows.length);
          expect(importedRowCount + file.lineErrorCount).toBe(ROW_COUNT);
        },
      ),
      PARAMETERS,
    );
  },
);

test('a damaged export is read whole or refused', () => {
  const zip = createZip(listVersionOneFiles());
  const expected = parseScoreFile(zip);
  fc.assert(
    fc.property(damageArbitrary, damage => {
      expect(parseOrRefuse(applyDamage(zip, damage)) ?? expected).toEqual(
        expected,
      );
    }),
    PARAMETERS,
  );
});
