import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../db/columns';

/** PDFs live in the database, so that one backup is whole. They never change. */
export const documents = pgTable('documents', {
  id: uuid().primaryKey().defaultRandom(),
  sha256: text().notNull(),
  content: bytes().notNull(),
});
