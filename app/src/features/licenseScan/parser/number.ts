import type { StateCode } from '@drug-test-ordering/contract';
import { findCityLine, findStreetLine } from './address';
import { withoutDates } from './dates';
import { endsWithLabel, hasLabel } from './labels';

import { fitToFormat, formatsOf } from './numberFormats';
import { findNumberSpans, type NumberSpan } from './numberSpans';
import { clearWinner, tally } from './ranking';

const MOST_REPAIRS = 3;
// A block of labels can come before the block of their values.
const LABEL_REACH = 4;
const PRINTS_NUMBER_LOW = /CO|IA|MN|NV/;

const repairsBetween = (read: string, value: string): number =>
  [...value].filter(
    (character, at) => character !== read.charAt(at).toUpperCase(),
  ).length;

/** Many cards repeat the birth date as bare digits, slashes perhaps as ones. */
const spellsBirthDate = (
  value: string,
  dateOfBirth: string | null,
): boolean => {
  const [year = '', month, day] = dateOfBirth?.split('-') ?? [];
  return new RegExp(
    `^${month}1?${day}1?(?:${year.slice(0, 2)})?${year.slice(2)}$`,
  ).test(value);
};

const withoutDatesAndZip = (lines: string[]): string[] => {
  const city = findCityLine(lines);
  return lines
    .map(withoutDates)
    .map((text, line) =>
      line === city?.line ? text.replace(city.printedZip, ';') : text,
    );
};

/** How strongly its label and place say that a span is the license number. */
const placeScorer = (
  lines: string[],
  street: number,
  state: StateCode | null,
) => {
  const labelLines = lines.flatMap((text, line) =>
    hasLabel(text, 'number') ? [line] : [],
  );
  const awaitsValue = (line: number): boolean =>
    !/\d{3}[ -]?\d\d|\d\d-\d\d/.test(lines[line] ?? '');
  // The document's own number never comes before every date.
  const firstDate = lines.findIndex(text => text.includes(';;'));

  return ({ before, text }: NumberSpan, line: number): number => {
    if (endsWithLabel(before, 'number')) {
      return 3;
    }
    const gaps = labelLines
      .filter(label => label === line || (label < line && awaitsValue(label)))
      .map(label => line - label);
    const gap = Math.min(...gaps);
    const underOtherLabel =
      gap > 1 &&
      awaitsValue(line - 1) &&
      hasLabel(lines[line - 1] ?? '', 'otherNumber');
    if (
      line >= firstDate &&
      (endsWithLabel(before, 'otherNumber') || underOtherLabel)
    ) {
      return -3;
    }
    if (gap <= LABEL_REACH) {
      return gap <= 1 ? 2 : 1;
    }
    // Below the address, a number is more often the document's own, unless a
    // longer one further down fills that part.
    const longerFollows = lines
      .slice(line + 1)
      .some(later => (later.match(/\d{10,}/)?.[0].length ?? 0) > text.length);
    const suspect =
      line > street && !longerFollows && !PRINTS_NUMBER_LOW.test(state ?? '');
    return tally(
      [labelLines.some(label => !awaitsValue(label)), -1],
      [line < street, 0.5],
      [line === street, -2],
      [suspect, /^\d+$/.test(text) ? -1.5 : -0.5],
    );
  };
};

export const readNumber = (
  card: string[],
  state: StateCode | null,
  dateOfBirth: string | null,
): string | null => {
  const lines = withoutDatesAndZip(card);
  const formats = formatsOf(state);
  const placeScore = placeScorer(
    lines,
    findStreetLine(card) ?? Infinity,
    state,
  );

  const readings = lines.flatMap((text, line) =>
    findNumberSpans(text).flatMap(span =>
      formats.flatMap(format => {
        const value = fitToFormat(span.text, format);
        if (!value || spellsBirthDate(value, dateOfBirth)) {
          return [];
        }
        const repairs = repairsBetween(span.text, value);
        const startsInLabel = span.cut && value[0] !== span.text[0];
        if (repairs > (state ? MOST_REPAIRS : 0) || startsInLabel) {
          return [];
        }
        const score =
          placeScore(span, line) -
          repairs / 2 +
          tally([format.current, 2.5], [span.joined, -0.5], [span.cut, -0.5]);
        return [{ value, line, score }];
      }),
    ),
  );

  const linesWith = new Map<string, Set<number>>();
  for (const { value, line } of readings) {
    linesWith.set(value, (linesWith.get(value) ?? new Set<number>()).add(line));
  }
  return clearWinner(
    readings.map(({ value, score }) => ({
      value,
      score: score + tally([linesWith.get(value)?.size !== 1, 1]),
    })),
    { atLeast: 2, lead: 0.5 },
  );
};
