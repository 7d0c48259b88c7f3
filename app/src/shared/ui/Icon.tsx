import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { theme } from '../theme';
import type { Tone } from '../theme';

type IconProps = {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  bold?: boolean;
};

export const Icon = ({
  icon: Outline,
  tone = 'ink',
  size = theme.size.icon,
  bold,
}: IconProps) => (
  <View aria-hidden>
    <Outline
      color={theme.tones[tone].hue}
      size={size}
      // The stroke scales with the icon, so a large one needs a finer line.
      strokeWidth={bold ? 2.5 : Math.min(1.5, 64 / size)}
    />
  </View>
);
