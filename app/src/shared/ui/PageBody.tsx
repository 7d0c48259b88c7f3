import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { Gutter } from './layout';

// Room above the keyboard for a field's error and the footer that rides on it.
const KEYBOARD_CLEARANCE = 120;

type PageBodyProps = {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** A screen's scrolling content, which keeps the focused field in sight. */
export const PageBody = ({ children, ref }: PageBodyProps) => (
  <KeyboardAwareScrollView
    ref={ref}
    // Lets a keyboard scroll a page that has no controls.
    tabIndex={0}
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    <Content $gap="section" $bottom={useSafeAreaInsets().bottom}>
      {children}
    </Content>
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

const Content = styled(Gutter)<{ $bottom: number }>`
  flex-grow: 1;
  padding-top: ${theme.space.tiny}px;
  padding-bottom: ${({ $bottom }) => Math.max($bottom, theme.space.section)}px;
`;
