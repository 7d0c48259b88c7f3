import { LIMITS } from '@drug-test-ordering/contract';
import { findCityLine, findStreetLine } from './address';
import { isGivenName } from './givenNames';
import { isTitle, stateNamedBy } from './heading';
import {
  fromOneRow,
  fromTwoRows,
  fromUnlabelledRows,
  isParticle,
  type NameHints,
  type NameParts,
} from './nameLayouts';
import { findNameRows, type NameRow } from './nameRows';
import {
  losesSpaces,
  separateGivenNames,
  signedFirstName,
} from './nameSpacing';

// Other columns and captions can come between the lines of a name and address.
const REACH = 3;

const OFFICIAL = /GOVERNOR|SECRETARY|COMMISSIONER|DIRECTOR|REGISTRAR/i;

const candidateRows = (
  lines: string[],
  street: number | undefined,
  { state }: NameHints,
): NameRow[] => {
  const city = findCityLine(lines)?.line ?? street;
  const heading = lines.findIndex(
    text => state && stateNamedBy(text) === state,
  );
  const title = lines.slice(0, street).findIndex(isTitle);
  return findNameRows(lines)
    .filter(({ line, role }) => {
      const inAddress = line >= (street ?? Infinity) && line <= (city ?? -1);
      const inHeader =
        line === heading || line <= title || OFFICIAL.test(lines[line] ?? '');
      return !inAddress && (role !== undefined || !inHeader);
    })
    .map(row => ({
      ...row,
      // The state's code is a common watermark.
      words: row.words.filter(
        word =>
          word !== state ||
          isGivenName(word) ||
          (row.role && row.words.length === 1),
      ),
    }))
    .filter(row => row.words.some(word => word.length > 1));
};

const near = (row: NameRow, rows: NameRow[]): NameRow[] =>
  rows.filter(
    other =>
      other !== row &&
      other.capitals === row.capitals &&
      Math.abs(other.line - row.line) <= REACH,
  );

/** A labelled row together with the line that its name wraps onto. */
const unwrapped = (row: NameRow, rows: NameRow[]): NameRow => {
  const next = near(row, rows).find(
    other => !other.role && other.line === row.line + 1,
  );
  const wraps =
    row.role === 'given'
      ? next?.words.every(isGivenName)
      : isParticle(row.words.at(-1));
  return next && wraps
    ? {
        ...row,
        words: [...row.words, ...next.words],
        suffix: row.suffix ?? next.suffix,
      }
    : row;
};

const fromBothLabels = (rows: NameRow[]): NameParts | undefined =>
  rows
    .filter(row => row.role === 'family')
    .sort((a, b) => Number(b.capitals) - Number(a.capitals))
    .flatMap(family =>
      near(family, rows)
        .filter(row => row.role === 'given')
        .map(given =>
          fromTwoRows(unwrapped(family, rows), unwrapped(given, rows)),
        ),
    )[0];

const fromOneLabel = (
  row: NameRow,
  rows: NameRow[],
  hints: NameHints,
): NameParts | undefined => {
  const others = near(row, rows).filter(other => !other.role);
  const below = others.find(other => other.line > row.line);
  const above = others.filter(other => other.line < row.line).at(-1);
  const usual = row.role === 'family' ? below : above;
  // Georgia alone may print field 2 above field 1.
  const partner = hints.state === 'GA' ? (below ?? above) : usual;
  if (row.role === 'family') {
    return partner ? fromTwoRows(row, partner) : fromOneRow(row, hints);
  }
  return partner && fromTwoRows(partner, row);
};

const fromPlace = (
  above: NameRow[],
  street: number,
  hints: NameHints,
): NameParts | undefined => {
  const capitals = above.some(row => row.capitals);
  const [lower, upper] = above
    .filter(row => row.capitals === capitals)
    .reverse();
  // Small letters are a name only right above the street: elsewhere, a signature.
  if (!lower || (!capitals && street - lower.line > 1)) {
    return undefined;
  }
  return upper && lower.line - upper.line <= REACH
    ? fromUnlabelledRows(upper, lower, hints)
    : fromOneRow(lower, hints);
};

const findParts = (
  lines: string[],
  hints: NameHints,
): NameParts | undefined => {
  const street = findStreetLine(lines);
  const rows = candidateRows(lines, street, hints);
  const labelledPair = fromBothLabels(rows);
  if (labelledPair) {
    return labelledPair;
  }
  // A lone 1 or 2 proves little, so it counts only where a name belongs.
  const placed = rows.filter(
    ({ line }) =>
      street === undefined || (line < street && street - line <= 2 * REACH),
  );
  const labelled = placed.filter(row => row.role && row.capitals).at(-1);
  if (labelled) {
    return fromOneLabel(labelled, placed, hints);
  }
  return street === undefined ? undefined : fromPlace(placed, street, hints);
};

const spell = (
  { given, family, suffix }: NameParts,
  lines: string[],
  { spacesLost }: NameHints,
): string | null => {
  const clues = {
    spacesLost: spacesLost && given.length === 1,
    signedAs: signedFirstName(lines, family),
  };
  const givenNames = given.map(word => separateGivenNames(word, clues));
  // A lone letter beside a family name is a stray mark, except in `O BRIEN`.
  const familyNames = family.filter(
    (word, at) =>
      word.length > 1 || (/[ODY]/.test(word) && at < family.length - 1),
  );
  const name = [...givenNames.flat(), ...familyNames, suffix ?? '']
    .join(' ')
    .trim();
  return givenNames.includes(undefined) ||
    /-(?: |$)/.test(name) ||
    name.length > LIMITS.nameLength
    ? null
    : name;
};

/** Given names, family name, then any suffix, in capitals. */
export const readName = (
  lines: string[],
  card: Omit<NameHints, 'spacesLost'>,
): string | null => {
  const hints = { ...card, spacesLost: losesSpaces(lines) };
  const parts = findParts(lines, hints);
  return parts ? spell(parts, lines, hints) : null;
};
