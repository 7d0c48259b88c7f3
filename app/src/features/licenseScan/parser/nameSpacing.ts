import { isGivenName } from './givenNames';

// Letters that turn one name into another (PAUL, PAULA) and so may be no initial.
const NAME_ENDINGS = /[AEIOUYHSN]$|CK$|(.)\1$/;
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

/**
 * Splits given names that were run together. Undefined when the word looks
 * like two names but there is no telling where they meet.
 */
export const separateGivenNames = (
  word: string,
  spacesLost: boolean,
): string[] | undefined => {
  if (isGivenName(word) || /['-]/.test(word)) {
    return [word];
  }
  const cuts = cutsOf(word);
  const tooLong = word.length > LONGEST_USUAL_NAME;
  const sure = cuts.find(
    ([first, rest]) =>
      isGivenName(first) &&
      (rest.length === 1
        ? first.length > 2 && !NAME_ENDINGS.test(word)
        : isGivenName(rest) && (spacesLost || word.length > 8)),
  );
  if (sure || !(spacesLost || tooLong)) {
    return sure ?? [word];
  }
  const likely = cuts.filter(
    ([first, rest]) =>
      word.length > 8 &&
      [first, rest].every(part => part.length >= 4 && part.length <= 8) &&
      (isGivenName(first) || (isGivenName(rest) && rest.length > 4)),
  );
  if (likely.length === 1) {
    return likely[0];
  }
  const doubtful =
    tooLong ||
    likely.length > 1 ||
    cuts.some(
      ([first, rest]) =>
        first.length >= 4 && rest.length === 1 && isGivenName(first),
    );
  return spacesLost && doubtful ? undefined : [word];
};
