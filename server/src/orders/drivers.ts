import { LIMITS } from '@drug-test-ordering/contract';
import type { DriverList } from '@drug-test-ordering/contract';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Purchase } from './checkPurchase';
import { drivers, orders } from './schema';

/** A license identifies a driver; the latest order's details replace the earlier ones. */
export const rememberDriver = async (
  tx: Database,
  ownerUserId: string,
  { driver, subject }: Purchase,
  now: Date,
): Promise<void> => {
  const details = { ...driver, subject, lastOrderedAt: now };
  await tx
    .insert(drivers)
    .values({ ownerUserId, ...details })
    .onConflictDoUpdate({
      target: [
        drivers.ownerUserId,
        drivers.licenseState,
        drivers.licenseNumber,
      ],
      set: details,
    });
};

export const listDrivers = async (
  db: Database,
  userId: string,
): Promise<DriverList> => {
  const {
    id,
    fullName,
    dateOfBirth,
    licenseState,
    licenseNumber,
    email,
    subject,
  } = drivers;
  const [saved, [latest]] = await Promise.all([
    db
      .select({
        id,
        fullName,
        dateOfBirth,
        licenseState,
        licenseNumber,
        email,
        subject,
      })
      .from(drivers)
      .where(eq(drivers.ownerUserId, userId))
      .orderBy(desc(drivers.lastOrderedAt))
      .limit(LIMITS.driversListed),
    db
      .select({ employer: orders.employer })
      .from(orders)
      .where(and(eq(orders.userId, userId), isNotNull(orders.employer)))
      .orderBy(desc(orders.position))
      .limit(1),
  ]);
  return { drivers: saved, lastEmployer: latest?.employer ?? null };
};
