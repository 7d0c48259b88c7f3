// The only ways from a link or a signed URL to a share. Nothing is cached, so a
// revoke holds at once on every process. Each reads only the columns that its
// request needs, because a column costs more than a join here.
import { eq, sql } from 'drizzle-orm';
import { users } from '../auth/schema';
import { preparedOnce } from '../db/database';
import type { Database } from '../db/database';
import { documents } from '../documents/schema';
import { orders, results } from '../orders/schema';
import { shares, shareTokens } from './schema';
import { shareState } from './shareState';
import type { Endings } from './shareState';

const ENDINGS = {
  expiresAt: shares.expiresAt,
  revokedAt: shares.revokedAt,
  supersededAt: results.supersededAt,
};

const ABOUT = {
  senderEmail: users.email,
  note: shares.note,
  /** The test's own zone is the best guess at the reader's. */
  timezone: sql<string>`${orders.site} ->> 'timezone'`,
};

const itsResult = eq(results.id, shares.resultId);
const itsOrder = eq(orders.id, shares.orderId);
const itsSender = eq(users.id, shares.userId);
const byId = eq(shares.id, sql.placeholder('key'));
const byTokenHash = eq(
  shares.id,
  sql`(select ${shareTokens.shareId} from ${shareTokens} where ${shareTokens.tokenHash} = ${sql.placeholder('key')})`,
);

type Lookup<Row> = { execute(values: { key: string }): Promise<Row[]> };

const ifLive = <Row extends Endings>(build: (db: Database) => Lookup<Row>) => {
  const lookup = preparedOnce(build);
  return async (
    db: Database,
    key: string | null,
    now: Date,
  ): Promise<Row | null> => {
    const [share] = key ? await lookup(db).execute({ key }) : [];
    return share && shareState(share, now) === 'active' ? share : null;
  };
};

export const livePageByTokenHash = ifLive(db =>
  db
    .select({ ...ENDINGS, ...ABOUT, documentSha256: documents.sha256 })
    .from(shares)
    .innerJoin(results, itsResult)
    .innerJoin(documents, eq(documents.id, results.documentId))
    .innerJoin(orders, itsOrder)
    .innerJoin(users, itsSender)
    .where(byTokenHash)
    .prepare('share_page'),
);
export type SharePage = NonNullable<
  Awaited<ReturnType<typeof livePageByTokenHash>>
>;

export const liveShareByTokenHash = ifLive(db =>
  db
    .select({ ...ENDINGS, id: shares.id, orderNumber: orders.number })
    .from(shares)
    .innerJoin(results, itsResult)
    .innerJoin(orders, itsOrder)
    .where(byTokenHash)
    .prepare('share_to_open'),
);

export const liveDocumentByShareId = ifLive(db =>
  db
    .select({ ...ENDINGS, documentId: results.documentId })
    .from(shares)
    .innerJoin(results, itsResult)
    .where(byId)
    .prepare('share_document'),
);

/** A share in any state, because a notice also goes out for one that has ended. */
export const mailFactsOfShare = preparedOnce(db =>
  db
    .select({
      ...ENDINGS,
      ...ABOUT,
      recipientEmail: shares.recipientEmail,
      createdAt: shares.createdAt,
      mailsMaybeOut: shares.mailsMaybeOut,
      orderNumber: orders.number,
    })
    .from(shares)
    .innerJoin(results, itsResult)
    .innerJoin(orders, itsOrder)
    .innerJoin(users, itsSender)
    .where(byId)
    .prepare('share_mail_facts'),
);
export const liveMailFactsByShareId = ifLive(mailFactsOfShare);
export type MailFacts = NonNullable<
  Awaited<ReturnType<typeof liveMailFactsByShareId>>
>;
