// The country in half-degree cells, each with its ZIPs. No two points of a
// cell are farther apart than the search radius.
import type { Point } from '@drug-test-ordering/contract';
import { allZips, findZip } from './zipCodes';
import type { ZipArea } from './zipCodes';

const CELLS_PER_DEGREE = 2;
const COLUMNS = 360 * CELLS_PER_DEGREE;
/** Rounded down, so that a span in degrees is never too short. */
export const MILES_PER_DEGREE = 69;

const rowOf = (lat: number): number =>
  Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number): number =>
  Math.floor((lng + 360) * CELLS_PER_DEGREE);
const cellAt = (row: number, column: number): number =>
  row * COLUMNS + (column % COLUMNS);

let zipsByCell: Map<number, number[]> | undefined;

const populatedCells = (): Map<number, number[]> => {
  if (!zipsByCell) {
    zipsByCell = new Map();
    for (const { zip, lat, lng } of allZips()) {
      const cell = cellAt(rowOf(lat), columnOf(lng));
      const zips = zipsByCell.get(cell) ?? [];
      zips.push(Number(zip));
      zipsByCell.set(cell, zips);
    }
  }
  return zipsByCell;
};

/** A mile's worth of longitude anywhere within `miles` of the latitude. */
export const degreesEastPerMile = (lat: number, miles: number): number => {
  const nearestPole = Math.min(89, Math.abs(lat) + miles / MILES_PER_DEGREE);
  return 1 / (MILES_PER_DEGREE * Math.cos((nearestPole * Math.PI) / 180));
};

/** The cells with a ZIP that may hold a point within `miles`. */
export const cellsAround = ({ lat, lng }: Point, miles: number): number[] => {
  const north = miles / MILES_PER_DEGREE;
  const east = miles * degreesEastPerMile(lat, miles);
  const cells: number[] = [];
  for (let row = rowOf(lat - north); row <= rowOf(lat + north); row++) {
    for (let at = columnOf(lng - east); at <= columnOf(lng + east); at++) {
      cells.push(cellAt(row, at));
    }
  }
  return cells.filter(cell => populatedCells().has(cell));
};

export const zipsInCell = (cell: number): ZipArea[] =>
  (populatedCells().get(cell) ?? []).flatMap(
    zip => findZip(String(zip).padStart(5, '0')) ?? [],
  );
