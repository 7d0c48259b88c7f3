import type { SiteImport } from '@drug-test-ordering/contract';
import type { Database } from '../db/database';
import { replaceDirectory } from './directory';
import { readSiteList } from './list/readSiteList';

/** Replaces the whole directory, sample sites included, or changes nothing. */
export const importSites = async (
  db: Database,
  file: Buffer,
): Promise<SiteImport> => {
  const { sites, skipped, warnings } = await readSiteList(file);
  await replaceDirectory(db, sites);
  return { imported: sites.length, skipped, warnings };
};
