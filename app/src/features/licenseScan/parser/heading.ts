// The large print at the top of a card: its title and its state.
import {
  STATE_CODES,
  US_STATES,
  type StateCode,
} from '@drug-test-ordering/contract';
import { distance } from 'fastest-levenshtein';
import { lettersOf } from './lookalikes';
import { clearWinner } from './ranking';

const TITLES = ['DRIVERLICENSE', 'DRIVERSLICENSE', 'OPERATORLICENSE'];
const TITLE_WORDS =
  /(?:DRIVER|OPERATOR|CHAUFFEUR)S?LIC|(?:LEARNERS?|INSTRUCTION)PERMIT|LICENCIADECONDUCIR|^(?:USA)?CDL$/;
// A form that asks for a license.
const CAPTION = /LIC(?:ENSE)?\.? ?(?:NO\b|NUMBER|#|:)/i;

export const isTitle = (line: string): boolean => {
  const letters = lettersOf(line);
  const resembles = (title: string): boolean =>
    distance(letters.slice(-title.length), title) <= 3 ||
    distance(letters.slice(0, title.length), title) <= 3;
  return (
    !CAPTION.test(line) && (TITLE_WORDS.test(letters) || TITLES.some(resembles))
  );
};

const STATE_NAMES: [StateCode, string][] = [
  ...STATE_CODES.map((code): [StateCode, string] => [
    code,
    lettersOf(US_STATES[code]),
  ]),
  ['DC', 'WASHINGTONDC'],
];

const FILLER =
  /USA|STATEOF|STATE|COMMONWEALTHOF|COMMERCIAL|ENHANCED|(?:DRIVER|OPERATOR)S?|LICENSE/g;

/** The state whose name, perhaps misread, is all that the text says. */
export const stateNamedBy = (text: string): StateCode | null => {
  const letters = lettersOf(text).replace(FILLER, '');
  const matches = STATE_NAMES.flatMap(([value, name]) => {
    const allowed = Math.floor((name.length - 2) / 4);
    const errors =
      Math.abs(letters.length - name.length) > allowed
        ? Infinity
        : distance(letters, name);
    return errors <= allowed ? [{ value, score: -errors }] : [];
  });
  return clearWinner(matches, { atLeast: -Infinity, lead: 1 });
};

/** The state spelled out by the first word or two, whatever follows. */
export const stateOpening = (text: string): StateCode | undefined => {
  const openings = [1, 2].map(words =>
    lettersOf(text.split(' ', words).join('')),
  );
  return STATE_NAMES.find(([, name]) => openings.includes(name))?.[0];
};
