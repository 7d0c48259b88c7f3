import { LIMITS } from '@drug-test-ordering/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import { DAY, shifted } from '../core/time';
import type { Database } from '../db/database';
import { shares } from './schema';

type Allowance = {
  remaining: number;
  spent: { limit: string; until: Date } | null;
};

/** What the last 24 hours leave. Revoked shares count: their mail went out all the same. */
export const shareAllowance = async (
  db: Database,
  userId: string,
  orderId: string,
  now: Date,
): Promise<Allowance> => {
  const recent = await db
    .select({ orderId: shares.orderId, createdAt: shares.createdAt })
    .from(shares)
    .where(
      and(eq(shares.userId, userId), gt(shares.createdAt, shifted(now, -DAY))),
    )
    .orderBy(desc(shares.createdAt));
  const limits = [
    {
      scope: 'order',
      most: LIMITS.sharesPerOrderPerDay,
      used: recent.filter(share => share.orderId === orderId),
    },
    { scope: 'account', most: LIMITS.sharesPerAccountPerDay, used: recent },
  ];
  // The order's shares are among the account's, so when both are spent the order's frees last.
  const [spent = null] = limits.flatMap(({ scope, most, used }) => {
    const blocking = used[most - 1];
    return blocking
      ? [
          {
            limit: `${most} shares per ${scope} in 24 hours`,
            until: shifted(blocking.createdAt, DAY),
          },
        ]
      : [];
  });
  return {
    remaining: Math.max(
      0,
      Math.min(...limits.map(({ most, used }) => most - used.length)),
    ),
    spent,
  };
};
