import styled from 'styled-components/native';
import { theme } from '../theme';
import type { TextVariant, Tone } from '../theme';

type TxtProps = { $variant?: TextVariant; $tone?: Tone; $center?: boolean };

export const Txt = styled.Text<TxtProps>(
  ({ $variant = 'body', $tone = 'ink', $center }) => `
    flex-shrink: 1;
    font-family: ${theme.type[$variant].font};
    font-size: ${theme.type[$variant].size}px;
    line-height: ${theme.type[$variant].line}px;
    color: ${theme.tones[$tone].text};
    text-align: ${$center ? 'center' : 'left'};
  `,
);
