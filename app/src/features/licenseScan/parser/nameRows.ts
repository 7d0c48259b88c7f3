import { isCardWord, isOrnament } from './cardWords';
import { withoutDates } from './dates';
import { isGivenName } from './givenNames';
import { asLetters, digitCount, lettersOf } from './lookalikes';
import { splitNameFields, type NameRole } from './nameLabels';

/** The part of a line that could be a name, or half of one. */
export type NameRow = {
  line: number;
  /** In capitals; a printed comma is a word of its own. */
  words: string[];
  suffix?: string;
  role?: NameRole;
  /** Cards print names in capitals; signatures and small print are not. */
  capitals: boolean;
};

// A short word before a date is that date's label, however it was read.
const DATE_FIELD = /^\W*\w{1,4}\W*;{8}/;
// Likewise a short word before the colour of eyes or hair.
const COLOUR_FIELD = /[a-z]{2}\W+(?:BROWN|GREEN|BLUE|BLACK|GRAY|HAZEL)$/;
const SUFFIX = /^(?:JR|SR|IV|[I1l|]{2,3})$/i;
const TWO_LETTER_NAMES =
  /^(?:LI|LE|LU|LY|LO|WU|NG|HO|HU|HA|HE|VU|VO|YU|YI|XU|MA|DO|KO|SU)$/;
// Small letters before capitals are the remains of a label; `McCOY` is not.
const LABEL_REMAINS = /^[^\p{Lu}01]+(?=\p{Lu}['\p{Lu}])/u;

const inCapitals = (word: string): boolean =>
  (word.replace(/^Ma?c|l/g, '').match(/\p{Ll}/gu) ?? []).length <
    word.length / 3 && /^[\p{Lu}015]|^l\p{Lu}/u.test(word);

/** The word as a name would be spelled, or undefined if it cannot be one. */
const asNameWord = (word: string): string | undefined => {
  const upright = inCapitals(word) ? word.replace(/l/g, 'I') : word;
  const name = asLetters(upright);
  const mostlyLetters = digitCount(word) <= Math.min(2, (word.length - 1) / 2);
  return mostlyLetters &&
    /^\p{L}+(?:['-]\p{L}+)*-?$/u.test(name) &&
    !/^[2-9][A-Z]?$/.test(word) &&
    !name.split('-').map(lettersOf).some(isCardWord)
    ? name
    : undefined;
};

const splitIntoWords = (text: string): string[] =>
  text
    .replace(/ ?- ?/g, '-')
    .replace(/(?<=\p{Lu}{3})(JR|SR|III|(?<!I|SK)II)\b/gu, ' $1')
    .replace(/\b([A-HJ-Z])(JR|SR|III?)$/, '$1 $2')
    // An initial whose small form looks the same is often read twice.
    .replace(/ (Cc|Oo|Pp|Ss|Vv|Ww|Xx|Zz)$/, doubled => doubled.slice(0, -1))
    .replace(/,/g, ' , ')
    .split(/[ .]+/)
    .map(word =>
      word
        .replace(LABEL_REMAINS, '')
        .replace(/^['"-]+|[^\p{L}\d,|;:-]+$/gu, ''),
    )
    .filter(word => word && !isOrnament(lettersOf(word)));

/** The first run of name words, which ends where the next column starts. */
const readValue = (text: string, labelled: boolean) => {
  const printed = splitIntoWords(text);
  const capitals = printed.some(word => word.length > 1 && inCapitals(word));
  const words: string[] = [];
  let suffix: string | undefined;
  for (const word of printed) {
    const started = words.length > 0;
    const name = asNameWord(word.replace(/[;:]$/, ''));
    if (started && SUFFIX.test(word) && word !== 'LI' && word !== 'Li') {
      suffix = asLetters(word.replace(/l/gi, 'I'));
    } else if (started && word === ',') {
      words.push(word);
    } else if (
      name &&
      (!capitals || inCapitals(word)) &&
      (!suffix || words.at(-1) === ',')
    ) {
      words.push(name);
    } else if (started) {
      break;
    } else if (
      isCardWord(lettersOf(word)) ||
      (!labelled && digitCount(word) > 1)
    ) {
      // What follows is another field's value.
      return undefined;
    }
  }
  const substantial = words.some(
    word =>
      word.length > 2 ||
      (labelled && word.length === 2) ||
      TWO_LETTER_NAMES.test(word) ||
      isGivenName(word),
  );
  return substantial ? { words, suffix, capitals } : undefined;
};

export const findNameRows = (lines: string[]): NameRow[] => {
  const rows: NameRow[] = [];
  // Labels on lines of their own, waiting for their values.
  let waiting: NameRole[] = [];
  for (const { line, role, value } of splitNameFields(
    lines.map(withoutDates),
  )) {
    if (role && !value) {
      waiting = [...new Set([...waiting, role])];
      continue;
    }
    const name =
      DATE_FIELD.test(value) || (!role && COLOUR_FIELD.test(value))
        ? undefined
        : readValue(value, role !== undefined);
    if (name) {
      rows.push({ ...name, line, role: role ?? waiting[0] });
    }
    if (name || value.length > 2) {
      waiting = name && !role ? waiting.slice(1) : [];
    }
  }
  return rows;
};
