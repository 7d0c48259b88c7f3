/** Skips the row. The message says why. */
export class UnusableRow extends Error {}

/** Reports something about a row that is imported all the same. */
export type Warn = (reason: string) => void;

const LONGEST_QUOTE = 60;

export const quoted = (cell: string): string =>
  JSON.stringify(
    cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell,
  );
