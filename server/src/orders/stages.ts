import { ORDER_STATUSES } from '@drug-test-ordering/contract';
import type { OrderStatus } from '@drug-test-ordering/contract';
import { eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { ApiError, notFound } from '../core/ApiError';
import type { Database } from '../db/database';
import { orders, statusEvents } from './schema';
import type { OrderRow } from './schema';

export const orderCancelled = (): ApiError =>
  new ApiError('order_cancelled', 'This order was cancelled.');

/** Cancelling, the feed, the passport and sharing take turns on an order through this lock. */
export const lockOrder = async (
  tx: Database,
  which: SQL | undefined,
): Promise<OrderRow> => {
  const [order] = await tx
    .select()
    .from(orders)
    .where(which)
    .for('no key update');
  if (!order) {
    throw notFound('This order');
  }
  return order;
};

/** For a locked order. The status only moves forward; a late stage just gains its time. */
export const reachStatus = async (
  tx: Database,
  order: OrderRow,
  status: OrderStatus,
  at: Date,
): Promise<void> => {
  await tx
    .insert(statusEvents)
    .values({ orderId: order.id, status, at })
    .onConflictDoNothing();
  if (ORDER_STATUSES.indexOf(status) > ORDER_STATUSES.indexOf(order.status)) {
    await tx.update(orders).set({ status }).where(eq(orders.id, order.id));
  }
};
