import { findDates } from './dates';
import { isTitle, stateNamedBy } from './heading';

// Papers that quote a license or copy its look.
const MIMICS =
  /MEDICAL ?EXAMINER|INSURANCE|APPLICATION|CITATION|CUSTODY|NOT ?(?:A|VALID ?AS ?A) ?DRIVER|\bVIN\b|(?:SUB)?TOTAL ?\$|CANADA|BRITISH ?COLUMBIA|PERMIS ?DE|DRIVING ?LICENCE|DRIVER'?S ?LICENCE/;

// Telling only when the title is missing: licenses mention some of these.
const OTHER_DOCUMENTS =
  /IDENTIFICATION ?CARD|^IDENTIFICATION$|\bID ?CARD|NON-? ?DRIVER|PASSPORT|REGISTRATION|FISHING|HUNTING|CONCEALED|TO ?CARRY|HANDGUN|FIREARM|WEAPON|RESIDENT|CREDENTIAL|CERTIFICATE|MEMBER|PATIENT|EMPLOY|STUDENT|VOTER|POLICY|UNIFORMED|RENTAL|AGREEMENT|PLATE|\bFORM\b/m;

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
  /^1\W{0,2}[A-Z]{3}/m,
  /FAMILY ?NAME|GIVEN ?NAME|CUSTOMER ?ID/,
];

export const isLicense = (lines: string[]): boolean => {
  const text = lines.join('\n').toUpperCase();
  const count = (fields: RegExp[]): number =>
    fields.filter(field => field.test(text)).length;
  if (MIMICS.test(text)) {
    return false;
  }
  const headed = lines.slice(0, 3).some(line => stateNamedBy(line));
  const driving = count(DRIVING_FIELDS) + Number(headed);
  const dates = Math.min(findDates(lines).length, 2);
  const clues = driving + count(PERSONAL_FIELDS) + dates;
  const titled = lines.some(
    (line, index) =>
      isTitle(line) || isTitle(`${line} ${lines[index + 1] ?? ''}`),
  );
  return titled
    ? clues >= 2
    : driving >= 1 && clues >= 4 && !OTHER_DOCUMENTS.test(text);
};
