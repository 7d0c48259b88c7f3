import styled from 'styled-components/native';
import { Txt } from '../../shared/ui/Txt';

type LargeAddressProps = { address: string };

/** Breaks before the @ when it must, so that the domain is read in one piece. */
export const LargeAddress = ({ address }: LargeAddressProps) => {
  const at = address.indexOf('@');
  return (
    <Line accessible role="heading" aria-label={address}>
      <Txt $variant="title" $center>
        {address.slice(0, at)}
      </Txt>
      <Txt $variant="title" $tone="accent" $center>
        {address.slice(at)}
      </Txt>
    </Line>
  );
};

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
`;
