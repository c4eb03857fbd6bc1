import { readFile } from 'node:fs/promises';
import { BOW_TYPES } from '../../../core/protocol/entities/profile';
import { getDisplayUnit } from '../../../core/units';
import { findProfile } from '../../account/profileQueries';
import type { ImportRow } from '../../db/schema/imports';
import type { BaseDependencies } from '../../dependencies';
import type { ParsedFile } from '../parsing/parsedFile';
import { parseScoreFile } from '../parsing/parseScoreFile';
import { createSetupFinder } from '../setupQueries';
import { getImportFilePath } from './importPaths';

/** Parses the file of `fileImport`. The account supplies the units and bow types that the file omits. */
export async function parseUpload(
  {
    database,
    mediaDirectory,
  }: Pick<BaseDependencies, 'database' | 'mediaDirectory'>,
  fileImport: ImportRow,
): Promise<ParsedFile> {
  const { ownerId, choices, timeZone } = fileImport;
  const profile = await findProfile(database, ownerId);
  const findSetup = await createSetupFinder(database, ownerId);
  const findBowType = (bowName: string) =>
    findSetup(bowName)?.bowType ??
    BOW_TYPES.find(bowType => bowName.toLowerCase().includes(bowType)) ??
    profile?.bowType;
  const bytes = await readFile(getImportFilePath(mediaDirectory, fileImport));
  return parseScoreFile(bytes, {
    ...choices,
    timeZone,
    distanceUnit: getDisplayUnit('m', profile?.units ?? 'metric'),
    isCompoundBow: bowName => findBowType(bowName) === 'compound',
  });
}
