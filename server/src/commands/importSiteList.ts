import { readFile } from 'node:fs/promises';
import { LIMITS } from '@drug-test-ordering/contract';
import type { ErrorReply, SiteImport } from '@drug-test-ordering/contract';
import {
  localOrigin,
  readSettings,
  sandboxSettingsSchema,
  SetupError,
} from '../core/settings';
import { readSecrets } from '../sandbox/secrets';

/** Finds the server from the same settings that it was started with. */
export const importSiteList = async (file: string): Promise<void> => {
  const { PUBLIC_URL, HOST, PORT, ADMIN_TOKEN, DATA_DIR } = readSettings(
    sandboxSettingsSchema,
    process.env,
  );
  const origin = PUBLIC_URL ?? localOrigin(HOST, PORT);
  const token = ADMIN_TOKEN ?? (await readSecrets(DATA_DIR))?.ADMIN_TOKEN;
  if (!token) {
    throw new SetupError(
      "Set ADMIN_TOKEN, or DATA_DIR to a running sandbox's folder.",
    );
  }
  const body = await readFile(file).catch(error => {
    throw new SetupError(`Cannot read ${file} (${error.code}).`);
  });
  if (body.length > LIMITS.siteListBytes) {
    throw new SetupError(
      'Nothing was imported. The file is larger than 20 MB.',
    );
  }
  const response = await fetch(`${origin}/admin/sites`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'text/csv' },
    body,
  }).catch(() => {
    throw new SetupError(
      `No server answered at ${origin}. Start it, or set PUBLIC_URL.`,
    );
  });
  if (!response.ok) {
    const refusal = (await response
      .json()
      .catch(() => null)) as ErrorReply | null;
    throw new SetupError(
      refusal
        ? `Nothing was imported. ${refusal.message}`
        : `${origin} answered ${response.status}.`,
    );
  }

  const { imported, skipped, warnings } = (await response.json()) as SiteImport;
  skipped.forEach(({ row, reason }) =>
    console.log(`Row ${row} skipped: ${reason}`),
  );
  warnings.forEach(({ row, reason }) =>
    console.log(`Row ${row} warning: ${reason}`),
  );
  console.log(
    `Imported: ${imported}. Skipped: ${skipped.length}. Warnings: ${warnings.length}.`,
  );
};
