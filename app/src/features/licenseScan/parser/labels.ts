// Field labels in their printed and misread spellings. The AAMVA card standard
// numbers them: 1 family name, 2 given names, 3 birth date, 4a issued,
// 4b expires, 4d license number, 5 document discriminator (DD), 8 address.

const NUMBER_WORD = '(?:N[O0]|NUM(?:BER)?|#)';

const SPELLINGS = {
  birthDate: [
    '[DO0P][. ]{0,2}[O0][. ]{0,2}[B8]',
    '\\b3? ?[DO0PN][O0][SE6]',
    'B[I1L]RTH ?(?:DATE|DAY)?',
    '(?:^| )3',
  ],
  otherDate: [
    '[I1L|][S5]{2}(?:UED?)?(?: ?DATE| ?REN| ?ORI)?',
    '[E£]X[PR](?:[I1L]RES|[I1L]RATION)?[. ]{0,2}(?:DATE)?',
    '4 ?[AB]',
    'UNT[I1L]L|TURNS ?\\d\\d(?: ?ON)?|REV|REPLACED|RENEWED|SINCE|LICENSED|DD',
  ],
  number: [
    `(?:4 ?D[. ]{0,2}|\\b)C?[DO0][L1I][. ]{0,2}${NUMBER_WORD}`,
    '(?:4 ?D[. ]{0,2}|\\b)(?:C?DLN?|[O0]LN|D[1I]N|L[I1L]C(?! ?.?YPE))',
    '4 ?D[. ]{0,2}[O0]L',
    `L[I1L]C(?:EN[SC]E)?(?:/ID)?[. ]{0,2}${NUMBER_WORD}`,
    'CUSTOMER ?(?:[I1L]DENT[I1L]F[I1L]ER|ID|NO|NUMBER)',
    `(?:4 ?D[. ]{0,2}|^)(?:${NUMBER_WORD}|[I1L]D(?: ?${NUMBER_WORD})?)`,
    '\\b[4AT]D',
  ],
  otherNumber: [
    '(?:\\b|5)DD(?:-?REF)?',
    '(?:^| )[5S][. ]{0,2}[DO0P][DO0]',
    '^(?:5\\.|[OP][OD]|D[O0P])',
    '(?:AUDIT|CONTROL|INVENTORY|DOC(?:UMENT)?|BOX|PHONE)(?: ?NO| ?NUMBER)?',
    'DISCRIMINATOR',
  ],
};

type Label = keyof typeof SPELLINGS;

const patternsWith = (ending: string): Record<Label, RegExp> => {
  const pattern = (label: Label): RegExp =>
    new RegExp(`(?:${SPELLINGS[label].join('|')})${ending}`, 'i');
  return {
    birthDate: pattern('birthDate'),
    otherDate: pattern('otherDate'),
    number: pattern('number'),
    otherNumber: pattern('otherNumber'),
  };
};

const AT_END = patternsWith('[^A-Z0-9]*$');
const AS_WORD = patternsWith('(?![A-Z0-9])');

/** Whether a value that follows this text belongs to the label. */
export const endsWithLabel = (text: string, label: Label): boolean =>
  AT_END[label].test(text);

export const hasLabel = (text: string, label: Label): boolean =>
  AS_WORD[label].test(text);

/** The start of a neighbouring column, with its field number if it has one. */
export const NEXT_COLUMN =
  /(?:3\.? ?)?D[O0]B|(?:9\.? ?)?CLASS|(?:4[AB]\.? ?)?(?:EXP|[IL]SS)|(?:15\.? ?)?SEX|(?:9A\.? ?)?END|(?:12\.? ?)?REST|DUPS/gi;
