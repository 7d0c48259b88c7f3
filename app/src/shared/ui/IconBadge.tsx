import type { LucideIcon } from 'lucide-react-native';
import styled from 'styled-components/native';
import { theme } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';

type IconBadgeProps = { icon: LucideIcon; tone?: Tone; size?: number };

export const IconBadge = ({
  icon,
  tone = 'accent',
  size = theme.size.control,
}: IconBadgeProps) => (
  <Disc $tone={tone} $size={size}>
    <Icon icon={icon} tone={tone} size={size / 2} />
  </Disc>
);

const Disc = styled.View<{ $tone: Tone; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ $tone }) => theme.tones[$tone].tint};
  align-items: center;
  justify-content: center;
`;
