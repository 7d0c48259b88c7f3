import { EARTH_RADIUS_MILES, LIMITS } from '@drug-test-ordering/contract';
import type { Point, Service, Site } from '@drug-test-ordering/contract';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { MILES_PER_DEGREE, degreesEastPerMile } from './mapCells';
import { sitePosition, sites } from './schema';

type Filter = { services: Service[]; withSamples: boolean };

/**
 * The index orders by flat degrees, which is not quite the order of miles. But
 * the true nearest 30 are no farther away than the farthest of its first 30,
 * so only a box of that reach is ranked, however crowded the area is.
 */
export const nearestSites = async (
  db: Database,
  origin: Point,
  { services, withSamples }: Filter,
): Promise<Site[]> => {
  const { searchRadiusMiles: radius, sitesPerSearch: limit } = LIMITS;
  const x = sql`${(origin.lng + 360) % 360}::float8`;
  const y = sql`${origin.lat}::float8`;
  const wanted = sql`services @> ${`{${services}}`}::text[] and (${withSamples} or not sample)`;
  const miles = sql`${2 * EARTH_RADIUS_MILES}::float8 * asin(least(1, sqrt(
    sind((lat - ${y}) / 2) ^ 2 + cosd(lat) * cosd(${y}) * sind((lng - ${x}) / 2) ^ 2)))`;
  const east = sql`reach * ${degreesEastPerMile(origin.lat, radius)}`;
  const north = sql`reach / ${MILES_PER_DEGREE}`;

  // One JSON value is much quicker for either driver to decode than 30 rows.
  const [found] = await db.select({ list: sql<Site[] | null>`list` }).from(sql`(
    with flat_nearest as (
      select lat, lng from ${sites} where ${wanted}
      order by ${sitePosition} <-> point(${x}, ${y}) limit ${limit}
    ), bound as (
      select least(max(${miles}), ${radius}) + 0.01 as reach from flat_nearest
    ), nearest as (
      select ${sites} as site, id, ${miles} as miles from ${sites}
      where ${wanted} and ${sitePosition} <@ (
        select box(point(${x} - ${east}, ${y} - ${north}), point(${x} + ${east}, ${y} + ${north}))
        from bound)
      order by miles, id collate "C" limit ${limit}
    )
    select json_agg(site order by miles, id collate "C") as list
    from nearest where miles <= ${radius}
  ) as found`);
  return found?.list ?? [];
};
