import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { OfflineBanner } from './OfflineBanner';
import { TopBar } from './TopBar';
import type { TopBarProps } from './TopBar';

type PageProps = TopBarProps & { children: ReactNode };

/** A screen's frame: clear of the status bar, with its header and the offline banner. */
export const Page = ({ children, ...topBar }: PageProps) => (
  <Ground $top={useSafeAreaInsets().top}>
    <TopBar {...topBar} />
    <OfflineBanner />
    {children}
  </Ground>
);

const Ground = styled.View<{ $top: number }>`
  flex: 1;
  padding-top: ${({ $top }) => $top}px;
  background-color: ${theme.colors.page};
`;
