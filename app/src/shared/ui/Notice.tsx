import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { theme } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { Fill } from './layout';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Spoken at once by screen readers. Failures always are. */
  urgent?: boolean;
  /** Actions, under the text. */
  children?: ReactNode;
};

export const Notice = ({
  message,
  title,
  tone = 'accent',
  icon = ICONS[tone] ?? Info,
  urgent = tone === 'danger',
  children,
}: NoticeProps) => {
  useAnnouncement(urgent ? message : undefined);
  return (
    <Box $tone={tone} role={urgent ? 'alert' : undefined}>
      <Line>
        <Icon icon={icon} tone={tone} size={20} />
        <Fill>
          {title ? <Txt $variant="button">{title}</Txt> : null}
          <Txt $tone={tone === 'danger' ? tone : 'ink'}>{message}</Txt>
        </Fill>
      </Line>
      {children}
    </Box>
  );
};

const Box = styled.View<{ $tone: Tone }>`
  gap: ${theme.space.edge}px;
  padding: 14px ${theme.space.section}px;
  border-radius: ${theme.radius.control}px;
  background-color: ${({ $tone }) => theme.tones[$tone].tint};
`;

const Line = styled.View`
  flex-direction: row;
  gap: ${theme.space.edge}px;
`;
