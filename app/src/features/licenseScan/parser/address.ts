import { STATE_CODES, type StateCode } from '@drug-test-ordering/contract';
import { withoutDates } from './dates';
import { endsWithLabel } from './labels';
import { DIGIT, asDigits, asLetters, digitCount } from './lookalikes';
import { stateOfZip } from './zipPrefixes';

type CityLine = {
  line: number;
  state: StateCode;
  /** The state code and the ZIP agree. */
  confirmed: boolean;
  /** The ZIP as it was read, with its extension. */
  printedZip: string;
};

const STATE_AND_ZIP = new RegExp(
  `(?=([A-Za-z]{2}[A-Za-z]?)([ ,.]{0,3})([A-Za-z0158|]{2})[ ,.]{0,2}(${DIGIT}{5}(?: ?- ?\\d{1,4}|\\d{4})?)(?!\\d))`,
  'g',
);

const cityLinesIn = (text: string, line: number): CityLine[] =>
  [...text.matchAll(STATE_AND_ZIP)].flatMap(match => {
    const [, cityEnd = '', gap = '', printedCode = '', printedZip = ''] = match;
    const lead = text.slice(0, match.index) + cityEnd + gap + printedCode;
    if (digitCount(printedZip) < 3 || endsWithLabel(lead, 'number')) {
      return [];
    }
    const code = asLetters(printedCode.replace(/(?<=[A-Z])l/, 'I'));
    const byCode = STATE_CODES.find(state => state === code);
    const byZip = stateOfZip(asDigits(printedZip));
    const halfAgrees = byZip?.[0] === code[0] || byZip?.[1] === code[1];
    const confirmed = byCode !== undefined && byCode === byZip;
    const state = byCode ?? (halfAgrees ? byZip : undefined);
    return state && (confirmed || gap)
      ? [{ line, state, confirmed, printedZip }]
      : [];
  });

export const findCityLine = (lines: string[]): CityLine | undefined => {
  const found = lines.map(withoutDates).flatMap(cityLinesIn);
  return found.find(({ confirmed }) => confirmed) ?? found[0];
};

const STREET_TYPE =
  '(?:ST|STREET|AVE?|AVENUE|RD|ROAD|DR|DRIVE|LN|LANE|CT|COURT|BLVD|WAY|HWY|HIGHWAY|PL|PLACE|CIR|CIRCLE|TRL|TRAIL|PKWY|TER|LOOP|PIKE|ROUTE|RTE?)';

const STREET_SHAPES = [
  /P\.? ?[O0]\.? ?B[O0]X|\b(?:RR|HC) ?\d/i,
  new RegExp(`(?:\\d\\d|[3-9]).*[A-Z]{2}.* ${STREET_TYPE}\\b`, 'i'),
  new RegExp(`\\d\\d ?[A-Z][A-Z\\d ]{2,}${STREET_TYPE}(?: ?APT.*)?$`),
];

const NUMBER_THEN_WORD = /^[^A-Z]*\d[A-Z]? ?(?:[NSEW] )?[A-Z]{2}/i;
const NAME_FIELD = /^\W*[12]\W{0,2}(?:[A-Z]|0['A-Z]{2})/i;

/** The line on which the address starts; the name is printed just above it. */
export const findStreetLine = (lines: string[]): number | undefined => {
  const city = findCityLine(lines)?.line;
  const nearCity = (line: number): boolean =>
    city === undefined || (line <= city && line >= city - 5);
  const shaped = lines.findIndex(
    (text, line) =>
      nearCity(line) && STREET_SHAPES.some(shape => shape.test(text)),
  );
  if (city === undefined) {
    return shaped < 0 ? undefined : shaped;
  }
  const numbered = [city - 1, city - 2].find(line => {
    const text = withoutDates(lines[line] ?? '');
    return NUMBER_THEN_WORD.test(text) && !NAME_FIELD.test(text);
  });
  const starts = [shaped, numbered ?? -1].filter(line => line >= 0);
  return starts.length > 0 ? Math.min(...starts) : city - 1;
};
