import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';
import type { LineData } from 'react-native-vision-camera-ocr-plus';
import { ensureFolder, removePath } from '../../shared/device/folders';
import { randomId } from '../../shared/device/randomId';
import type { PlacedLine } from './readingOrder';
import { LICENSE_PHOTO_FOLDER } from './sweepLicensePhotos';

const JPEG_QUALITY = 90;

const placeLine = ({
  lineText: text,
  lineCornerPoints: [topLeft, , end, start] = [],
  lineFrame: { boundingCenterX, boundingCenterY, width, height },
}: LineData): PlacedLine => {
  if (topLeft && start && end) {
    const edge = Math.hypot(start.x - topLeft.x, start.y - topLeft.y);
    return { text, start, end, height: edge };
  }
  // Android may give no corners. The frame's own x and y are not its corner.
  const y = boundingCenterY + height / 2;
  return {
    text,
    start: { x: boundingCenterX - width / 2, y },
    end: { x: boundingCenterX + width / 2, y },
    height,
  };
};

/** Android's recogniser ignores EXIF, so the pixels themselves are turned. */
const saveUprightPhoto = async (output: CameraPhotoOutput, path: string) => {
  const photo = await output.capturePhoto({}, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  await image
    .saveToFileAsync(path, 'jpg', JPEG_QUALITY)
    .finally(() => image.dispose());
};

/** The recogniser takes only a file, which is deleted however this ends. */
export const readPhotoText = async (
  output: CameraPhotoOutput,
): Promise<PlacedLine[]> => {
  const path = `${LICENSE_PHOTO_FOLDER}/${randomId()}.jpg`;
  try {
    await ensureFolder(LICENSE_PHOTO_FOLDER);
    await saveUprightPhoto(output, path);
    const { blocks } = await PhotoRecognizer({ uri: path });
    return blocks.flatMap(block => block.lines.map(placeLine));
  } finally {
    await removePath(path);
  }
};
