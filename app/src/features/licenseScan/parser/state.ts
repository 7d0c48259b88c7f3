import {
  STATE_CODES,
  US_STATES,
  type StateCode,
} from '@drug-test-ordering/contract';
import { distance } from 'fastest-levenshtein';
import { findCityLine, findStreetLine } from './address';
import { isTitle } from './isLicense';
import { digitCount, lettersOf } from './lookalikes';
import { clearWinner } from './ranking';

const HEADINGS: [StateCode, string][] = [
  ...STATE_CODES.map((code): [StateCode, string] => [
    code,
    lettersOf(US_STATES[code]),
  ]),
  ['DC', 'WASHINGTONDC'],
];

// Also the name of a person, or part of another state's name.
const AMBIGUOUS: StateCode[] = ['WA', 'VA', 'GA', 'MT', 'IN', 'KS'];

const HEADER_FILLER =
  /USA|STATEOF|STATE|COMMONWEALTHOF|COMMERCIAL|ENHANCED|(?:DRIVER|OPERATOR)S?|LICENSE/g;

/** The state whose name, perhaps misread, is all that the text says. */
export const stateNamedBy = (text: string): StateCode | null => {
  const letters = lettersOf(text).replace(HEADER_FILLER, '');
  const matches = HEADINGS.map(([value, name]) => ({
    value,
    score: -distance(letters, name),
    allowed: Math.floor((name.length - 2) / 4),
  })).filter(({ score, allowed }) => -score <= allowed);
  return clearWinner(matches, { atLeast: -Infinity, lead: 1 });
};

const stateLeading = (text: string): StateCode | null =>
  stateNamedBy(text) ??
  HEADINGS.find(
    ([code, name]) =>
      !AMBIGUOUS.includes(code) &&
      [1, 2].some(words => lettersOf(text.split(' ', words).join('')) === name),
  )?.[0] ??
  null;

const stateMarkedIn = (text: string): StateCode | undefined => {
  const [, after, before] =
    /\bUSA,? ([A-Z]{2})$|^([A-Z]{2}),? USA\b/.exec(text) ?? [];
  return STATE_CODES.find(code => code === (after ?? before));
};

/** The lines above the first field. */
const headerOf = (lines: string[]): string[] => {
  const firstField = lines.findIndex(
    text => digitCount(text) >= 4 || /^[12]\b|^[12][A-Z]{3}|^[LF]N /.test(text),
  );
  const street = findStreetLine(lines) ?? Infinity;
  const belowTitle = lines.findIndex(isTitle) + 1;
  // An unlabelled name takes up the two lines above the street.
  const end = Math.min(
    firstField < 0 ? Infinity : firstField,
    Math.max(street - 2, belowTitle),
  );
  return lines.slice(0, end);
};

const stateInHeader = (header: string[]): StateCode | undefined =>
  header
    .flatMap((text, line) => [
      stateNamedBy(text + (header[line + 1] ?? '')),
      stateLeading(text),
    ])
    .find(state => state !== null) ?? header.map(stateMarkedIn).find(Boolean);

/** The issuing state. The header outranks the address, which can be elsewhere. */
export const readState = (lines: string[]): StateCode | null => {
  const heading = stateInHeader(headerOf(lines));
  const city = findCityLine(lines);
  if (heading && !(city?.confirmed && AMBIGUOUS.includes(heading))) {
    return heading;
  }
  const backedUp =
    city?.confirmed || lines.some(text => stateNamedBy(text) === city?.state);
  return city && backedUp ? city.state : null;
};
