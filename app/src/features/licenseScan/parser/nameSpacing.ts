import { isGivenName } from './givenNames';

// Letters that turn one name into another (PAUL, PAULA) and so may be no initial.
const NAME_ENDINGS = /[AEIOUYHSN]/;
const LONGEST_USUAL_NAME = 10;

/** Whether this recogniser ran words together elsewhere on the card. */
export const losesSpaces = (lines: string[]): boolean =>
  lines.some(text =>
    /DRIVER'?S?LICENSE|POBOX|\d{3}[A-Z]{5}|[A-Z]{3},?[A-Z]{2}\d{5}\b|[A-Z]{4}(?:AVE|BLVD|RD|STREET)$/.test(
      text,
    ),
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
  const cuts = [...word]
    .map((_, at): [string, string] => [word.slice(0, at), word.slice(at)])
    .reverse();
  const sure = cuts.find(
    ([first, rest]) =>
      isGivenName(first) &&
      (rest.length === 1
        ? first.length > 2 && !NAME_ENDINGS.test(rest) && !first.endsWith(rest)
        : isGivenName(rest) && (spacesLost || word.length > 7)),
  );
  if (sure || !spacesLost) {
    return sure ?? [word];
  }
  const likely = cuts.find(
    ([first, rest]) =>
      Math.min(first.length, rest.length) >= 4 &&
      (isGivenName(first) || isGivenName(rest)),
  );
  const doubtful =
    word.length > LONGEST_USUAL_NAME ||
    cuts.some(([first]) => first.length >= 4 && isGivenName(first));
  return likely ?? (doubtful ? undefined : [word]);
};
