import { isUtf8 } from 'node:buffer';
import { REQUIRED_COLUMNS, placesIn } from './columns';
import type { Column } from './columns';
import { csvLines } from './csvLines';
import { unusableFile } from './notes';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_BYTES = 32 * 1024;
const HEADER_WITHIN_ROWS = 50;
/** A row that names this many columns is the header, and not a title. */
const HEADER_COLUMNS = 3;

export type Header = {
  row: number;
  delimiter: string;
  width: number;
  places: Map<Column, number[]>;
};

const headerWith = async (
  file: Buffer,
  delimiter: string,
): Promise<Header | undefined> => {
  const lines = csvLines(file.subarray(0, HEADER_WITHIN_BYTES), {
    delimiter,
    to: HEADER_WITHIN_ROWS,
    // The wrong delimiter, or the cut, can leave a quotation mark open.
    skip_records_with_error: true,
  });
  for await (const { row, values } of lines) {
    const places = placesIn(values);
    if (places.size >= HEADER_COLUMNS) {
      return { row, delimiter, width: values.length, places };
    }
  }
  return undefined;
};

export const readHeader = async (file: Buffer): Promise<Header> => {
  // UTF-16 without a BOM passes for UTF-8, but starts with a zero byte or two.
  if (!isUtf8(file) || file.subarray(0, 2).includes(0)) {
    throw unusableFile('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  if (file.length < HEADER_WITHIN_BYTES && !file.toString().trim()) {
    throw unusableFile('The file is empty.');
  }
  const found = await Promise.all(
    DELIMITERS.map(delimiter => headerWith(file, delimiter)),
  );
  const header = found.find(Boolean);
  if (!header) {
    throw unusableFile(
      `No header row was found. It must name the columns ${REQUIRED_COLUMNS.join(', ')}.`,
    );
  }
  const missing = REQUIRED_COLUMNS.filter(name => !header.places.has(name));
  if (missing.length > 0) {
    throw unusableFile(
      `The header in row ${header.row} has no column for ${missing.join(', ')}.`,
    );
  }
  for (const [column, places] of header.places) {
    if (places.length > 1) {
      throw unusableFile(`The header has more than one ${column} column.`);
    }
  }
  return header;
};
