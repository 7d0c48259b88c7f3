import { parseCalendarDate } from '@drug-test-ordering/contract';
import { endsWithLabel } from './labels';
import { DIGIT, asDigits, digitCount } from './lookalikes';

export type PrintedDate = {
  /** `YYYY-MM-DD`. */
  value: string;
  /** The text that leads up to the date on its line. */
  before: string;
  line: number;
  /** A short date has a guessed century; a bare one may be some other number. */
  form: 'full' | 'short' | 'bare';
};

const PAIR = `(${DIGIT}{2})`;
const YEAR = `((?:[1Il|]9|[2Z][0Oo])${DIGIT}{2})`;
const MARK = ' ?[-/.,] ?';
// A slash is often lost, or read as a 1 or a 7.
const WORN_MARK = `(?:${MARK}|[17Il| ])?`;

const SPELLINGS: [PrintedDate['form'], RegExp][] = [
  ['full', new RegExp(`${PAIR}${MARK}${PAIR}${MARK}${YEAR}`, 'g')],
  ['full', new RegExp(`${PAIR} ?/ ?${PAIR}${WORN_MARK}${YEAR}(?!\\d)`, 'g')],
  ['full', new RegExp(`${PAIR}${WORN_MARK}${PAIR} ?/ ?${YEAR}(?!\\d)`, 'g')],
  ['short', new RegExp(`${PAIR}([-/])${PAIR}\\2${PAIR}(?![\\d-])`, 'g')],
  [
    'bare',
    new RegExp(`${PAIR}${WORN_MARK}${PAIR}${WORN_MARK}${YEAR}(?![\\d-])`, 'g'),
  ],
];

const FIRST_SHORT_YEAR_OF_1900S = 40;

const toDate = (parts: string[]): string | null => {
  const [month, day, year = ''] = parts
    .filter(part => part.length > 1)
    .map(asDigits);
  const century = Number(year) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19';
  return parseCalendarDate(`${month}/${day}/${year.padStart(4, century)}`);
};

const scan = (text: string, line: number) => {
  const dates: PrintedDate[] = [];
  let rest = text;
  for (const [form, spelling] of SPELLINGS) {
    for (const match of rest.matchAll(spelling)) {
      const [printed, ...parts] = match;
      const before = text.slice(0, match.index);
      const value = digitCount(printed) >= 4 ? toDate(parts) : null;
      const insideNumber =
        form !== 'full' &&
        /[\d-]$/.test(before) &&
        !endsWithLabel(before, 'birthDate');
      if (value && !insideNumber) {
        dates.push({ value, before, line, form });
        if (form !== 'bare') {
          rest =
            rest.slice(0, before.length) +
            ';'.repeat(printed.length) +
            rest.slice(before.length + printed.length);
        }
      }
    }
  }
  return { dates, rest };
};

export const findDates = (lines: string[]): PrintedDate[] =>
  lines.flatMap((text, line) => scan(text, line).dates);

/** The line with each character of a punctuated date turned into `;`. */
export const withoutDates = (text: string): string => scan(text, 0).rest;
