import { distance } from 'fastest-levenshtein';
import { isGivenName } from './givenNames';
import { lettersOf } from './lookalikes';

export type NameRole = 'family' | 'given';

/** A line, or part of one, with any name label taken off. */
type Field = { line: number; role?: NameRole; value: string };

const CAPTIONS: [NameRole, string][] = [
  ['family', 'FAMILYNAME'],
  ['family', 'LASTNAME'],
  ['given', 'GIVENNAMES'],
  ['given', 'FIRSTNAME'],
];

const LABELS: [NameRole | undefined, RegExp][] = [
  ['family', /^.*?(?:(?:FAMILY|LAST) ?NAME|SURNAME)\W*/i],
  ['given', /^.*?(?:GIVEN|FIRST)(?:\W{0,3}MIDDLE)? ?NAMES?\W*/i],
  [undefined, /^\W*(?:1\W{0,2}(?:2\W{0,2})?)?NAME\b\W*/i],
  [undefined, /^1[ ,./]{1,2}2\b\W*/],
  ['family', /^(?:.* )?\W?(?:1[.:]? ?)?LN(?:[.: ]+|$)/i],
  ['given', /^(?:.* )?\W?(?:2[.:]? ?)?FN(?:[.: ]+|$)/i],
  ['family', /^\W*1(?:1(?=I))?(?:[.,:]? ?(?=\p{L}|0['A-Z]{2})|\W*$)/u],
  ['given', /^\W*2(?:[.,:]? ?(?=\p{L}|0[A-Z]{2})|\W*$)/u],
  ['family', /^.* 1[.:]? ?(?=[A-Z]['A-Z])/],
  ['given', /^.* 2[.:]? ?(?=[A-Z]{2})/],
  ['family', /^(?:[Il|!][.:]? |[l|!](?=[A-Z]{2})|I\.)/],
  ['given', /^(?:[Zz][.:]? |z(?=[A-Z]{2}))/],
];

const splitLabel = (text: string): { role?: NameRole; value: string } => {
  const letters = lettersOf(text.replace(/^\W*\d/, ''));
  const caption = CAPTIONS.find(([, name]) => distance(letters, name) <= 2);
  if (caption) {
    return { role: caption[0], value: '' };
  }
  const [role, label] = LABELS.find(([, pattern]) => pattern.test(text)) ?? [];
  return { role, value: label ? text.replace(label, '') : text };
};

const isFusedTwo = (text: string): boolean => {
  const [word = ''] = text.split(/\W/);
  return (
    /^Z[^AEIOUYH][A-Z]/.test(word) ||
    (word[0] === 'Z' && isGivenName(word.slice(1)))
  );
};

// How family names that really start with I go on. After any other I that sits
// above field 2, the I is the field number 1.
const REAL_I =
  /^I(?:A[CNM]|B[AR][NRÑH]|BRAH|G[LN]|LL|M[HPB]|N[GMNS]|QB|R(?:V|WIN|ELA|BY|I[SZC]|ON)|S(?:A[AB]|BE|EN|L|OM|RA|S|MA|H[AI])|TO\b|V|Z)/;

const isFusedOne = (text: string, below: string): boolean =>
  /^I[A-Z]{3}/.test(text) &&
  !REAL_I.test(text) &&
  (/^[2z?>]|^Z /.test(below) || isFusedTwo(below));

/** Parts a label from a name that it touches, where the neighbours show it is one. */
const unglue = (text: string, line: number, lines: string[]): string => {
  const above = lines[line - 1] ?? '';
  if (isFusedOne(text, lines[line + 1] ?? '')) {
    return `1 ${text.slice(1)}`;
  }
  if (isFusedTwo(text)) {
    return `2 ${text.slice(1)}`;
  }
  // A name can start with LN or FN too, but then it has a label of its own.
  return /^\W*[12]/.test(above)
    ? text
    : text.replace(/^\W*([LF]N|[lf]n)(?=[A-Z]{2})/, '$1 ');
};

// Both name fields on one line.
const SECOND_FIELD = /(?<=^\W*(?:1|LN)\D{3,}) (?=2\W{0,2}[A-Z]{2}|FN )/;

export const splitNameFields = (lines: string[]): Field[] =>
  lines
    .map(unglue)
    .flatMap((text, line) =>
      text.split(SECOND_FIELD).map(part => ({ line, ...splitLabel(part) })),
    );
