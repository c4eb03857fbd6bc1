import { union, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { MAX_ARROW_VALUE } from '../../scoring/scoringSystems';
import { createRangeSchema, idSchema } from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';
import { DISTANCE_RANGE_M, MAX_END_COUNT } from './round';

/** The largest absolute coordinate of an arrow, in face radii. */
export const MAX_COORDINATE = 5;

/** Far above any format, so that merging the arrows of several devices never fails. */
const MAX_MERGED_ARROW_COUNT = 200;
const MAX_DELETED_ARROW_COUNT = 2000;

const coordinateSchema = createRangeSchema({
  min: -MAX_COORDINATE,
  max: MAX_COORDINATE,
}).nullable();

const arrowSchema = z
  .strictObject({
    id: idSchema,
    index: z
      .int()
      .min(0)
      .max(MAX_MERGED_ARROW_COUNT + MAX_DELETED_ARROW_COUNT),
    value: z.int().min(0).max(MAX_ARROW_VALUE),
    isX: z.boolean(),
    x: coordinateSchema,
    y: coordinateSchema,
  })
  .refine(({ isX, value }) => !isX || value === 10, 'isX requires value 10')
  .refine(
    ({ x, y }) => (x === null) === (y === null),
    'x and y must both be numbers or both be null',
  );

export type Arrow = z.infer<typeof arrowSchema>;

export const endFieldsSchema = z.strictObject({
  roundId: idSchema,
  index: z.int().min(0).lt(MAX_END_COUNT),
  distanceM: createRangeSchema(DISTANCE_RANGE_M).nullable(),
  /** In a mutation, only the arrows that changed. */
  arrows: z.array(arrowSchema).max(MAX_MERGED_ARROW_COUNT),
  /** Tombstones: a late edit from another device does not restore these arrows. */
  deletedArrowIds: z.array(idSchema).max(MAX_DELETED_ARROW_COUNT),
});

export type EndFields = z.infer<typeof endFieldsSchema>;

/** The order of ends and of arrows. The id breaks ties identically on every device. */
export function compareByIndexAndId(
  a: { index: number; id: string },
  b: { index: number; id: string },
): number {
  return a.index - b.index || (a.id < b.id ? -1 : 1);
}

/** Merges arrows by id; an arrow in `patch` replaces the one in `current`. */
export function mergeEndFields(
  current: EndFields,
  patch: Partial<EndFields>,
): EndFields {
  const deletedArrowIds = union(
    current.deletedArrowIds,
    patch.deletedArrowIds ?? [],
  );
  const arrows = uniqBy(
    [...(patch.arrows ?? []), ...current.arrows],
    arrow => arrow.id,
  )
    .filter(arrow => !deletedArrowIds.includes(arrow.id))
    .sort(compareByIndexAndId);
  return { ...current, ...patch, arrows, deletedArrowIds };
}

export const endEntity = defineEntity({
  storageKey: 'ends',
  clientFields: endFieldsSchema,
  serverFields: {},
  isDeletable: false,
  partitioning: { by: 'parent', field: 'roundId' },
  mergeFields: mergeEndFields,
  isEmpty: end => end.arrows.length === 0,
});

export type End = InferRecord<typeof endEntity>;
