import {
  LIMITS,
  siteImportSchema,
  siteQuerySchema,
  siteSearchSchema,
} from '@drug-test-ordering/contract';
import type { Routes } from '../http/Routes';
import { findSites } from './findSites';
import { importSites } from './importSites';

export const siteSearchRoutes: Routes = (http, { db, settings }) => {
  http.get(
    '/sites',
    {
      schema: {
        summary: 'Collection sites near a point or a ZIP code',
        querystring: siteQuerySchema,
        response: { 200: siteSearchSchema },
      },
    },
    request => findSites(db, request.query, settings),
  );
};

export const siteImportRoutes: Routes = (http, { db }) => {
  // Tools label a CSV in many ways; the importer judges it by its content.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  http.post(
    '/admin/sites',
    {
      bodyLimit: LIMITS.siteListBytes,
      schema: {
        summary: 'Replace the site directory',
        description: 'The body is a `text/csv` file.',
        response: { 200: siteImportSchema },
      },
    },
    request =>
      importSites(db, (request.body as Buffer | undefined) ?? Buffer.alloc(0)),
  );
};
