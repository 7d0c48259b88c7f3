import { searchKey } from '@drug-test-ordering/contract';
import { and, like, sql } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';

/** Whether a column of search keys holds every typed word. Typing nothing matches all. */
export const matchesName = (keys: Column, typed = ''): SQL | undefined => {
  // A search key holds only letters and digits, so it has no LIKE wildcard to escape.
  const words = searchKey(typed).match(/\S+/g) ?? [];
  return typed && words.length === 0
    ? sql`false`
    : and(...words.map(word => like(keys, `%${word}%`)));
};
