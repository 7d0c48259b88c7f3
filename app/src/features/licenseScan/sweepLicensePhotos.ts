import BlobUtil from 'react-native-blob-util';
import { removePath } from '../../shared/device/folders';

export const LICENSE_PHOTO_FOLDER = `${BlobUtil.fs.dirs.CacheDir}/license-photos`;

/** Deletes any photo that was being read when the app last died. */
export const sweepLicensePhotos = (): Promise<void> =>
  removePath(LICENSE_PHOTO_FOLDER);
