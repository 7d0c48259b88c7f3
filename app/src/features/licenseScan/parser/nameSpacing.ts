import { isGivenName } from './givenNames';

// Letters that turn one name into another (PAUL, PAULA) and so may be no initial.
const NAME_ENDINGS = /[AEIOUYHSN]$|CK$|(.)\1$/;
const LONGEST_SHORT_NAME = 6;
const LONGEST_USUAL_NAME = 10;

const RUN_TOGETHER = [
  /DRIVER'?S?LICENSE|POBOX/,
  /\d{3}[A-Z]{5}|^\d{2,}[NSEW] ?[A-Z]{3}/,
  /[A-Z]{3},?[A-Z]{2} ?\d{5}\b|[A-Z]{3}[, ]{1,2}[A-Z]{2}\d{5}\b/,
  /[A-Z]{4}(?:AVE|BLVD|STREET)$/,
];

/** Whether the recogniser ran words together elsewhere on the card. */
export const losesSpaces = (lines: string[]): boolean =>
  lines.some(text => RUN_TOGETHER.some(sign => sign.test(text)));

/** Every way to cut a word in two, longest first part first. */
const cutsOf = (word: string): [string, string][] =>
  [...word]
    .map((_, at): [string, string] => [word.slice(0, at), word.slice(at)])
    .reverse();

/** Whether a family name may have a middle name stuck to its front. */
export const mayHideGivenName = (word: string): boolean =>
  /^[^-]{13}/.test(word) ||
  cutsOf(word).some(
    ([first, rest]) =>
      first.length >= 3 && rest.length >= 5 && isGivenName(first),
  );

const isTwoKnownParts = ([first, rest]: [string, string]): boolean =>
  isGivenName(first) &&
  (rest.length === 1
    ? first.length > 2 && !NAME_ENDINGS.test(first + rest)
    : isGivenName(rest));

/**
 * Splits given names that were run together. Undefined when the word looks
 * like two names but there is no telling where they meet.
 */
export const separateGivenNames = (
  word: string,
  {
    spacesLost,
    signedAs,
  }: { spacesLost: boolean; signedAs: string | undefined },
): string[] | undefined => {
  if (isGivenName(word) || word === signedAs || /['-]/.test(word)) {
    return [word];
  }
  const cuts = cutsOf(word);
  const signed = cuts.find(
    ([first, rest]) =>
      first === signedAs && (rest.length === 1 || rest.length > 3),
  );

  const tooLong = word.length > LONGEST_USUAL_NAME;
  const suspect = spacesLost || tooLong;
  const sure =
    signed ??
    cuts.find(cut => isTwoKnownParts(cut) && (suspect || cut[1].length === 1));
  if (sure || !suspect) {
    return sure ?? [word];
  }
  const likely = cuts.filter(
    ([first, rest]) =>
      isGivenName(first) &&
      first.length >= 4 &&
      rest.length >= 4 &&
      rest.length <= 8,
  );
  if (tooLong && likely.length === 1) {
    return likely[0];
  }
  // Most drivers have a middle name, so one long unknown word is likely two.
  return spacesLost && word.length > LONGEST_SHORT_NAME ? undefined : [word];
};

/** The first name in a legible signature, which shows where that name ends. */
export const signedFirstName = (
  lines: string[],
  family: string[],
): string | undefined =>
  lines
    .flatMap(text => [
      ...text.matchAll(/\b([A-Z][a-z]{3,}) ?(?=([A-Z][a-z]+))/g),
    ])
    .find(([, , next = '']) => next.toUpperCase() === family[0])?.[1]
    ?.toUpperCase();
