import { formatWeeklyHours } from '@drug-test-ordering/contract';
import { eq } from 'drizzle-orm';
import type { Services } from '../core/Services';
import { onlyRow } from '../db/database';
import { loadDocument, storeDocument } from '../documents/documentStore';
import { paragraph, smallPrint } from '../mail/Email';
import type { Email } from '../mail/Email';
import type { MailJob } from '../mail/runMailJob';
import { renderPassport } from '../pdf/renderPassport';
import { toOrder } from './readOrders';
import { orders, passports } from './schema';
import type { OrderRow } from './schema';
import { lockOrder, reachStatus } from './stages';

export const issuePassport = async (
  { db, jobs, clock, settings }: Services,
  orderId: string,
): Promise<void> => {
  const thisOrder = eq(orders.id, orderId);
  const placed = await db.select().from(orders).where(thisOrder).then(onlyRow);
  const pdf = await renderPassport(toOrder(placed), {
    lab: settings.LAB_NAME ?? null,
    mro: settings.MRO_NAME ?? null,
  });
  const now = await clock.now();
  await db.transaction(async tx => {
    const order = await lockOrder(tx, thisOrder);
    if (
      order.status === 'cancelled' ||
      (await tx.$count(passports, eq(passports.orderId, orderId))) > 0
    ) {
      return;
    }
    await tx
      .insert(passports)
      .values({ orderId, documentId: await storeDocument(tx, pdf) });
    await reachStatus(tx, order, 'passport_ready', now);
    await jobs.add(tx, { name: 'mailPassport', id: orderId });
  });
};

const passportEmail = (
  { number, driver, site, kind, observed, sample }: OrderRow,
  pdf: Buffer,
): Email => {
  const hours = site.hours
    ? formatWeeklyHours(site.hours).map(row => `${row.days}: ${row.hours}`)
    : ['Hours not listed: call ahead.'];
  return {
    to: driver.email,
    subject: `${sample ? 'Sample: ' : ''}Your test passport, order ${number}`,
    heading: 'Your test passport is attached',
    blocks: [
      ...(sample
        ? [paragraph('This is a sample. No collection site will accept it.')]
        : []),
      paragraph(
        `A ${kind === 'drug' ? 'drug' : 'breath alcohol'} test is ordered and paid for ${driver.fullName} at:`,
      ),
      {
        kind: 'quote',
        text: [site.name, site.address, site.phone, '', ...hours]
          .filter(line => line !== null)
          .join('\n'),
      },
      paragraph(
        'Show the passport at the front desk, on your phone or printed, and bring a photo ID.',
      ),
      ...(observed
        ? [
            paragraph(
              'This collection is directly observed, as DOT rules require.',
            ),
          ]
        : []),
      smallPrint(`Order ${number}`),
    ],
    attachment: { filename: `${number}-passport.pdf`, content: pdf },
  };
};

export const passportMail: MailJob = {
  retries: 3,
  retriesRefusals: true,
  async compose({ db }, orderId) {
    const { orders: order, passports: passport } = await db
      .select()
      .from(passports)
      .innerJoin(orders, eq(orders.id, passports.orderId))
      .where(eq(passports.orderId, orderId))
      .then(onlyRow);
    return passport.emailedAt || order.status === 'cancelled'
      ? null
      : passportEmail(order, await loadDocument(db, passport.documentId));
  },
  async record({ db, clock }, orderId, { outcome, final }) {
    if (final) {
      const sent = outcome === 'sent';
      await db
        .update(passports)
        .set({
          emailedAt: sent ? await clock.now() : undefined,
          emailFailed: !sent,
        })
        .where(eq(passports.orderId, orderId));
    }
  },
};
