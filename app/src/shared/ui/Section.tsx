import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { Column } from './layout';
import { Txt } from './Txt';

type SectionProps = { title: string; children: ReactNode };

export const Section = ({ title, children }: SectionProps) => (
  <Column $gap="small">
    <Heading role="heading" $variant="label" $tone="quiet">
      {title}
    </Heading>
    {children}
  </Column>
);

const Heading = styled(Txt)`
  padding: 0 ${theme.space.card}px;
`;
