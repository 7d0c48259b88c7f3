import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { ensureFolder, removePath } from './folders';
import { randomId } from './randomId';
import { takeTurns } from './takeTurns';
import { DOWNLOAD_STALL_MS } from './twins';
import type { PdfFile } from './twins';

export type { PdfFile };

const { fs } = BlobUtil;
const TEMPORARY_FOLDER = `${fs.dirs.CacheDir}/documents`;
const PASSPORT_FOLDER = `${fs.dirs.DocumentDir}/passport`;

// A copy still under way must not outlive a sign-out or lose its source.
const inTurn = takeTurns();

const fileAt = (path: string): PdfFile => ({
  uri: `file://${encodeURI(path)}`,
});
const pathOf = ({ uri }: PdfFile): string =>
  decodeURI(uri.slice('file://'.length));
const passportPath = (orderId: string): string =>
  `${PASSPORT_FOLDER}/${encodeURIComponent(orderId)}.pdf`;

const newTemporaryPath = async (): Promise<string> => {
  await ensureFolder(TEMPORARY_FOLDER);
  return `${TEMPORARY_FOLDER}/${randomId()}.pdf`;
};

export const downloadPdf = async (url: string): Promise<PdfFile> => {
  const path = await inTurn(newTemporaryPath);
  const download = BlobUtil.config({ path }).fetch('GET', url);
  // On Android the library's own time-out stops at connecting.
  const startStallTimer = () =>
    setTimeout(() => download.cancel(), DOWNLOAD_STALL_MS);
  let stallTimer = startStallTimer();
  download.progress(() => {
    clearTimeout(stallTimer);
    stallTimer = startStallTimer();
  });
  try {
    const { status } = (await download).info();
    if (status !== 200) {
      throw new Error(`The document's download answered ${status}.`);
    }
    return fileAt(path);
  } catch (error) {
    await removePath(path);
    throw error;
  } finally {
    clearTimeout(stallTimer);
  }
};

export const discardPdf = (file: PdfFile): Promise<void> =>
  inTurn(async () => {
    const path = pathOf(file);
    if (path.startsWith(`${TEMPORARY_FOLDER}/`)) {
      await removePath(path);
    }
  });

export const keepPassport = (orderId: string, file: PdfFile): Promise<void> =>
  inTurn(async () => {
    // Copied first, so that a full disk costs the new passport and not the old.
    const copy = await newTemporaryPath();
    await fs.cp(pathOf(file), copy);
    await removePath(PASSPORT_FOLDER);
    await ensureFolder(PASSPORT_FOLDER);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(PASSPORT_FOLDER);
    }
    await fs.mv(copy, passportPath(orderId));
  });

export const keptPassport = (orderId: string): Promise<PdfFile | null> =>
  inTurn(async () => {
    const path = passportPath(orderId);
    return (await fs.exists(path)) ? fileAt(path) : null;
  });

export const forgetPassport = (): Promise<void> =>
  inTurn(() => removePath(PASSPORT_FOLDER));

export const sweepTemporaryPdfs = (): Promise<void> =>
  inTurn(() => removePath(TEMPORARY_FOLDER));
