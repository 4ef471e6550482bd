import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code reads and writes as milliseconds since the epoch. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).getTime(),
});
