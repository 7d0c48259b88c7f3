import { STATE_CODES, type StateCode } from '@drug-test-ordering/contract';
import { findCityLine, findStreetLine } from './address';
import { isTitle, stateNamedBy, stateOpening } from './heading';
import { digitCount } from './lookalikes';

// Also the name of a person, or part of another state's name.
const AMBIGUOUS: StateCode[] = ['WA', 'VA', 'GA', 'MT', 'IN', 'KS'];

const stateLeading = (text: string): StateCode | null => {
  const opening = stateOpening(text);
  return (
    stateNamedBy(text) ??
    (opening && !AMBIGUOUS.includes(opening) ? opening : null)
  );
};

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
