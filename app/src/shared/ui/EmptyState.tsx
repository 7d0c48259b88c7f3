import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Txt } from './Txt';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) => (
  <Middle>
    <Icon icon={icon} tone="quiet" size={64} />
    <Words $gap="tiny" aria-live="polite">
      <Txt $variant="header" $center>
        {title}
      </Txt>
      {message ? (
        <Txt $tone="quiet" $center>
          {message}
        </Txt>
      ) : null}
    </Words>
    {children}
  </Middle>
);

const Middle = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${theme.space.section}px;
  padding: 32px ${theme.space.card}px;
`;

const Words = styled(Column)`
  max-width: 300px;
`;
