// react-native-svg's browser types leave out SvgProps, on which Lucide's are built.
import type { SvgProps as PhoneSvgProps } from 'react-native-svg/lib/typescript/elements/Svg';

declare module 'react-native-svg' {
  interface SvgProps extends PhoneSvgProps {}
}
