import {
  SERVICES,
  idField,
  licenseStateField,
  lineField,
  phoneField,
} from '@drug-test-ordering/contract';
import type { Service, Site } from '@drug-test-ordering/contract';
import { LRUCache } from 'lru-cache';
import type { ZodType } from 'zod';
import { parseHours } from '../hours/parseHours';
import type { HoursReading } from '../hours/parseHours';
import { findZip } from '../zipCodes';
import type { Cells, Column } from './columns';
import { locate, readZip } from './locate';
import type { Row } from './readRows';
import { UnusableRow, quoted } from './notes';
import type { Warn } from './notes';

const textField = lineField('This is required.', 200);

const YES = /^(y|yes|t|true|1(\.0)?|x|✓|✔)$/i;
const NO = /^(|n|no|f|false|0(\.0)?|-|n\/a|none)$/i;

const required = (
  cells: Cells,
  column: Column,
  field: ZodType<string> = textField,
): string => {
  const { data, error } = field.safeParse(cells[column]);
  if (error) {
    const isLong = error.issues.some(issue => issue.code === 'too_big');
    throw new UnusableRow(
      `The ${column} is ${isLong ? 'too long' : 'missing'}.`,
    );
  }
  return data;
};

const optional = (cells: Cells, column: Column): string =>
  cells[column] && required(cells, column);

const readServices = (cells: Cells, warn: Warn): Service[] => {
  const doubts = SERVICES.filter(
    service => !YES.test(cells[service]) && !NO.test(cells[service]),
  ).map(
    service => `${quoted(cells[service])} under ${service} is not yes or no`,
  );
  const services = SERVICES.filter(service => YES.test(cells[service]));
  if (services.every(service => service === 'observed')) {
    throw new UnusableRow(
      `${doubts[0] ?? 'The site offers neither drug nor breath alcohol tests'}.`,
    );
  }
  doubts.forEach(doubt => warn(`${doubt}, so it counts as no.`));
  return services;
};

const readPhone = (cell: string, warn: Warn): string | null => {
  // A number column can come back from a spreadsheet as `2145550100.0`.
  const phone = cell && phoneField.safeParse(cell.replace(/\.0$/, '')).data;
  if (phone === undefined) {
    warn(`The phone ${quoted(cell)} is not a full number and is left out.`);
  }
  return phone || null;
};

// A network's sites share few timetables, so they can share the readings too.
const hoursReadings = new LRUCache<string, HoursReading>({
  maxSize: 50_000,
  sizeCalculation: (_reading, cell) => cell.length + 1,
  memoMethod: parseHours,
});

const readHours = (cell: string, warn: Warn): Site['hours'] => {
  const { hours, doubt } = hoursReadings.memo(cell);
  if (doubt) {
    const extent = hours ? 'partly unknown' : 'unknown';
    warn(`The hours ${quoted(cell)} are left ${extent}: ${doubt}.`);
  }
  return hours;
};

/** Throws `UnusableRow` where the row cannot be a site. */
export const readSite = ({ cells, fit }: Row, warn: Warn): Site => {
  if (fit === 'long') {
    throw new UnusableRow(
      'The row has more cells than the header. Put quotation marks around a cell that holds the separator.',
    );
  }
  if (fit === 'short') {
    warn('The row has fewer cells than the header; the rest count as blank.');
  }
  const id = required(cells, 'id', idField);
  const name = required(cells, 'name');
  const street = [required(cells, 'address'), optional(cells, 'address2')];
  const city = optional(cells, 'city');
  const stateCode = licenseStateField.safeParse(
    cells.state.replace(/\.$/, ''),
  ).data;
  const state = stateCode ?? optional(cells, 'state');
  const zip = readZip(cells.zip, stateCode ?? '');
  const town = city ? [city, state] : [findZip(zip)?.town ?? state];
  return {
    id,
    name,
    address: `${[...street, ...town].filter(Boolean).join(', ')} ${zip}`,
    zip,
    ...locate(cells, zip, warn),
    phone: readPhone(cells.phone, warn),
    hours: readHours(cells.drug_hours || cells.hours, warn),
    services: readServices(cells, warn),
    sample: false,
  };
};
