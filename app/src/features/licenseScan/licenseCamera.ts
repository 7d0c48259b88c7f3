import type { ReactNode } from 'react';
import type { PlacedLine } from './readingOrder';

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

/** What the phone's camera and the browser's both offer the scanner. */
export type LicenseCamera = {
  status: CameraStatus;
  /** Fills its parent. */
  preview: ReactNode;
  /** Takes a photo and reads its text. No image outlives the call. */
  readText: () => Promise<PlacedLine[]>;
  /** Phone only. */
  openSettings?: () => void;
  /** Browser only: gives a reader of the chosen photo, or null if none was chosen. */
  choosePhoto?: () => Promise<LicenseCamera['readText'] | null>;
};
