import styled from 'styled-components/native';
import { theme } from '../theme';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a radio group. */
  checked?: boolean;
  /** White, for a chip that lies on the page and not on a card. */
  onPage?: boolean;
};

export const Chip = ({ label, onPress, checked, onPage }: ChipProps) => {
  const idleFill = onPage ? theme.colors.card : theme.colors.field;
  return (
    <Pill
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={() => onPress()}
      $fill={checked ? theme.tones.accent.text : idleFill}
    >
      <Txt $variant="label" $tone={checked ? 'inverse' : 'ink'}>
        {label}
      </Txt>
    </Pill>
  );
};

const Pill = styled(Tappable)<{ $fill: string }>`
  min-height: ${theme.size.target}px;
  justify-content: center;
  padding: 0 ${theme.space.section}px;
  border-radius: ${theme.radius.control}px;
  background-color: ${({ $fill }) => $fill};
`;
