import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { ofOrder } from '../orders/schema';

export const feedEvents = pgTable(
  'feed_events',
  { orderId: ofOrder(), id: text().notNull(), receivedAt: instant().notNull() },
  table => [primaryKey({ columns: [table.orderId, table.id] })],
);
