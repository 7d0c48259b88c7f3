export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Read it before a transaction: the sandbox's clock queries the database. */
export type Clock = { now(): Promise<Date> };

export const systemClock: Clock = { now: async () => new Date() };

export const shifted = (instant: Date, milliseconds: number): Date =>
  new Date(instant.getTime() + milliseconds);

const formatters = new Map<string, Intl.DateTimeFormat>();

/** For example `Wed, Jan 13, 2027, 4:30 PM CST`. */
export const formatInstant = (instant: Date, timeZone: string): string => {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    });
  formatters.set(timeZone, formatter);
  return formatter.format(instant).replaceAll('\u202F', ' ');
};
