import { z } from 'zod';
import { timestampSchema } from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';
import { BOW_TYPES, nameSchema } from './profile';

export const bowSetupFieldsSchema = z.strictObject({
  name: nameSchema,
  bowType: z.enum(BOW_TYPES),
  createdAt: timestampSchema,
});

export const garageEntities = {
  bowSetup: defineEntity({
    storageKey: 'bowSetups',
    clientFields: bowSetupFieldsSchema,
    serverFields: {},
    isDeletable: true,
  }),
};

export type BowSetup = InferRecord<typeof garageEntities.bowSetup>;
