import { LIMITS } from '@drug-test-ordering/contract';
import { findCityLine, findStreetLine } from './address';
import { isGivenName } from './givenNames';
import { isTitle } from './isLicense';
import {
  fromOneRow,
  fromTwoRows,
  fromUnlabelledRows,
  type NameHints,
  type NameParts,
} from './nameLayouts';
import { findNameRows, type NameRow } from './nameRows';
import { losesSpaces, separateGivenNames } from './nameSpacing';
import { stateNamedBy } from './state';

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
  const title = lines.findIndex(isTitle);
  return findNameRows(lines).filter(({ line, role }) => {
    const inAddress = line >= (street ?? Infinity) && line <= (city ?? -1);
    const inHeader =
      line === heading || line <= title || OFFICIAL.test(lines[line] ?? '');
    return !inAddress && (role !== undefined || !inHeader);
  });
};

const fromLabels = (
  rows: NameRow[],
  hints: NameHints,
): NameParts | undefined => {
  const near = (row: NameRow): NameRow[] =>
    rows.filter(
      other => other !== row && Math.abs(other.line - row.line) <= REACH,
    );
  const labelled = rows
    .filter(row => row.role)
    .sort((a, b) => Number(b.capitals) - Number(a.capitals));
  for (const family of labelled.filter(row => row.role === 'family')) {
    const given = near(family).find(
      row => row.role === 'given' && row.capitals === family.capitals,
    );
    if (given) {
      return fromTwoRows(family, given);
    }
  }
  const [row] = labelled;
  if (!row) {
    return undefined;
  }
  // One label was lost. Georgia alone prints field 2 above field 1.
  const partnerBelow = (row.role === 'family') !== (hints.state === 'GA');
  const others = near(row).filter(
    other => !other.role && other.capitals === row.capitals,
  );
  const partner = partnerBelow
    ? others.find(other => other.line > row.line)
    : others.filter(other => other.line < row.line).at(-1);
  if (row.role === 'family') {
    return partner ? fromTwoRows(row, partner) : fromOneRow(row, hints);
  }
  return partner && fromTwoRows(partner, row);
};

const fromPlace = (
  rows: NameRow[],
  street: number,
  hints: NameHints,
): NameParts | undefined => {
  const above = rows.filter(row => row.line < street);
  const closeToStreet = (row: NameRow): boolean => street - row.line <= REACH;
  const capitals = above.some(row => row.capitals && closeToStreet(row));
  const [lower, upper] = above
    .filter(row => row.capitals === capitals)
    .reverse();
  if (!lower || !closeToStreet(lower)) {
    return undefined;
  }
  const whole = fromOneRow(lower, hints);
  if (!upper || lower.line - upper.line > REACH) {
    return whole;
  }
  // Either the upper row is the other half of the name, or it is a stray.
  const standsAlone =
    whole &&
    whole.given.length > 1 &&
    isGivenName(whole.given[0]) &&
    !isGivenName(whole.family[0]);
  return standsAlone ? whole : fromUnlabelledRows(upper, lower, hints);
};

const spell = (
  { given, family, suffix }: NameParts,
  spacesLost: boolean,
): string | null => {
  const givenNames = given.map(word => separateGivenNames(word, spacesLost));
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
export const readName = (lines: string[], hints: NameHints): string | null => {
  const street = findStreetLine(lines);
  const rows = candidateRows(lines, street, hints);
  const parts =
    fromLabels(rows, hints) ??
    (street === undefined ? undefined : fromPlace(rows, street, hints));
  return parts ? spell(parts, losesSpaces(lines)) : null;
};
