import styled from 'styled-components/native';
import { theme } from '../theme';

type Spaced = { $gap?: keyof typeof theme.space };

export const Column = styled.View<Spaced>`
  gap: ${({ $gap }) => ($gap ? theme.space[$gap] : 0)}px;
`;

export const Row = styled.View<Spaced & { $wrap?: boolean; $spread?: boolean }>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  justify-content: ${({ $spread }) =>
    $spread ? 'space-between' : 'flex-start'};
  gap: ${({ $gap = 'edge' }) => theme.space[$gap]}px;
`;

/** Takes the room that its siblings leave. */
export const Fill = styled(Column)`
  flex: 1;
`;

/** Keeps content off the screen's edges, and readable on a tablet. */
export const Gutter = styled(Column)`
  width: 100%;
  max-width: ${theme.size.contentWidth}px;
  align-self: center;
  padding: 0 ${theme.space.edge}px;
`;

/** `$flush` is for rows, which bring their own padding. */
export const Card = styled.View<Spaced & { $flush?: boolean }>`
  background-color: ${theme.colors.card};
  border-radius: ${theme.radius.card}px;
  overflow: hidden;
  padding: ${({ $flush }) => ($flush ? 0 : theme.space.card)}px;
  gap: ${({ $flush, $gap = 'edge' }) => ($flush ? 0 : theme.space[$gap])}px;
`;

export const Divider = styled.View`
  height: 1px;
  margin: 0 ${theme.space.card}px;
  background-color: ${theme.colors.field};
`;
