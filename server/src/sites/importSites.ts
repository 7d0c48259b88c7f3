import type { Site, SiteImport } from '@drug-test-ordering/contract';
import type { Database } from '../db/database';
import { replaceDirectory } from './directory';
import { EXPECTED_COLUMNS } from './list/columns';
import { readHeader, readRows, unusable } from './list/readRows';
import { readSite } from './list/readSite';
import { UnusableRow, quoted } from './list/rowNotes';

type SiteList = Omit<SiteImport, 'imported'> & { sites: Site[] };

export const readSiteList = async (file: Buffer): Promise<SiteList> => {
  const header = await readHeader(file);
  const list: SiteList = {
    sites: [],
    skipped: [],
    warnings: EXPECTED_COLUMNS.filter(name => !header.places.has(name)).map(
      name => ({
        row: header.row,
        reason: `There is no ${name} column, so it is blank for every site.`,
      }),
    ),
  };
  const rowById = new Map<string, number>();

  for await (const each of readRows(file, header)) {
    const { row } = each;
    const warnings: SiteImport['warnings'] = [];
    try {
      const site = readSite(each, reason => warnings.push({ row, reason }));
      const firstRow = rowById.get(site.id);
      if (firstRow) {
        throw new UnusableRow(
          `The id ${quoted(site.id)} is a duplicate of row ${firstRow}.`,
        );
      }
      rowById.set(site.id, row);
      list.sites.push(site);
      list.warnings.push(...warnings);
    } catch (error) {
      if (!(error instanceof UnusableRow)) {
        throw error;
      }
      list.skipped.push({ row, reason: error.message });
    }
  }

  if (list.sites.length === 0) {
    const [first] = list.skipped;
    throw unusable(
      first
        ? `No row is usable. Row ${first.row}: ${first.reason}`
        : 'The file has a header but no sites.',
    );
  }
  return list;
};

/** Replaces the whole directory, sample sites included, or changes nothing. */
export const importSites = async (
  db: Database,
  file: Buffer,
): Promise<SiteImport> => {
  const { sites, skipped, warnings } = await readSiteList(file);
  await replaceDirectory(db, sites);
  return { imported: sites.length, skipped, warnings };
};
