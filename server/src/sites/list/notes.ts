import { ApiError } from '../../core/ApiError';

/** Refuses the whole file. */
export const unusableFile = (cause: string): ApiError =>
  new ApiError('invalid_input', `${cause} Nothing was changed.`);

/** Skips the row. The message says why. */
export class UnusableRow extends Error {}

/** Reports something about a row that is imported all the same. */
export type Warn = (reason: string) => void;

const LONGEST_QUOTE = 60;

export const quoted = (cell: string): string =>
  JSON.stringify(
    cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell,
  );
