import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that is read and written in the protocol's timestamp format. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
