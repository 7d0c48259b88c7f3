import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { theme } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Fill } from './layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type ListRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** A fact or a control on the right. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export const ListRow = ({
  icon,
  title,
  subtitle,
  tone = 'accent',
  trailing,
  onPress,
  disabled,
}: ListRowProps) => {
  const content = (
    <>
      <IconBadge icon={icon} tone={disabled ? 'quiet' : tone} />
      <Fill>
        <Txt $variant="row" $tone={disabled ? 'quiet' : 'ink'}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt $variant="subtitle" $tone="quiet">
            {subtitle}
          </Txt>
        ) : null}
      </Fill>
      {trailing}
    </>
  );
  return onPress ? (
    <ActionRow onPress={() => onPress()} disabled={disabled}>
      {content}
      <Icon icon={ChevronRight} tone="quiet" size={20} />
    </ActionRow>
  ) : (
    <PlainRow>{content}</PlainRow>
  );
};

export const rowShape = css`
  min-height: ${theme.size.row}px;
  flex-direction: row;
  align-items: center;
  gap: ${theme.space.edge}px;
  padding: ${theme.space.edge}px ${theme.space.section}px;
`;

const ActionRow = styled(Tappable)`
  ${rowShape}
`;

const PlainRow = styled.View`
  ${rowShape}
`;
