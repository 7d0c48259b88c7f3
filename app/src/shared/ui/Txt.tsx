import styled from 'styled-components/native';
import { theme } from '../theme';
import type { TextVariant, Tone } from '../theme';

type TxtProps = { $variant?: TextVariant; $tone?: Tone; $center?: boolean };

export const Txt = styled.Text.attrs<TxtProps>(props => ({
  maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? theme.largestTextScale,
}))(
  ({ $variant = 'body', $tone = 'ink', $center }) => `
    flex-shrink: 1;
    min-width: 0;
    max-width: 100%;
    font-family: ${theme.type[$variant].font};
    font-size: ${theme.type[$variant].size}px;
    line-height: ${theme.type[$variant].line}px;
    color: ${theme.tones[$tone].text};
    text-align: ${$center ? 'center' : 'left'};
  `,
);
