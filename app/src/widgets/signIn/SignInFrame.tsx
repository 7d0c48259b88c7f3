import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { theme } from '../../shared/theme';
import { Gradient } from '../../shared/ui/Gradient';
import { IconBadge } from '../../shared/ui/IconBadge';
import { Column, Gutter } from '../../shared/ui/layout';
import { Txt } from '../../shared/ui/Txt';

// Keeps the button under the field above the keyboard too.
const KEYBOARD_CLEARANCE = 150;

type SignInFrameProps = { title: string; intro: string; children: ReactNode };

export const SignInFrame = ({ title, intro, children }: SignInFrameProps) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  return (
    <Ground>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Backdrop $top={insets.top}>
          <Gradient colors={theme.gradients.backdrop} diagonal />
          <IconBadge icon={ShieldCheck} tone="inverse" size={96} />
          <Txt $variant="title" $tone="inverse" $center>
            {t('appName')}
          </Txt>
        </Backdrop>
        <Panel $bottom={insets.bottom}>
          <Gutter $gap="card">
            <Column $gap="small">
              <Txt role="heading" $variant="title">
                {title}
              </Txt>
              <Txt $tone="quiet">{intro}</Txt>
            </Column>
            {children}
          </Gutter>
        </Panel>
      </KeyboardAwareScrollView>
    </Ground>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

const Ground = styled.View`
  flex: 1;
  background-color: ${theme.colors.card};
`;

const Backdrop = styled.View<{ $top: number }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${theme.space.section}px;
  padding: ${({ $top }) => $top + theme.space.card}px ${theme.space.card}px
    ${theme.radius.card + theme.space.card}px;
`;

const Panel = styled.View<{ $bottom: number }>`
  margin-top: ${-theme.radius.card}px;
  padding: ${theme.radius.card}px ${theme.space.small}px
    ${({ $bottom }) => $bottom + theme.space.card}px;
  border-top-left-radius: ${theme.radius.card}px;
  border-top-right-radius: ${theme.radius.card}px;
  background-color: ${theme.colors.card};
`;
