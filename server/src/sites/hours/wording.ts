// Reduces the text of an hours cell to the part that counts, in one spelling.
import { UnsureHours } from './UnsureHours';

const RESPELLINGS: [RegExp, string][] = [
  [/&amp;/g, '&'],
  [/&nbsp;/g, ' '],
  [/<br ?\/?>|[\r\n|•·]/g, ';'],
  [/&[mn]dash;|[\p{Pd}−~]/gu, '-'],
  [/\s+/g, ' '],
  [/(?<![a-z])([ap])\. ?m\b\.?/g, '$1m'],
  [/\b(to|thru|through|until|till?)\b/g, '-'],
  [/\b(12(:00)? ?)?noon\b/g, '12pm'],
  [/\b(12(:00)? ?)?midnight\b/g, '12am'],
  // A weekly timetable has no place for holidays.
  [/(?<=closed (on )?(weekends|sun(days?)?)) (and|&) holidays\b/g, ''],
  [
    /\b(closed( on)?|except|excluding)( all| major| federal)* holidays(?= ?($|[;.)]))/g,
    '',
  ],
  [/\bholidays:? closed\b/g, ''],
];

const DRUG_HEADING =
  /(?:^|[;,.(]|(?<=[\d ][ap]m|closed) (?=[a-z ]+:)) ?(?:dot |urine )?(?:drug(?: (?:and|&) alcohol)? (?:screen|test|collection)(?:ing)?s?|uds)(?: collections?)?(?: hours| hrs)?(?: ?:[ ;]*| -| (?=\w))/;

const OTHER_HEADING =
  /[;,.] ?(?:glucose|t-spot|pediatric|physical|x-ray|blood draw|lab|office|clinic|regular|general|business)s?(?: testing)?(?: hours| hrs)? ?:/;

const LEADING_HEADING =
  /^(?:(?:lab|office|clinic|regular|business) )?hours(?: of operation)? ?:/;

/** Drug-screen hours, where they are given, replace the general ones. */
export const timetableOf = (cell: string): string => {
  const text = RESPELLINGS.reduce(
    (sofar, [from, to]) => sofar.replace(from, to),
    cell.normalize('NFKC').toLowerCase(),
  ).trim();
  const [general = '', drugScreen, ...more] = text.split(DRUG_HEADING);
  if (more.length > 0) {
    throw new UnsureHours('drug-screen hours are given more than once');
  }
  if (drugScreen === undefined) {
    return general.replace(LEADING_HEADING, '');
  }
  const [own = '', ...others] = drugScreen.split(OTHER_HEADING);
  if (others.some(other => other.includes('drug'))) {
    throw new UnsureHours('drug screens are mentioned more than once');
  }
  // What follows a closing bracket is about the general hours again.
  if (/^[^(]*\).*\w/.test(own)) {
    throw new UnsureHours('the drug-screen hours may cover only some days');
  }
  return own;
};
