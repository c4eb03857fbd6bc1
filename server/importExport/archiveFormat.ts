import { z } from 'zod';
import type { EntityName } from '../../core/protocol/entities/registry';
import { idSchema } from '../../core/protocol/primitives';

export const EXPORT_FORMAT = 'nockline-export';

/** Raising it requires `readArchive` to upgrade the records of every earlier version. */
export const EXPORT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** The fields that the manifest of every version has. */
export const manifestSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.int().min(1),
  accountId: idSchema,
  /** The entities that have a file in the archive. */
  entities: z.array(z.string()),
});

export function getRecordEntryName(entity: EntityName): string {
  return `records/${entity}.jsonl`;
}

/** The header of each column of `arrows.csv`, in order. */
export const ARROW_COLUMNS = {
  date: 'Date',
  time: 'Time',
  timeZone: 'Time zone',
  name: 'Round',
  formatId: 'Format',
  location: 'Location',
  setupName: 'Setup',
  distance: 'Distance',
  distanceUnit: 'Unit',
  faceDiameterCm: 'Face (cm)',
  scoringSystem: 'Scoring',
  endNumber: 'End',
  arrowNumber: 'Arrow',
  score: 'Score',
  points: 'Points',
  x: 'x',
  y: 'y',
  roundId: 'Round ID',
} as const;

export type ArrowColumn = keyof typeof ARROW_COLUMNS;

/** The Round cell of a round that has neither a name nor a published format. */
export const GENERIC_ROUND_NAMES = {
  threeD: '3D',
  openPractice: 'Practice',
  custom: 'Custom',
};
