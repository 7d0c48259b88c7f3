import { WEEKDAYS } from './sites';
import type { Site, Span, Weekday, WeeklyHours } from './sites';

type OpenState = 'open' | 'closed' | 'unknown';

const formatters = new Map<string, Intl.DateTimeFormat>();

/** The weekday (Monday is 0) and `HH:MM` on a wall clock in the zone. */
const wallClock = (
  timeZone: string,
  now: Date,
): { day: number; time: string } => {
  // Numeric parts only: Hermes does not return the others reliably.
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  const parts = formatter.formatToParts(now);
  const part = (type: string): number =>
    Number(parts.find(each => each.type === type)?.value);
  const wall = new Date(
    Date.UTC(
      part('year'),
      part('month') - 1,
      part('day'),
      part('hour') % 24,
      part('minute'),
    ),
  );
  return {
    day: (wall.getUTCDay() + 6) % 7,
    time: wall.toISOString().slice(11, 16),
  };
};

const weekday = (index: number): Weekday =>
  WEEKDAYS[(index + 7) % 7] as Weekday;
const runsOvernight = ({ open, close }: Span): boolean => close < open;

export const weekdayIn = (timezone: string, now: Date): Weekday =>
  weekday(wallClock(timezone, now).day);

export const openState = (
  { hours, timezone }: Pick<Site, 'hours' | 'timezone'>,
  now: Date,
): OpenState => {
  if (!hours) {
    return 'unknown';
  }
  const { day, time } = wallClock(timezone, now);
  const today = hours[weekday(day)];
  const isOpen =
    hours[weekday(day - 1)]?.some(
      span => runsOvernight(span) && time < span.close,
    ) ||
    today?.some(
      span => time >= span.open && (runsOvernight(span) || time < span.close),
    );
  if (isOpen) {
    return 'open';
  }
  return today ? 'closed' : 'unknown';
};

const formatTime = (time: string): string => {
  const hour = Number(time.slice(0, 2)) % 24;
  const minutes = time.endsWith(':00') ? '' : time.slice(2);
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'am' : 'pm'}`;
};

/** For example `7:30 am–12 pm, 1 pm–5 pm`. */
export const formatDayHours = (spans: Span[] | null): string => {
  if (!spans) {
    return 'Hours not listed';
  }
  const texts = spans.map(({ open, close }) =>
    open === '00:00' && close === '24:00'
      ? 'Open 24 hours'
      : `${formatTime(open)}–${formatTime(close)}`,
  );
  return texts.join(', ') || 'Closed';
};

/** One row per run of days with the same hours, such as `Mon–Fri`. */
export const formatWeeklyHours = (
  hours: WeeklyHours,
): { days: string; hours: string }[] => {
  const rows: { days: string; hours: string }[] = [];
  for (const day of WEEKDAYS) {
    const name = day.charAt(0).toUpperCase() + day.slice(1);
    const text = formatDayHours(hours[day]);
    const previous = rows[rows.length - 1];
    if (previous?.hours === text) {
      previous.days = `${previous.days.slice(0, 3)}–${name}`;
    } else {
      rows.push({ days: name, hours: text });
    }
  }
  return rows;
};
