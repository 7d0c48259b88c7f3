import { distance } from 'fastest-levenshtein';
import { findDates } from './dates';
import { lettersOf } from './lookalikes';

const TITLES = ['DRIVERLICENSE', 'DRIVERSLICENSE', 'OPERATORLICENSE'];
const TITLE_WORDS =
  /(?:DRIVER|OPERATOR|CHAUFFEUR)S?LIC|(?:LEARNERS?|INSTRUCTION)PERMIT|LICENCIADECONDUCIR|^(?:USA)?CDL$/;

export const isTitle = (line: string): boolean => {
  const letters = lettersOf(line);
  return (
    TITLE_WORDS.test(letters) ||
    TITLES.some(
      title =>
        distance(letters.slice(-title.length), title) <= 3 ||
        distance(letters.slice(0, title.length), title) <= 3,
    )
  );
};

// Papers that quote a license or copy its look.
const MIMICS =
  /MEDICAL ?EXAMINER|INSURANCE|APPLICATION|CITATION|CUSTODY|NOT ?(?:A|VALID ?AS ?A) ?DRIVER|\bVIN\b|(?:SUB)?TOTAL ?\$|CANADA|BRITISH ?COLUMBIA|PERMIS ?DE|DRIVING ?LICENCE|DRIVER'?S ?LICENCE/;

// Telling only when the title is missing: licenses mention some of these.
const OTHER_DOCUMENTS =
  /IDENTIFICATION ?CARD|^IDENTIFICATION$|\bID ?CARD|NON-? ?DRIVER|PASSPORT|REGISTRATION|FISHING|HUNTING|CONCEALED|HANDGUN|FIREARM|WEAPON|RESIDENT|CREDENTIAL|CERTIFICATE|MEMBER|PATIENT|EMPLOY|STUDENT|VOTER|POLICY|UNIFORMED/m;

const DRIVING_FIELDS = [
  /CLASS/,
  /RESTR|RSTR|\bREST\b|12 ?REST/,
  /ENDORS|\bEND\b|9A ?END/,
  /NONE\b/,
  /DLN|\bDL\b|\b4D/,
  /L[I1]CEN[SC]E|\bLIC\b/,
];

const PERSONAL_FIELDS = [
  /D\.?[O0]\.?B|BIRTH/,
  /EXP/,
  /[IL1]SS/,
  /SEX/,
  /HGT|HEIGHT|\b[4-6]'-? ?\d\d/,
  /EYES|\b(?:BRO|BRN|BLU|GRN|HAZ)\b/,
  /\bDD|5 ?DD/,
  /DONOR/,
];

export const isLicense = (lines: string[]): boolean => {
  const text = lines.join('\n').toUpperCase();
  const count = (fields: RegExp[]): number =>
    fields.filter(field => field.test(text)).length;
  if (MIMICS.test(text)) {
    return false;
  }
  const driving = count(DRIVING_FIELDS);
  const dates = Math.min(findDates(lines).length, 2);
  const clues = driving + count(PERSONAL_FIELDS) + dates;
  const titled = lines.some(
    (line, index) => isTitle(line) || isTitle(line + (lines[index + 1] ?? '')),
  );
  return titled
    ? clues >= 2
    : driving >= 1 && clues >= 4 && !OTHER_DOCUMENTS.test(text);
};
