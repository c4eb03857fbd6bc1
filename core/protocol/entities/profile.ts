import { z } from 'zod';
import { createTextSchema } from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';

export const BOW_TYPES = ['recurve', 'compound', 'barebow'] as const;
export const LEVELS = ['beginner', 'club', 'competitive'] as const;
export const HANDEDNESS_VALUES = ['right', 'left'] as const;
export const ROLES = ['archer', 'coach'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type BowType = (typeof BOW_TYPES)[number];
export type Level = (typeof LEVELS)[number];
export type Handedness = (typeof HANDEDNESS_VALUES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const nameSchema = createTextSchema(80).min(1);

export const profileFieldsSchema = z.strictObject({
  name: nameSchema,
  bowType: z.enum(BOW_TYPES),
  level: z.enum(LEVELS),
  handedness: z.enum(HANDEDNESS_VALUES),
  role: z.enum(ROLES),
  units: z.enum(UNIT_SYSTEMS),
});

/** An account has one profile, whose id is the account id. */
export const profileEntity = defineEntity({
  storageKey: 'profile',
  clientFields: profileFieldsSchema,
  serverFields: { premiumUntil: null as string | null },
  isDeletable: false,
  deriveId: (_fields, accountId) => accountId,
});

export type Profile = InferRecord<typeof profileEntity>;
