import { LIMITS } from '@drug-test-ordering/contract';
import type { FeedPage } from '@drug-test-ordering/contract';
import { gt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { lockUntilCommit } from '../db/database';
import type { Database } from '../db/database';
import { toOrder } from '../orders/readOrders';
import { feedPositions, orders } from '../orders/schema';

/** Positions are handed out in commit order; otherwise a cursor could pass an order still being written. */
export const nextFeedPosition = async (tx: Database): Promise<SQL> => {
  await lockUntilCommit(tx, 'feed');
  return sql`nextval(${feedPositions.seqName})`;
};

export const pullOrders = async (
  db: Database,
  cursor = '0',
): Promise<FeedPage> => {
  const rows = await db
    .select()
    .from(orders)
    .where(gt(orders.feedPosition, Number(cursor)))
    .orderBy(orders.feedPosition)
    .limit(LIMITS.feedOrdersPerPage + 1);
  const page = rows.slice(0, LIMITS.feedOrdersPerPage);
  return {
    orders: page.map(toOrder),
    nextCursor: String(page.at(-1)?.feedPosition ?? cursor),
    hasMore: rows.length > page.length,
  };
};
