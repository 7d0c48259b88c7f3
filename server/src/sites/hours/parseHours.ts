import { WEEKDAYS } from '@drug-test-ordering/contract';
import type { WeeklyHours } from '@drug-test-ordering/contract';
import { readEntries } from './entries';
import type { Entry } from './entries';
import { DAY, HOUR, NOON, inOrder, without } from './periods';
import type { Period } from './periods';
import { tokenize } from './tokens';
import { UnsureHours } from './UnsureHours';
import { timetableOf } from './wording';

export type HoursReading = {
  hours: WeeklyHours | null;
  /** Why some or all of the hours were left unknown. */
  doubt?: string;
};

/** By day; a day that is absent was not mentioned. */
type Week = Map<number, Period[] | null>;

const LONGEST_TEXT = 1000;

const addHours = (week: Week, days: number[], said: Period[] | null): void => {
  for (const day of days) {
    const earlier = week.get(day);
    // `Daily 8am-5pm, closed Sunday` makes an exception.
    if (earlier === undefined || said?.length === 0) {
      week.set(day, said);
    } else if (earlier?.length && said) {
      week.set(
        day,
        [...earlier, ...said].sort((a, b) => a.open - b.open),
      );
    } else {
      throw new UnsureHours('a day is listed twice with different hours');
    }
  }
};

const surrounds = (
  periods: Period[] | null | undefined,
  gap: Period,
): boolean =>
  (periods ?? []).some(({ open }) => open < gap.open) &&
  (periods ?? []).some(({ close }) => close > gap.close);

const weekOf = (entries: Entry[]): Week => {
  const week: Week = new Map();
  const listed: number[][] = [];
  for (const entry of entries) {
    if (entry.type === 'hours') {
      addHours(week, entry.days, entry.periods);
      listed.push(entry.days);
      continue;
    }
    // A break that names no days is sure only if it fits just one entry.
    const [days, otherDays] = (entry.days ? [entry.days] : listed).filter(
      each => each.some(day => surrounds(week.get(day), entry.gap)),
    );
    if (!days || otherDays) {
      throw new UnsureHours('it is not clear which days have the break');
    }
    for (const day of days) {
      const periods = week.get(day);
      if (periods) {
        week.set(day, without(periods, entry.gap));
      }
    }
  }
  return week;
};

const checkWeek = (week: Week): void => {
  for (const [day, periods] of week) {
    const lastNight = (week.get((day + 6) % 7)?.at(-1)?.close ?? 0) - DAY;
    const first = periods?.[0];
    if (!first) {
      continue;
    }
    if (!inOrder(periods) || first.open < lastNight) {
      throw new UnsureHours('the times overlap');
    }
    const opensAt12 = first.open < HOUR && lastNight < 0;
    if (opensAt12 && first.close > NOON && first.close < DAY) {
      throw new UnsureHours('an opening at 12 am may mean noon');
    }
  }
};

const timeText = (minutes: number): string =>
  minutes === DAY
    ? '24:00'
    : new Date(minutes * 60_000).toISOString().slice(11, 16);

const read = (cell: string): HoursReading => {
  if (cell.length > LONGEST_TEXT) {
    throw new UnsureHours(`they are over ${LONGEST_TEXT} characters long`);
  }
  const tokens = tokenize(timetableOf(cell));
  const week = weekOf(readEntries(tokens));
  checkWeek(week);

  const said = [...week.values()];
  const doubt = tokens.some(token => token.type === 'onRequest')
    ? 'some days are by appointment or on call'
    : undefined;
  if (!said.some(periods => periods?.length)) {
    if (!said.includes(null)) {
      throw new UnsureHours('no opening time is given');
    }
    return { hours: null, doubt };
  }
  const days = WEEKDAYS.map((name, day) => {
    const periods = week.has(day) ? week.get(day) : [];
    const spans = periods?.map(({ open, close }) => ({
      open: timeText(open),
      close: timeText(close),
    }));
    return [name, spans ?? null];
  });
  return { hours: Object.fromEntries(days) as WeeklyHours, doubt };
};

/** Reads free-text opening hours. A day that is not mentioned is closed. */
export const parseHours = (cell: string): HoursReading => {
  try {
    return cell.trim() ? read(cell) : { hours: null };
  } catch (error) {
    if (error instanceof UnsureHours) {
      return { hours: null, doubt: error.message };
    }
    throw error;
  }
};
