import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { css } from 'styled-components/native';
import { theme } from '../theme';
import { Icon } from './Icon';

export type InputPillProps = TextInputProps & {
  label: string;
  icon?: LucideIcon;
  invalid?: boolean;
  /** White, for an input that lies on the page and not on a card. */
  onPage?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export const InputPill = ({
  label,
  icon,
  invalid,
  onPage,
  trailing,
  onFocus,
  onBlur,
  ...input
}: InputPillProps) => {
  const [isFocused, setFocused] = useState(false);
  return (
    <Pill $invalid={invalid} $focused={isFocused} $onPage={onPage}>
      {icon && <Icon icon={icon} tone="quiet" size={20} />}
      <Input
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={theme.largestTextScale}
        placeholderTextColor={theme.tones.quiet.text}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </Pill>
  );
};

export type PillState = {
  $invalid?: boolean;
  $focused?: boolean;
  $onPage?: boolean;
};

const ringColor = ({ $invalid, $focused }: PillState): string => {
  if ($invalid) {
    return theme.tones.danger.hue;
  }
  return $focused ? theme.colors.focus : theme.colors.clear;
};

export const pillShape = css<PillState>`
  min-height: ${theme.size.control}px;
  flex-direction: row;
  align-items: center;
  gap: ${theme.space.small}px;
  padding-left: 14px;
  border-radius: ${theme.radius.control}px;
  border-width: 2px;
  border-color: ${ringColor};
  background-color: ${({ $onPage }) =>
    $onPage ? theme.colors.card : theme.colors.field};
`;

const Pill = styled.View<PillState>`
  ${pillShape}
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 88 : theme.size.target)}px;
  padding: 10px 14px 10px 0;
  font-family: ${theme.type.input.font};
  font-size: ${theme.type.input.size}px;
  color: ${theme.tones.ink.text};
  vertical-align: ${({ multiline }) => (multiline ? 'top' : 'middle')};
  outline-style: solid;
  outline-width: 0;
`;
