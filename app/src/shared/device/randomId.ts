const randomPart = (): string =>
  Math.random().toString(36).slice(2, 10).padEnd(8, '0');

/** Unique, not secret: Hermes has no `crypto`, and an idempotency key needs none. */
export const randomId = (): string =>
  [Date.now().toString(36), randomPart(), randomPart(), randomPart()].join('-');
