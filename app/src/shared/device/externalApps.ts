import type { Site } from '@drug-test-ordering/contract';
import { Linking, Platform } from 'react-native';

const directionsUrl = ({ address, lat, lng, sample }: Site): string => {
  // An imported site's point may be only its ZIP's centre, so its address
  // leads to the door more surely. A sample site's address does not exist.
  const destination = encodeURIComponent(sample ? `${lat},${lng}` : address);
  switch (Platform.OS) {
    case 'ios':
      return `https://maps.apple.com/?daddr=${destination}`;
    case 'android':
      return `geo:0,0?q=${destination}`;
    default:
      return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
  }
};

export const openDirections = async (site: Site): Promise<void> => {
  await Linking.openURL(directionsUrl(site));
};

/** An extension is dialled after a pause, which a comma stands for. */
export const dialPhone = async (phone: string): Promise<void> => {
  const digits = phone
    .replace(/,/g, '')
    .replace(/(extension|ext|x|#)\W*(?=\d+\s*$)/i, ',')
    .replace(/[^\d+,]/g, '');
  await Linking.openURL(`tel:${digits}`);
};
