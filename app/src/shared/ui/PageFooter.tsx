import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { Gutter } from './layout';

type PageFooterProps = {
  /** Lets the keyboard cover it. */
  staysDown?: boolean;
  children: ReactNode;
};

/** Holds the main action under the thumb: above the home bar, or above the keyboard. */
export const PageFooter = ({ staysDown, children }: PageFooterProps) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={!staysDown} offset={{ opened: bottom }}>
      <Shelf $gap="small" $bottom={bottom}>
        {children}
      </Shelf>
    </KeyboardStickyView>
  );
};

const Shelf = styled(Gutter)<{ $bottom: number }>`
  padding-top: ${theme.space.edge}px;
  padding-bottom: ${({ $bottom }) => $bottom + theme.space.edge}px;
  background-color: ${theme.colors.page};
`;
