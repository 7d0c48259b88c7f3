import type { Service, WeeklyHours } from '@drug-test-ordering/contract';
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

export const sites = pgTable(
  'sites',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    zip: text().notNull(),
    phone: text(),
    hours: jsonb().$type<WeeklyHours>(),
    timezone: text().notNull(),
    services: text().array().$type<Service[]>().notNull(),
    sample: boolean().notNull().default(false),
  },
  table => [index().on(table.lat, table.lng)],
);
