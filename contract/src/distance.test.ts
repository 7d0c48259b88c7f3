import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { milesBetween } from './distance';

const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

const unitVector = ({ lat, lng }) => {
  const [north, east] = [lat, lng].map(angle => (angle * Math.PI) / 180);
  return [
    Math.cos(north) * Math.cos(east),
    Math.cos(north) * Math.sin(east),
    Math.sin(north),
  ];
};

describe('milesBetween', () => {
  it.each([
    ['a degree of latitude', [32, -96], [33, -96], 69.1],
    ['a degree across the date line', [60, 179.5], [60, -179.5], 34.5],
    ['opposite points', [10, 20], [-10, -160], 12436.8],
    ['no distance', [32.7876, -96.7994], [32.7876, -96.7994], 0],
  ])('measures %s', (_, from, to, miles) => {
    const [a, b] = [from, to].map(([lat, lng]) => ({ lat, lng }));
    expect(milesBetween(a, b)).toBeCloseTo(miles, 1);
  });

  it('agrees with the arc over the straight chord', () => {
    fc.assert(
      fc.property(point, point, (from, to) => {
        const [a, b] = [from, to].map(unitVector);
        const chord = Math.hypot(...a.map((part, axis) => part - b[axis]));
        const arc = 2 * 3958.7613 * Math.asin(Math.min(1, chord / 2));
        expect(milesBetween(from, to)).toBeCloseTo(arc, 2);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
