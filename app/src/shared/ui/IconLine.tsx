import type { LucideIcon } from 'lucide-react-native';
import styled from 'styled-components/native';
import { theme } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { Txt } from './Txt';

type IconLineProps = { icon: LucideIcon; text: string; tone?: Tone };

export const IconLine = ({ icon, text, tone = 'quiet' }: IconLineProps) => (
  <Line>
    <Icon icon={icon} tone={tone} size={theme.type.subtitle.line} />
    <Txt $variant="subtitle" $tone={tone}>
      {text}
    </Txt>
  </Line>
);

const Line = styled.View`
  flex-direction: row;
  gap: ${theme.space.small}px;
`;
