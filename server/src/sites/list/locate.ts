// Where a listed site is: its ZIP, its coordinates and so its time zone.
import { milesBetween } from '@drug-test-ordering/contract';
import type { Point, Site } from '@drug-test-ordering/contract';
import { cellsAround, zipsInCell } from '../mapCells';
import { timeZoneAt } from '../timeZones';
import { findZip } from '../zipCodes';
import type { ZipArea } from '../zipCodes';
import type { Cells } from './columns';
import { UnusableRow, quoted } from './notes';
import type { Warn } from './notes';

const FARTHEST_FROM_ZIP_MILES = 100;

/** Takes ZIP+4, and restores the zeros that a spreadsheet dropped. */
export const readZip = (cell: string, state: string): string => {
  const [, digits] =
    /^(\d{3,5})(?: ?[\p{Pd} ] ?\d{4}|\.0+)?$/u.exec(cell) ??
    /^(\d{3,5})\d{4}$/.exec(cell) ??
    [];
  const zip = digits?.padStart(5, '0');
  // Outside the states whose ZIPs start with 0, a short one is a slip.
  if (!zip || (zip !== digits && !findZip(zip)?.town.endsWith(state))) {
    throw new UnusableRow(
      cell ? `The ZIP ${quoted(cell)} is not 5 digits.` : 'The ZIP is missing.',
    );
  }
  return zip;
};

const DEGREES =
  /^([-+−–(]?)(\d{1,3}(?:[.,]\d+)?(?:E[-+]?\d+)?) ?°? ?([-NSEW)]?)$/i;

/** A spreadsheet's number formats write -96.8 as `(96.8)` or `96.8-` too. */
const readDegrees = (cell: string, limit: number): number | undefined => {
  const [, before = '', digits, after = ''] = DEGREES.exec(cell) ?? [];
  const size = Number(digits?.replace(',', '.'));
  const isNegative = /[-−–(SW]/i.test(before + after);
  return size <= limit ? size * (isNegative ? -1 : 1) : undefined;
};

const readPoint = (cells: Cells): Point | undefined => {
  const lat = readDegrees(cells.latitude, 90);
  const lng = readDegrees(cells.longitude, 180);
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
};

const isNearAnyZip = (point: Point): boolean =>
  [0, FARTHEST_FROM_ZIP_MILES].some(reach =>
    cellsAround(point, reach).some(cell =>
      zipsInCell(cell).some(
        area => milesBetween(area, point) <= FARTHEST_FROM_ZIP_MILES,
      ),
    ),
  );

type Place = Pick<Site, 'lat' | 'lng' | 'timezone'>;

/** A site offshore keeps the time of its ZIP. */
const placeAt = ({ lat, lng }: Point, area?: ZipArea): Place | undefined => {
  const timezone = timeZoneAt({ lat, lng }) ?? (area && timeZoneAt(area));
  return timezone ? { lat, lng, timezone } : undefined;
};

/** The place that the coordinates give, or else what is wrong with them. */
const placeGiven = (cells: Cells, area?: ZipArea): Place | string => {
  const point = readPoint(cells);
  if (!point) {
    return cells.latitude && cells.longitude ? 'not readable' : 'missing';
  }
  const miles = area ? milesBetween(area, point) : 0;
  if (miles > FARTHEST_FROM_ZIP_MILES) {
    return `${Math.ceil(miles)} miles from the ZIP`;
  }
  return (
    ((area || isNearAnyZip(point)) && placeAt(point, area)) || 'outside the US'
  );
};

export const locate = (cells: Cells, zip: string, warn: Warn): Place => {
  const area = findZip(zip);
  const given = placeGiven(cells, area);
  if (typeof given !== 'string') {
    if (!area) {
      warn(`ZIP ${zip} is not known, so the coordinates were not checked.`);
    }
    return given;
  }
  const center = area && placeAt(area);
  if (!center) {
    throw new UnusableRow(
      `ZIP ${zip} is not known and the coordinates are ${given}.`,
    );
  }
  warn(`The coordinates are ${given}, so the center of ZIP ${zip} is used.`);
  return center;
};
