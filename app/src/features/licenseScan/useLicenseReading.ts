import { useEffect, useRef, useState } from 'react';
import { reportCrash } from '../../shared/device/crashReports';
import type { LicenseCamera } from './licenseCamera';
import { parseLicenseText } from './parseLicenseText';
import type { LicenseFields } from './parseLicenseText';
import { inReadingOrder } from './readingOrder';

type ReadingState = 'idle' | 'reading' | 'unreadable' | 'failed';

/** Turns one photo at a time into fields. One still being read on leaving is dropped. */
export const useLicenseReading = (onRead: (fields: LicenseFields) => void) => {
  const [state, setState] = useState<ReadingState>('idle');
  const isWanted = useRef(false);

  useEffect(
    () => () => {
      isWanted.current = false;
    },
    [],
  );

  const read = async (readText: LicenseCamera['readText']): Promise<void> => {
    if (isWanted.current) {
      return;
    }
    isWanted.current = true;
    setState('reading');
    try {
      const fields = parseLicenseText(inReadingOrder(await readText()));
      const isLicense = Object.values(fields).some(Boolean);
      setState(isLicense ? 'idle' : 'unreadable');
      if (isLicense && isWanted.current) {
        onRead(fields);
      }
    } catch (error) {
      reportCrash(error);
      setState('failed');
    } finally {
      isWanted.current = false;
    }
  };

  return { state, read };
};
