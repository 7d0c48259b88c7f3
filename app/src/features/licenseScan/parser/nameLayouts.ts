import type { StateCode } from '@drug-test-ordering/contract';
import { isGivenName } from './givenNames';
import type { NameRow } from './nameRows';
import { mayHideGivenName } from './nameSpacing';
import { tally } from './ranking';

export type NameHints = {
  state: StateCode | null;
  familyInitial: string | undefined;
  spacesLost: boolean;
};

export type NameParts = { given: string[]; family: string[]; suffix?: string };

// How states print an unlabelled name, on current or previous designs. Most put
// the family name above the given names; these do the reverse, or have done both.
const FAMILY_ABOVE_GIVEN: Partial<Record<StateCode, number>> = {
  AL: -2,
  GA: -2,
  FL: -0.5,
};
const GIVEN_THEN_FAMILY_ON_ONE_LINE =
  /AK|AL|AZ|CO|DC|FL|IL|IN|ME|MI|MN|MT|NC|ND|NE|NH|OH|PA|RI|UT|VT|WI|WY/;
const FAMILY_COMMA_GIVEN = /HI|KY|OR|SC/;
const COMMA_BETWEEN_GIVEN_NAMES = /NY|VA|WV/;

export const isParticle = (word = ''): boolean =>
  /^(?:DE|DEL|DELA|LA|LAS|LOS|VAN|VON|DER|DEN|ST|MC|DI|DA|DU)$/.test(word);

const withoutCommas = (words: string[]): string[] =>
  words.filter(word => word !== ',');

const isInitial = (word: string | undefined): boolean => word?.length === 1;

export const fromTwoRows = (family: NameRow, given: NameRow): NameParts => ({
  given: withoutCommas(given.words),
  family: withoutCommas(family.words),
  suffix: given.suffix ?? family.suffix,
});

/** Above zero for a row that reads like given names, below for a family name. */
const givenness = ({ words }: NameRow, { familyInitial }: NameHints): number =>
  tally(
    [isGivenName(words[0]), 2],
    [words.length > 1 && isGivenName(words.at(-1)), 1],
    [words.at(-1) === ',', -4],
    [words.at(-1) !== ',' && words.length > 1 && isInitial(words.at(-1)), 3],
    [isParticle(words[0]), -2],
    [familyInitial !== undefined && words[0]?.[0] === familyInitial, -3],
  );

/** A whole name on one row; undefined if the row may be only half of one. */
export const fromOneRow = (
  { words: printed, suffix, role }: NameRow,
  { state, familyInitial, spacesLost }: NameHints,
): NameParts | undefined => {
  const words =
    printed.at(-1) === ',' && suffix ? printed.slice(0, -1) : printed;
  const comma = words.indexOf(',');
  if (comma > 0) {
    const family = words.slice(0, comma);
    const given = withoutCommas(words.slice(comma));
    const onlyGiven =
      given.every(isInitial) ||
      (COMMA_BETWEEN_GIVEN_NAMES.test(state ?? '') &&
        (given.length < 2 || isGivenName(family[0])));
    return onlyGiven ? undefined : { given, family, suffix };
  }
  const [first = '', ...rest] = words;
  const last = rest.at(-1);
  if (
    !last ||
    isInitial(last) ||
    isParticle(first) ||
    (spacesLost && mayHideGivenName(last))
  ) {
    return undefined;
  }
  // Field 1 is the family name alone, except in Nebraska.
  const wholeness = tally(
    [
      GIVEN_THEN_FAMILY_ON_ONE_LINE.test(state ?? ''),
      role && state !== 'NE' ? 2 : 3,
    ],
    [rest.length > 1, 1],
    [isInitial(rest[0]), 2],
    [isGivenName(first), 1],
    [isGivenName(last), -2],
    [
      familyInitial !== undefined &&
        rest.some(word => word[0] === familyInitial),
      2,
    ],
  );
  return wholeness >= 3
    ? { given: words.slice(0, -1), family: [last], suffix }
    : undefined;
};

/** Whether a row is so plainly a whole name that the row above is a stray. */
const standsAlone = (
  { given, family }: NameParts,
  row: NameRow,
  { state }: NameHints,
): boolean =>
  row.words.slice(0, -1).includes(',')
    ? FAMILY_COMMA_GIVEN.test(state ?? '') ||
      given.length > 1 ||
      !isGivenName(family[0])
    : given.length > 1 && isGivenName(given[0]) && !isGivenName(family[0]);

export const fromUnlabelledRows = (
  upper: NameRow,
  lower: NameRow,
  hints: NameHints,
): NameParts | undefined => {
  const whole = fromOneRow(lower, hints);
  if (whole && standsAlone(whole, lower, hints)) {
    return whole;
  }
  const usualOrder = hints.state ? (FAMILY_ABOVE_GIVEN[hints.state] ?? 3) : 1.5;
  const familyAbove =
    givenness(lower, hints) - givenness(upper, hints) + usualOrder;
  const cutShort =
    familyAbove > 0 && lower.words.at(-1) === ',' && !lower.suffix;
  if (Math.abs(familyAbove) < 1 || cutShort) {
    return undefined;
  }
  return familyAbove > 0
    ? fromTwoRows(upper, lower)
    : fromTwoRows(lower, upper);
};
