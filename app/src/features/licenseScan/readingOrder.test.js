import fc from 'fast-check';
import { inReadingOrder } from './readingOrder';

const place = ({ text, x, y, width = 200, height = 30 }, degrees = 0) => {
  const tilt = (degrees * Math.PI) / 180;
  const turn = across => ({
    x: across * Math.cos(tilt) - y * Math.sin(tilt),
    y: across * Math.sin(tilt) + y * Math.cos(tilt),
  });
  return { text, start: turn(x), end: turn(x + width), height };
};

test('any grid of lines is read row by row, however the card is turned', () => {
  const cell = fc.record({
    width: fc.integer({ min: 40, max: 380 }),
    height: fc.integer({ min: 22, max: 34 }),
    wobble: fc.integer({ min: -3, max: 3 }),
    rank: fc.nat(),
  });
  const grid = fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 12 });
  const tilt = fc.oneof(
    fc.integer({ min: -20, max: 20 }),
    fc.constantFrom(90, -90, 180),
  );
  fc.assert(
    fc.property(grid, tilt, (rows, degrees) => {
      const lines = rows.flatMap((cells, row) =>
        cells.map((each, column) => ({
          ...each,
          text: `${row}:${column}`,
          x: 400 * column,
          y: 42 * row + each.wobble,
        })),
      );
      const shuffled = [...lines].sort((a, b) => a.rank - b.rank);
      expect(
        inReadingOrder(shuffled.map(line => place(line, degrees))),
      ).toEqual(lines.map(line => line.text));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a small label comes before the large value beside it', () => {
  const lines = [
    { text: 'SAMPLE', x: 60, y: 100, height: 44 },
    { text: '1', x: 20, y: 100, width: 12, height: 14 },
  ];
  expect(inReadingOrder(lines.map(line => place(line)))).toEqual([
    '1',
    'SAMPLE',
  ]);
});

test('a slanted signature does not tilt the rest', () => {
  const lines = [
    place({ text: 'Signature', x: 0, y: 600, width: 300 }, -25),
    place({ text: 'DOB', x: 0, y: 140 }),
    place({ text: 'CLASS', x: 900, y: 100 }),
    place({ text: 'DL', x: 0, y: 100 }),
  ];
  expect(inReadingOrder(lines)).toEqual(['DL', 'CLASS', 'DOB', 'Signature']);
});
