import type { Services } from '../core/Services';
import { runMailJob } from '../mail/runMailJob';
import { issuePassport, passportMail } from '../orders/passports';
import {
  orderCancelledMail,
  resultCorrectedMail,
  resultReadyMail,
} from '../orders/orderNotices';
import { refundPayment } from '../billing/refundPayment';
import { settlePayment } from '../orders/settlePayment';
import { resultReplacedMail, shareMail } from '../sharing/shareMail';
import type { Job, JobName } from './JobQueue';

const HANDLERS: Record<
  JobName,
  (services: Services, job: Job) => Promise<void>
> = {
  settlePayment: (services, { id }) => settlePayment(services, id),
  refundPayment: (services, { id }) => refundPayment(services, id),
  removeCustomer: ({ gateway }, { id }) => gateway.removeCustomer(id),
  issuePassport: (services, { id }) => issuePassport(services, id),
  mailPassport: runMailJob(passportMail),
  mailShare: runMailJob(shareMail),
  mailResultReady: runMailJob(resultReadyMail),
  mailResultCorrected: runMailJob(resultCorrectedMail),
  mailResultReplaced: runMailJob(resultReplacedMail),
  mailOrderCancelled: runMailJob(orderCancelledMail),
};

export const runJob = (services: Services, job: Job): Promise<void> =>
  HANDLERS[job.name](services, job);
