import { and, eq } from 'drizzle-orm';
import type { Services } from '../core/Services';
import { orders } from '../orders/schema';
import { payments } from './schema';

/** Returns the money of a payment that is marked `refunding`. */
export const refundPayment = async (
  { db, gateway }: Services,
  paymentId: string,
): Promise<void> => {
  const isDue = and(
    eq(payments.id, paymentId),
    eq(payments.state, 'refunding'),
  );
  const [payment] = await db
    .select({ chargeId: payments.chargeId })
    .from(payments)
    .where(isDue);
  if (!payment?.chargeId) {
    return;
  }
  await gateway.refund(payment.chargeId);
  // In this order, a crash between the two leaves the refund due, and it is repeated.
  await db
    .update(orders)
    .set({ paymentStatus: 'refunded' })
    .where(eq(orders.paymentId, paymentId));
  await db.update(payments).set({ state: 'refunded' }).where(isDue);
};
