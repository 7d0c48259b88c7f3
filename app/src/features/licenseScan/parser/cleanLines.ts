// Far more than a card holds; the caps keep every later pattern quick.
const MAX_LINES = 150;
const MAX_LINE_LENGTH = 120;
const MAX_LENGTH = 2000;

// Multilingual recognisers return Cyrillic and Greek twins of Latin letters.
const FOREIGN_TWINS = 'АВЕКМНОРСТХУЗаеорсхуΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_TWINS = 'ABEKMHOPCTXY3aeopcxyABEZHIKMNOPTYX';

const cleanLine = (line: string): string =>
  line
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[‘’`´′]/g, "'")
    .normalize('NFKC')
    .replace(
      /[\u0370-\u04FF]/g,
      letter => LATIN_TWINS[FOREIGN_TWINS.indexOf(letter)] ?? '?',
    )
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/§/g, 'S')
    .replace(/¥/g, 'Y')
    .replace(/\s+/g, ' ')
    .trim();

export const cleanLines = (lines: string[]): string[] =>
  lines
    .slice(0, MAX_LINES)
    .flatMap(line => line.slice(0, MAX_LENGTH).split('\n'))
    .slice(0, MAX_LINES)
    .map(cleanLine)
    .join('\n')
    .slice(0, MAX_LENGTH)
    .split('\n')
    .filter(Boolean);
