// Reads a site list's rows, however a spreadsheet saved them.
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import type { Info } from 'csv-parse';
import { ApiError } from '../../core/ApiError';
import { COLUMNS, REQUIRED_COLUMNS, placesIn } from './columns';
import type { Cells, Column } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_BYTES = 32 * 1024;
const HEADER_WITHIN_ROWS = 50;
/** A row that names this many columns is the header, and not a title. */
const HEADER_COLUMNS = 3;
const CHUNK_BYTES = 8 * 1024;
const LONGEST_ROW_BYTES = 1024 * 1024;
const MOST_ROWS = 50_000;
/** A spreadsheet's height, which it can fill with blank rows. */
const LAST_ROW = 1_048_576;

export const unusable = (cause: string): ApiError =>
  new ApiError('invalid_input', `${cause} Nothing was changed.`);

const unclosedQuote = (row: number): ApiError =>
  unusable(`Row ${row} opens a quotation mark and does not close it.`);

async function* inChunks(file: Buffer): AsyncGenerator<Buffer> {
  for (let from = 0; from < file.length; from += CHUNK_BYTES) {
    // Lets the server answer other requests.
    await nextTurn();
    yield file.subarray(from, from + CHUNK_BYTES);
  }
}

type Line = { row: number; values: string[] };

/** Numbered as in a spreadsheet: blank rows count, a cell's line breaks do not. */
async function* linesOf(file: Buffer, delimiter: string): AsyncGenerator<Line> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    max_record_size: LONGEST_ROW_BYTES,
  });
  const rowAt = (info: Info): number => info.records + info.empty_lines;
  const records: AsyncIterable<{ record: string[]; info: Info }> =
    Readable.from(inChunks(file)).pipe(parser);
  try {
    for await (const { record, info } of records) {
      yield { row: rowAt(info), values: record };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const row = rowAt(parser.info) + 1;
    throw error.code === 'CSV_MAX_RECORD_SIZE'
      ? unusable(`Row ${row} is over 1 MB, or leaves a quotation mark open.`)
      : unclosedQuote(row);
  }
}

export type Header = {
  row: number;
  delimiter: string;
  width: number;
  places: Map<Column, number[]>;
};

const headerWith = async (
  file: Buffer,
  delimiter: string,
): Promise<Header[]> => {
  const start = file.subarray(0, HEADER_WITHIN_BYTES);
  try {
    for await (const { row, values } of linesOf(start, delimiter)) {
      const places = placesIn(values);
      if (places.size >= HEADER_COLUMNS) {
        return [{ row, delimiter, width: values.length, places }];
      }
      if (row >= HEADER_WITHIN_ROWS) {
        break;
      }
    }
  } catch (error) {
    // The wrong delimiter, or the cut, can leave a quotation mark open.
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
  return [];
};

export const readHeader = async (file: Buffer): Promise<Header> => {
  if (!isUtf8(file) || file.includes(0)) {
    throw unusable('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  if (file.length < HEADER_WITHIN_BYTES && !file.toString().trim()) {
    throw unusable('The file is empty.');
  }
  const found = await Promise.all(
    DELIMITERS.map(delimiter => headerWith(file, delimiter)),
  );
  const [header] = found.flat();
  if (!header) {
    throw unusable(
      `No header row was found. It must name the columns ${REQUIRED_COLUMNS.join(', ')}.`,
    );
  }
  const missing = REQUIRED_COLUMNS.filter(name => !header.places.has(name));
  if (missing.length > 0) {
    throw unusable(
      `The header in row ${header.row} has no column for ${missing.join(', ')}.`,
    );
  }
  for (const [column, places] of header.places) {
    if (places.length > 1) {
      throw unusable(`The header has more than one ${column} column.`);
    }
  }
  return header;
};

export type Row = {
  row: number;
  cells: Cells;
  /** Whether its cells run past the header's, or stop before a known column. */
  fit: 'long' | 'short' | 'exact';
};

/** Spreadsheets guard leading zeros as `="02110"` or `'02110`. */
const unguarded = (value: string): string =>
  value.trim().replace(/^="(.*)"$|^'(?=[-+\d])/, '$1');

/** The rows below the header that are not blank. */
export async function* readRows(
  file: Buffer,
  header: Header,
): AsyncGenerator<Row> {
  const lastPlace = Math.max(...[...header.places.values()].flat());
  let count = 0;
  for await (const { row, values } of linesOf(file, header.delimiter)) {
    const filled = values.findLastIndex(value => value.trim()) + 1;
    const counts = row > header.row && filled > 0;
    if ((counts && ++count > MOST_ROWS) || row > LAST_ROW) {
      throw unusable(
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
        unguarded(values[header.places.get(column)?.[0] ?? -1] ?? ''),
      ]),
    ) as Cells;
    const shortOrExact = values.length <= lastPlace ? 'short' : 'exact';
    yield { row, cells, fit: filled > header.width ? 'long' : shortOrExact };
  }
}
