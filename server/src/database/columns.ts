import type { Instant } from '@pumpside/domain/fields';
import type { Centilitres, Cents } from '@pumpside/domain/money';
import { sql } from 'drizzle-orm';
import { bigint, check, customType, integer, text, type CheckBuilder } from 'drizzle-orm/pg-core';

/** Read and written as the ISO text that the domain uses. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const whole = () => bigint({ mode: 'number' });
export const money = () => whole().$type<Cents>();
export const volume = () => whole().$type<Centilitres>();

export const generatedId = () =>
  text()
    .primaryKey()
    .default(sql`gen_random_uuid()::text`);
export const serialId = () => whole().primaryKey().generatedAlwaysAsIdentity();

/** When the row was written. On a table that tills pull, a trigger moves `updatedAt` with every change. */
export const stamp = () =>
  instant()
    .notNull()
    .default(sql`date_trunc('milliseconds', clock_timestamp())`);

/** Rises with each edit by a person: see `updateVersioned`. */
export const editVersion = () => integer().notNull().default(1);

/** A zone that PostgreSQL lacks is refused when it is written, where it would otherwise break every later read. */
export const knownTimeZone = (table: string): CheckBuilder =>
  check(`${table}_time_zone`, sql`timestamptz '2000-01-01Z' at time zone time_zone is not null`);
