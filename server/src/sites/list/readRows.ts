import { COLUMNS } from './columns';
import type { Cells } from './columns';
import { csvLines, unclosedQuote } from './csvLines';
import { unusableFile } from './notes';
import type { Header } from './readHeader';

const MOST_ROWS = 50_000;
/** A spreadsheet's height, which it can fill with blank rows. */
const LAST_ROW = 1_048_576;

export type Row = {
  row: number;
  cells: Cells;
  /** Whether its cells run past the header's, or stop before a known column. */
  fit: 'long' | 'short' | 'exact';
};

/** Without full-width forms, or the guard of a leading zero: `="02110"`, `'02110`. */
const plain = (value: string): string =>
  value
    .replace(/[\uFF01-\uFF5E]/g, wide => wide.normalize('NFKC'))
    .trim()
    .replace(/^="(.*)"$|^'(?=[-+\d])/, '$1');

/** The rows below the header that are not blank. */
export const readRows = async (
  file: Buffer,
  header: Header,
): Promise<Row[]> => {
  const lastPlace = Math.max(...[...header.places.values()].flat());
  const rows: Row[] = [];
  for await (const { row, values } of csvLines(file, {
    delimiter: header.delimiter,
  })) {
    const filled = values.findLastIndex(value => value.trim()) + 1;
    const counts = row > header.row && filled > 0;
    if ((counts && rows.length === MOST_ROWS) || row > LAST_ROW) {
      throw unusableFile(
        `The file has more than ${MOST_ROWS.toLocaleString('en-US')} rows.`,
      );
    }
    if (!counts) {
      continue;
    }
    // The parser keeps the mark of a quotation that swallowed the next rows.
    if (values.some(value => /^"[^"]*[\r\n]/.test(value))) {
      throw unclosedQuote(row);
    }
    const cells = Object.fromEntries(
      COLUMNS.map(column => [
        column,
        plain(values[header.places.get(column)?.[0] ?? -1] ?? ''),
      ]),
    ) as Cells;
    const shortOrExact = values.length <= lastPlace ? 'short' : 'exact';
    rows.push({
      row,
      cells,
      fit: filled > header.width ? 'long' : shortOrExact,
    });
  }
  return rows;
};
