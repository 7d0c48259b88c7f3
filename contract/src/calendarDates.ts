// Calendar dates stay `YYYY-MM-DD` strings throughout, so no time zone can shift them.

const SPELLINGS = [
  /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/,
  /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4})$/,
  /^(\d{2})(\d{2})(\d{4})$/,
];

/** Reads `1985-03-07`, `3/7/1985` or `03071985`; null unless it is a real day. */
export const parseCalendarDate = (typed: string): string | null => {
  const parts = SPELLINGS.map(spelling => spelling.exec(typed.trim())).find(
    Boolean,
  );
  if (!parts) {
    return null;
  }
  const [, first = '', second = '', third = ''] = parts;
  const [year, month, day] =
    first.length === 4 ? [first, second, third] : [third, first, second];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const midnight = new Date(
    Date.UTC(Number(year), Number(month) - 1, Number(day)),
  );
  return utcDate(midnight) === date ? date : null;
};

export const utcDate = (instant: Date): string =>
  instant.toISOString().slice(0, 10);

/** `1985-03-07` becomes `03/07/1985`. */
export const formatCalendarDate = (date: string): string =>
  `${date.slice(5, 7)}/${date.slice(8, 10)}/${date.slice(0, 4)}`;

export const ageOn = (dateOfBirth: string, today: string): number =>
  Number(today.slice(0, 4)) -
  Number(dateOfBirth.slice(0, 4)) -
  (today.slice(5) < dateOfBirth.slice(5) ? 1 : 0);
