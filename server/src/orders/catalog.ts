import {
  allowedReasons,
  MODES,
  TEST_KINDS,
} from '@drug-test-ordering/contract';
import type { Product } from '@drug-test-ordering/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { products } from './schema';

export const listProducts = async (db: Database): Promise<Product[]> => {
  const rows = await db
    .select()
    .from(products)
    .where(eq(products.active, true));
  return rows
    .sort(
      (a, b) =>
        MODES.indexOf(a.mode) - MODES.indexOf(b.mode) ||
        TEST_KINDS.indexOf(a.kind) - TEST_KINDS.indexOf(b.kind),
    )
    .map(({ id, mode, kind, priceCents }) => ({
      id,
      mode,
      kind,
      priceCents,
      currency: 'USD',
      reasons: allowedReasons(mode, kind),
    }));
};
