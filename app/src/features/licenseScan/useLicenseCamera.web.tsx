import { useCallback, useRef, useState } from 'react';
import type { CameraStatus, LicenseCamera } from './licenseCamera';
import { readImageText } from './readImageText.web';

const openCamera = async (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1440 },
  });

const choosePhoto: LicenseCamera['choosePhoto'] = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? () => readImageText(file) : null);
    };
    input.click();
  });

export const useLicenseCamera = (): LicenseCamera => {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const shownVideo = useRef<HTMLVideoElement>(null);

  const runWhileShown = useCallback((video: HTMLVideoElement) => {
    shownVideo.current = video;
    const opening = openCamera().then(
      stream => (video.srcObject = stream),
      (error: Error) =>
        setStatus(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      shownVideo.current = null;
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  return {
    status,
    preview: (
      <video
        ref={runWhileShown}
        autoPlay
        muted
        playsInline
        style={FILL}
        onPlaying={() => setStatus('ready')}
      />
    ),
    readText: async () =>
      shownVideo.current ? readImageText(shownVideo.current) : [],
    choosePhoto,
  };
};

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;
