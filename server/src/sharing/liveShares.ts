// The only way from a link or a signed URL to a share. Nothing is cached, so a
// revoke holds at once on every process.
import { eq, sql } from 'drizzle-orm';
import { users } from '../auth/schema';
import { preparedOnce } from '../db/database';
import type { Database } from '../db/database';
import { documents } from '../documents/schema';
import { orders, results } from '../orders/schema';
import { hashOfArrivingToken } from './linkTokens';
import { shares, shareTokens } from './schema';
import { shareState } from './shareState';

export const selectShareFacts = (db: Database) =>
  db
    .select({
      id: shares.id,
      recipientEmail: shares.recipientEmail,
      note: shares.note,
      createdAt: shares.createdAt,
      expiresAt: shares.expiresAt,
      revokedAt: shares.revokedAt,
      supersededAt: results.supersededAt,
      mailsMaybeOut: shares.mailsMaybeOut,
      senderEmail: users.email,
      orderNumber: orders.number,
      /** The test's own zone is the best guess at the reader's. */
      timezone: sql<string>`${orders.site} ->> 'timezone'`,
      documentId: documents.id,
      documentSha256: documents.sha256,
    })
    .from(shares)
    .innerJoin(results, eq(results.id, shares.resultId))
    .innerJoin(documents, eq(documents.id, results.documentId))
    .innerJoin(orders, eq(orders.id, shares.orderId))
    .innerJoin(users, eq(users.id, shares.userId));

export type ShareFacts = Awaited<ReturnType<typeof selectShareFacts>>[number];

const shareByTokenHash = preparedOnce(db =>
  selectShareFacts(db)
    .innerJoin(shareTokens, eq(shareTokens.shareId, shares.id))
    .where(eq(shareTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('share_by_token_hash'),
);

const shareById = preparedOnce(db =>
  selectShareFacts(db)
    .where(eq(shares.id, sql.placeholder('id')))
    .prepare('share_by_id'),
);

const ifLive = ([share]: ShareFacts[], now: Date): ShareFacts | null =>
  share && shareState(share, now) === 'active' ? share : null;

export const liveShareByLink = async (
  db: Database,
  arrivingToken: string,
  now: Date,
): Promise<ShareFacts | null> => {
  const tokenHash = hashOfArrivingToken(arrivingToken);
  return tokenHash
    ? ifLive(await shareByTokenHash(db).execute({ tokenHash }), now)
    : null;
};

export const liveShareById = async (
  db: Database,
  id: string,
  now: Date,
): Promise<ShareFacts | null> =>
  ifLive(await shareById(db).execute({ id }), now);
