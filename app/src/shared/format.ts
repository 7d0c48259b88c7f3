const dollars = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

export const formatPrice = (cents: number): string =>
  dollars.format(cents / 100);

// Made per call: a formatter keeps the zone it was made in, and drivers cross zones.
const inLocalTime =
  (options: Intl.DateTimeFormatOptions) =>
  (instant: string): string =>
    new Intl.DateTimeFormat('en-US', options).format(new Date(instant));

const DAY = { month: 'short', day: 'numeric', year: 'numeric' } as const;

export const formatDay = inLocalTime(DAY);

export const formatMoment = inLocalTime({
  ...DAY,
  hour: 'numeric',
  minute: '2-digit',
});
