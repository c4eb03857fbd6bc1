import type { z } from 'zod';

export type Fields = Record<string, unknown>;

/** How an entity that grows without bound is split across storage keys on the phone. */
export type Partitioning<FieldName = string> =
  /** By the `yyyy-mm` prefix of a timestamp or a date. A record is also found by id. */
  | { by: 'month'; field: FieldName }
  /** By an immutable parent id, which every mutation of the record must carry. */
  | { by: 'parent'; field: FieldName };

export interface Reference {
  entity: string;
  onDelete: 'setNull' | 'cascade';
}

export interface EntityDefinition<
  ClientFields = Fields,
  ServerFields = Fields,
> {
  /** The key, or key prefix, in the phone's storage. */
  storageKey: string;
  /** The fields that a client may write. No field has a default: a patch would apply it. */
  clientFields: z.ZodObject & z.ZodType<ClientFields>;
  /** The fields that only the server writes, with their initial values. */
  serverFields: ServerFields;
  /** Whether a client may send `delete`. */
  isDeletable: boolean;
  partitioning?: Partitioning<NoInfer<keyof ClientFields & string>>;
  references?: NoInfer<Partial<Record<keyof ClientFields, Reference>>>;
  /** Set if the id is not random, so that every phone and an import write the same record. */
  deriveId?(fields: NoInfer<ClientFields>, accountId: string): string;
  /** Replaces the default merge, in which each field of `patch` overwrites `current`. */
  mergeFields?(
    current: NoInfer<ClientFields>,
    patch: NoInfer<Partial<ClientFields>>,
  ): NoInfer<ClientFields>;
  /** Whether the fields alone make the record a tombstone. */
  isEmpty?(fields: NoInfer<ClientFields>): boolean;
}

export function defineEntity<ClientFields, ServerFields>(
  definition: EntityDefinition<ClientFields, ServerFields>,
) {
  return definition;
}

export interface RecordIdentity {
  id: string;
  /** The account version at the last change; 0 until the server has stored the record. */
  version: number;
}

export type InferClientFields<Definition> = Definition extends {
  clientFields: z.ZodObject & z.ZodType<infer ClientFields>;
}
  ? ClientFields
  : never;

export type InferRecord<Definition extends { serverFields: unknown }> =
  RecordIdentity & InferClientFields<Definition> & Definition['serverFields'];
