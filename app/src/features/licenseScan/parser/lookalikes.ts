// Characters that recognisers take for one another.

const DIGIT_FOR: Record<string, string> = {
  O: '0',
  o: '0',
  Q: '0',
  D: '0',
  I: '1',
  i: '1',
  l: '1',
  '|': '1',
  Z: '2',
  z: '2',
  S: '5',
  s: '5',
  $: '5',
  G: '6',
  B: '8',
};

const LETTER_FOR: Record<string, string> = {
  0: 'O',
  1: 'I',
  '|': 'I',
  2: 'Z',
  5: 'S',
  $: 'S',
  6: 'G',
  8: 'B',
};

/** Pattern source for one printed digit, however it was read. */
export const DIGIT = `[\\d${Object.keys(DIGIT_FOR).join('')}]`;

export const asDigits = (text: string): string =>
  text.replace(/\D/g, character => DIGIT_FOR[character] ?? character);

export const asLetters = (text: string): string =>
  text
    .replace(/[\d|$]/g, character => LETTER_FOR[character] ?? character)
    .toUpperCase();

/** The text as bare capitals, for comparing printed words. */
export const lettersOf = (text: string): string =>
  asLetters(text).replace(/[^A-Z]/g, '');

export const digitCount = (text: string): number =>
  text.replace(/\D/g, '').length;
