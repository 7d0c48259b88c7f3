import { existsSync, readFileSync } from 'node:fs';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';

const readPdf = uri => {
  const path = decodeURIComponent(uri.replace('file://', ''));
  const bytes = existsSync(path) && readFileSync(path);
  return bytes && bytes.toString('latin1', 0, 5) === '%PDF-' ? bytes : null;
};

export default function Pdf({ source, onError }) {
  const bytes = useMemo(() => readPdf(source.uri), [source.uri]);
  const fail = useEffectEvent(() => onError(new Error('Load pdf failed.')));
  useEffect(() => {
    if (!bytes) {
      fail();
    }
  }, [bytes]);
  return bytes && <View testID="pdf" source={source} bytes={bytes} />;
}
