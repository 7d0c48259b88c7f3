import {
  AGENCY_BY_MODE,
  formatCalendarDate,
} from '@drug-test-ordering/contract';
import type { Order, Reason, TestKind } from '@drug-test-ordering/contract';
import { columns, stack, text } from './boxes';
import type { Box } from './boxes';
import { STYLES, fact } from './sheet';

const KIND_NAMES: Record<TestKind, string> = {
  drug: 'Drug test',
  breath_alcohol: 'Breath alcohol test',
};

const REASON_NAMES: Record<Reason, string> = {
  pre_employment: 'Pre-employment',
  random: 'Random',
  reasonable_suspicion: 'Reasonable suspicion',
  post_accident: 'Post-accident',
  return_to_duty: 'Return-to-duty',
  follow_up: 'Follow-up',
  periodic: 'Periodic',
};

export const driverFacts = ({ driver }: Order): Box =>
  stack(
    9,
    stack(
      1,
      text('Driver', STYLES.label),
      text(driver.fullName, { ...STYLES.headline, size: 18 }),
    ),
    columns(
      fact('Date of birth', formatCalendarDate(driver.dateOfBirth)),
      fact('License', `${driver.licenseState} ${driver.licenseNumber}`),
    ),
  );

export const testFacts = ({ kind, reason, mode, observed }: Order): Box =>
  stack(
    9,
    columns(
      fact('Test', KIND_NAMES[kind]),
      fact('Reason', REASON_NAMES[reason]),
    ),
    columns(
      fact('Agency', `${AGENCY_BY_MODE[mode]} (${mode})`),
      fact('Direct observation', observed ? 'Required' : 'Not required'),
    ),
  );

/** The date on the calendar at the order's site. */
export const dateAtSite = (instant: Date, { site }: Order): string =>
  instant.toLocaleDateString('en-US', {
    timeZone: site.timezone,
    dateStyle: 'medium',
  });
