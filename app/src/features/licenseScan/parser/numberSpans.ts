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
const DIGIT_GROUP = /^\d{3,5}$/;
// What is left of `4d` or `4d DL` when it is read as digits.
const DIGITS_OF_4D = /^4[04](?:0[01]?)?$/;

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
  if (afterLabel.length > 0) {
    // `01N…` or `ID…` may be the number's own start.
    return /^(?:DL|4D|LIC|NO)/i.test(word) ? afterLabel : [0, ...afterLabel];
  }
  return offsets.filter(offset => {
    const prefix = word.slice(0, offset);
    const garbled =
      offset <= 8 &&
      !/^[A-Z]$|-|\d{5}/.test(prefix) &&
      (/[A-Za-z]$/.test(prefix) || /^[A-Z]/.test(word.slice(offset)));
    return offset === 0 || garbled || DIGITS_OF_4D.test(prefix);
  });
};

export const findNumberSpans = (line: string): NumberSpan[] => {
  // Only after a run of digits, since a number's own letters can spell a label.
  const text = line.replace(NEXT_COLUMN, (column, at: number) =>
    /\d{3}$| $/.test(line.slice(0, at)) ? ';'.repeat(column.length) : column,
  );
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
        !(goesOn && DIGIT_GROUP.test(words[at + 1]?.word ?? ''))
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
