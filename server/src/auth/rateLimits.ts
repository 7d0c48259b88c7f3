import { lte, sql } from 'drizzle-orm';
import { ApiError } from '../core/ApiError';
import type { Signer } from '../core/crypto';
import { DAY, HOUR, MINUTE, shifted } from '../core/time';
import { onlyRow } from '../db/database';
import type { Database } from '../db/database';
import { rateLimits } from './schema';

const RATE_LIMITS = {
  codesPerEmailHour: { most: 10, window: HOUR },
  codesPerEmailDay: { most: 30, window: DAY },
  codesPerAddress: { most: 1000, window: HOUR },
  triesPerAddress: { most: 3000, window: HOUR },
};

/** Counts one request in the database, where every process sees it, and refuses it past the limit. */
export const countRequest = async (
  { db, signer }: { db: Database; signer: Signer },
  limit: keyof typeof RATE_LIMITS,
  who: string,
  now: Date,
): Promise<void> => {
  const { most, window } = RATE_LIMITS[limit];
  const isOver = lte(rateLimits.resetsAt, now);
  const { count, resetsAt } = await db
    .insert(rateLimits)
    .values({
      key: signer.digest(limit, who),
      count: 1,
      resetsAt: shifted(now, window),
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  if (count > most) {
    const minutes = Math.ceil((resetsAt.getTime() - now.getTime()) / MINUTE);
    throw new ApiError(
      'rate_limited',
      `Too many sign-in attempts. Try again in ${minutes} min.`,
      { retry: { at: resetsAt, now } },
    );
  }
};
