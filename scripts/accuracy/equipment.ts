import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getDirectoryArgument, runAccuracyReport } from './accuracyReport';
import { measureSightMarks } from './equipment/sightMarks';
import { measureSpine } from './equipment/spine';

async function readReference(fileName: string): Promise<unknown> {
  return JSON.parse(
    await readFile(join(getDirectoryArgument(), fileName), 'utf8'),
  );
}

runAccuracyReport(async () => [
  ...measureSpine(await readReference('spine.json')),
  ...measureSightMarks(await readReference('sight-marks.json')),
]);
