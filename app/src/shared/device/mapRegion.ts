import type { Point } from '@drug-test-ordering/contract';

const MARGIN = 1.4;
// About two miles, so that one site next door does not zoom to a rooftop.
const SMALLEST_SPAN = 0.03;

/** Degrees east of `from`, the short way round: the Aleutians cross 180°. */
export const degreesEast = (from: number, to: number): number =>
  ((to - from + 540) % 360) - 180;

const extent = (offsets: number[]) => {
  const least = Math.min(0, ...offsets);
  const most = Math.max(0, ...offsets);
  return {
    middle: (least + most) / 2,
    span: Math.max((most - least) * MARGIN, SMALLEST_SPAN),
  };
};

/** The part of the map that shows the origin and every site, with a margin. */
export const regionAround = (origin: Point, sites: Point[]) => {
  const north = extent(sites.map(site => site.lat - origin.lat));
  const east = extent(sites.map(site => degreesEast(origin.lng, site.lng)));
  return {
    latitude: origin.lat + north.middle,
    longitude: degreesEast(0, origin.lng + east.middle),
    latitudeDelta: north.span,
    longitudeDelta: east.span,
  };
};
