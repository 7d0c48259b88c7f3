import type { Logger } from 'pino';
import type { BillingGateway } from '../billing/BillingGateway';
import type { Database } from '../db/database';
import type { JobQueue } from '../jobs/JobQueue';
import type { Mailer } from '../mail/mailer';
import type { Signer } from './crypto';
import type { Settings } from './settings';
import type { Clock } from './time';

/** Everything with an effect outside the process is passed in through this. */
export type Services = {
  settings: Settings;
  clock: Clock;
  db: Database;
  jobs: JobQueue;
  mailer: Mailer;
  gateway: BillingGateway;
  signer: Signer;
  log: Logger;
};
