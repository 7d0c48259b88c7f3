import { eq } from 'drizzle-orm';
import { sha256 } from '../core/crypto';
import { onlyRow } from '../db/database';
import type { Database } from '../db/database';
import { documents } from './schema';

export const storeDocument = async (
  tx: Database,
  content: Buffer,
): Promise<string> => {
  const { id } = await tx
    .insert(documents)
    .values({ content, sha256: sha256(content) })
    .returning({ id: documents.id })
    .then(onlyRow);
  return id;
};

export const loadDocument = async (
  db: Database,
  id: string,
): Promise<Buffer> => {
  const { content } = await db
    .select({ content: documents.content })
    .from(documents)
    .where(eq(documents.id, id))
    .then(onlyRow);
  return content;
};
