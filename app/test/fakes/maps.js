import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const Marker = props => <View testID="map-pin" {...props} />;
export const Circle = () => null;

export default function MapView(props) {
  return <View testID="map" {...props} />;
}
