import styled from 'styled-components/native';
import { theme } from '../theme';
import type { Tone } from '../theme';
import { Txt } from './Txt';

type TagProps = { label: string; tone: Tone };

/** A status chip. */
export const Tag = ({ label, tone }: TagProps) => (
  <Capsule $tone={tone}>
    <Txt $variant="caption" $tone={tone}>
      {label}
    </Txt>
  </Capsule>
);

const Capsule = styled.View<{ $tone: Tone }>`
  max-width: 100%;
  padding: ${theme.space.tiny}px 10px;
  border-radius: ${theme.radius.control}px;
  background-color: ${({ $tone }) => theme.tones[$tone].tint};
`;
