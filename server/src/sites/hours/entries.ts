// Pairs days with what is said of them, in either order.
import { DAY, readLunch, readPeriods, uses24Hours } from './periods';
import type { Period } from './periods';
import { ALL_DAYS } from './tokens';
import type { Range, Token } from './tokens';
import { UnsureHours } from './UnsureHours';

export type Entry =
  /** No periods is closed, and null is unknown. */
  | { type: 'hours'; days: number[]; periods: Period[] | null }
  | { type: 'lunch'; days: number[] | null; gap: Period };

// The patterns below run over one letter per token.
const LETTERS: Record<Token['type'], string> = {
  days: 'D',
  range: 'R',
  allDay: 'A',
  closed: 'C',
  varies: 'V',
  onRequest: 'V',
  lunch: 'L',
  stop: ';',
};

// Days that follow a break are its own only if no hours follow them.
const OWN_DAYS = '(?:D+(?![D;]*[RACV]))?';
const LUNCH = `(?:L;?R|CD*RL(?!;?R)|CR)${OWN_DAYS}|L;?D+;?R`;
const SAID = 'R(?:;*R(?!D+(?:$|;(?![RACV]))))*|[ACV]';
const ENTRY = new RegExp(
  `;*(?:(${LUNCH})|D+;*(?:${SAID})|(?:R+|[ACV]);?D+|^A$)`,
  'y',
);

const periodsSaid = (
  tokens: Token[],
  ranges: Range[],
  on24Hours: boolean,
): Period[] | null => {
  if (ranges.length > 0) {
    return readPeriods(ranges, on24Hours);
  }
  if (tokens.some(token => token.type === 'allDay')) {
    return [{ open: 0, close: DAY }];
  }
  return tokens.some(token => token.type === 'closed') ? [] : null;
};

export const readEntries = (tokens: Token[]): Entry[] => {
  const letters = tokens
    .map(token => LETTERS[token.type])
    .join('')
    .replace(/;+$/, '');
  const on24Hours = uses24Hours(tokens);
  const entries: Entry[] = [];
  for (let at = 0; at < letters.length; at = ENTRY.lastIndex) {
    ENTRY.lastIndex = at;
    const match = ENTRY.exec(letters);
    if (!match) {
      throw new UnsureHours('days and times do not pair up');
    }
    const own = tokens.slice(at, ENTRY.lastIndex);
    const named = own.flatMap(each => (each.type === 'days' ? each.days : []));
    const days = named.length > 0 ? [...new Set(named)] : null;
    const ranges = own.flatMap(each =>
      each.type === 'range' ? each.range : [],
    );
    entries.push(
      match[1] && ranges[0]
        ? { type: 'lunch', days, gap: readLunch(ranges[0]) }
        : {
            type: 'hours',
            days: days ?? ALL_DAYS,
            periods: periodsSaid(own, ranges, on24Hours),
          },
    );
  }
  return entries;
};
