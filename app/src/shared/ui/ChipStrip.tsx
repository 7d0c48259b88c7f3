import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { Row } from './layout';

type ChipStripProps = {
  label: string;
  role: ViewProps['role'];
  /** The parent's padding, which the strip scrolls across. */
  bleed: number;
  children: ReactNode;
};

export const ChipStrip = ({ label, role, bleed, children }: ChipStripProps) => (
  <Scroller
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    $bleed={bleed}
  >
    <Chips role={role} aria-label={label} $gap="small" $bleed={bleed}>
      {children}
    </Chips>
  </Scroller>
);

const Scroller = styled.ScrollView<{ $bleed: number }>`
  flex-grow: 0;
  margin: 0 ${({ $bleed }) => -$bleed}px;
`;

const Chips = styled(Row)<{ $bleed: number }>`
  padding: 0 ${({ $bleed }) => $bleed}px;
`;
