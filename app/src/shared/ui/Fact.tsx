import styled from 'styled-components/native';
import { theme } from '../theme';
import { Txt } from './Txt';

type FactProps = { label: string; value: string };

/** A label with its value on the right, or below it when the line is too short. */
export const Fact = ({ label, value }: FactProps) => (
  <Line accessible>
    <Txt $tone="quiet">{label}</Txt>
    <Txt $variant="label">{value}</Txt>
  </Line>
);

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${theme.space.section}px;
`;
