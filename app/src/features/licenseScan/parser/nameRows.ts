import { distance } from 'fastest-levenshtein';
import { isCardWord } from './cardWords';
import { withoutDates } from './dates';
import { isGivenName } from './givenNames';
import { asLetters, digitCount, lettersOf } from './lookalikes';

export type NameRole = 'family' | 'given';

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
  ['family', /^\W*1(?:[.,:]? ?(?=\p{L}|0['A-Z]{2})|\W*$)/u],
  ['given', /^\W*2(?:[.,:]? ?(?=\p{L}|0[A-Z]{2})|\W*$)/u],
  ['family', /^.* 1[.:]? ?(?=[A-Z]['A-Z])/],
  ['given', /^.* 2[.:]? ?(?=[A-Z]{2})/],
  ['family', /^(?:[Il|!][.:]? |[l|!](?=[A-Z]{2})|I\.)/],
  ['given', /^(?:[Zz][.:]? |z(?=[A-Z]{2}))/],
];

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
    !isCardWord(lettersOf(name))
    ? name
    : undefined;
};

const splitIntoWords = (text: string): string[] =>
  text
    .replace(/ ?- ?/g, '-')
    .replace(/(?<=\p{Lu}{3})(JR|SR|III)\b/gu, ' $1')
    .replace(/,/g, ' , ')
    .split(/[ .]+/)
    .map(word =>
      word
        .replace(LABEL_REMAINS, '')
        .replace(/^['"-]+|[^\p{L}\d,|;:-]+$/gu, ''),
    )
    .filter(Boolean);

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
    } else if (name && (!capitals || inCapitals(word))) {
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

const splitLabel = (text: string): { role?: NameRole; value: string } => {
  const letters = lettersOf(text.replace(/^\W*\d/, ''));
  const caption = CAPTIONS.find(([, name]) => distance(letters, name) <= 2);
  if (caption) {
    return { role: caption[0], value: '' };
  }
  const [role, label] = LABELS.find(([, pattern]) => pattern.test(text)) ?? [];
  return { role, value: label ? text.replace(label, '') : text };
};

/** Puts a space after `LN` and `FN` on a card that evidently uses them. */
const unglueLabels = (lines: string[]): string[] =>
  lines.map((text, line) => {
    const paired =
      (/^LN/i.test(text) && /^FN/i.test(lines[line + 1] ?? '')) ||
      (/^FN/i.test(text) && /^LN/i.test(lines[line - 1] ?? '')) ||
      (/^(?:LN|FN)[A-Z]/.test(text) && !/^\W*[12]/.test(lines[line - 1] ?? ''));
    return paired ? `${text.slice(0, 2)} ${text.slice(2).trim()}` : text;
  });

// Both name fields on one line.
const SECOND_FIELD = /(?<=^\W*(?:1|LN)\D{3,}) (?=2\W{0,2}[A-Z]{2}|FN )/;

export const findNameRows = (lines: string[]): NameRow[] => {
  const rows: NameRow[] = [];
  // Labels on lines of their own, waiting for their values.
  let waiting: NameRole[] = [];
  unglueLabels(lines).forEach((text, line) => {
    for (const field of withoutDates(text).split(SECOND_FIELD)) {
      const { role, value } = splitLabel(field);
      if (role && !value) {
        waiting = [...new Set([...waiting, role])];
        continue;
      }
      const name = readValue(value, role !== undefined);
      if (name) {
        rows.push({ ...name, line, role: role ?? waiting[0] });
      }
      if (name || value.length > 2) {
        waiting = name && !role ? waiting.slice(1) : [];
      }
    }
  });
  return rows;
};
