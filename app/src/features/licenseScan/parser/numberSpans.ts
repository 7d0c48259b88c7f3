import { NEXT_COLUMN, endsWithLabel } from './labels';
import { digitCount } from './lookalikes';

/** A stretch of a line that could be a whole number. */
export type NumberSpan = {
  /** Without spaces and punctuation. */
  text: string;
  before: string;
  /** It spans several words. */
  joined: boolean;
  /** It was cut from behind something that may be a garbled label. */
  cut: boolean;
};

const WORD = /[A-Za-z\d$|][A-Za-z\d$|*-]*/g;
const LONGEST_LABEL = 18;
const MOST_GROUPS = 6;
// Digits that touch a date are its label instead.
const DIGIT_GROUP = /^\d{3,5}(?![\w;])/;
// What is left of `4d` or `4d DL` when it is read as digits.
const DIGITS_OF_4D = /^4[014](?:0[01]?)?$/;
const PLAINLY_A_LABEL = /^(?:4D|LIC|(?:DL|NO)[A-Z]*[\d-]{7}|5?DD\d{9})/i;
// One capital is a label only if it can end `ID`, `DL`, `DLN` or `NO`.
const NOT_A_LABEL = /^(?![DLNO])[A-Z]$|-|\d{5}|.{9}/;

/** Where in a word the number may start: at 0, or after a label glued on. */
const startsIn = (word: string, lead: string): number[] => {
  const offsets = Array.from(
    { length: Math.min(word.length, LONGEST_LABEL) + 1 },
    (_, offset) => offset,
  );
  const afterLabel = offsets.filter(
    offset =>
      offset > 0 && endsWithLabel(lead + word.slice(0, offset), 'number'),
  );
  const labelEnd = afterLabel.at(-1) ?? 0;
  const afterGarble = offsets.filter(offset => {
    const prefix = word.slice(0, offset);
    const garbled =
      !NOT_A_LABEL.test(prefix) &&
      (/[A-Za-z]$/.test(prefix) || /^[A-Z]/.test(word.slice(offset)));
    return offset > labelEnd && (garbled || DIGITS_OF_4D.test(prefix));
  });
  return [
    ...(PLAINLY_A_LABEL.test(word) ? [] : [0]),
    ...afterLabel,
    ...afterGarble,
  ];
};

/** Turns the labels of other columns into `;`, so that no span runs into them. */
const withoutOtherColumns = (line: string): string =>
  line.replace(NEXT_COLUMN, (column, at: number) => {
    const before = line.slice(0, at);
    if (/\d{3}$/.test(before)) {
      // In `57001799 CLASS` the last 9 is no field number.
      const [kept = ''] = /^\d+ /.exec(column) ?? [];
      return kept.padEnd(column.length, ';');
    }
    // Inside a word, a number's own letters may happen to spell a label.
    return before.endsWith(' ') ? ';'.repeat(column.length) : column;
  });

export const findNumberSpans = (line: string): NumberSpan[] => {
  const text = withoutOtherColumns(line);
  const words = [...text.matchAll(WORD)].map(match => ({
    word: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
  const touchesNext = (at: number): boolean =>
    /^[ .-]{1,3}$/.test(text.slice(words[at]?.end, words[at + 1]?.start ?? 0));

  return words.flatMap(({ word, start }, first) => {
    const ends: { end: number; joined: boolean }[] = [];
    for (const [step, last] of words
      .slice(first, first + MOST_GROUPS)
      .entries()) {
      const at = first + step;
      const goesOn = touchesNext(at);
      // A short word after a long one is the next column's field number.
      const strayEnd =
        step > 0 &&
        last.word.length < 3 &&
        (words[at - 1]?.word.length ?? 0) > 4;
      if (
        !strayEnd &&
        !(goesOn && DIGIT_GROUP.test(text.slice(words[at + 1]?.start)))
      ) {
        ends.push({ end: last.end, joined: step > 0 });
      }
      if (!goesOn) {
        break;
      }
    }
    return startsIn(word, text.slice(0, start))
      .filter(offset => offset < word.length)
      .flatMap(offset => {
        const before = text.slice(0, start + offset);
        return ends.map(({ end, joined }) => ({
          text: text.slice(start + offset, end).replace(/[ .*-]/g, ''),
          before,
          joined,
          cut: offset > 0 && !endsWithLabel(before, 'number'),
        }));
      })
      .filter(span => digitCount(span.text) >= 2);
  });
};
