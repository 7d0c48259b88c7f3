import type { LucideIcon } from 'lucide-react-native';
import styled from 'styled-components/native';
import { theme } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  tinted?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  tone = 'ink',
  tinted,
}: IconButtonProps) => (
  <Disc
    aria-label={label}
    onPress={() => onPress()}
    $fill={tinted ? theme.tones[tone].tint : theme.colors.clear}
  >
    <Icon icon={icon} tone={tone} />
  </Disc>
);

const Disc = styled(Tappable)<{ $fill: string }>`
  width: ${theme.size.target}px;
  height: ${theme.size.target}px;
  border-radius: ${theme.size.target / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ $fill }) => $fill};
`;
