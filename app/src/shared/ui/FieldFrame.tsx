import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { Column, Row } from './layout';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

type FieldFrameProps = {
  label: string;
  error?: string;
  /** Takes the error's place while there is none. */
  hint?: string;
  /** A small fact beside the label, such as a character count. */
  aside?: string;
  children: ReactNode;
};

/** A label above a control, and room below so that an error moves nothing. */
export const FieldFrame = ({
  label,
  error,
  hint,
  aside,
  children,
}: FieldFrameProps) => {
  useAnnouncement(error);
  return (
    <Column $gap="tiny">
      <Line $spread>
        <Txt $variant="label">{label}</Txt>
        {aside ? (
          <Txt $variant="caption" $tone="quiet">
            {aside}
          </Txt>
        ) : null}
      </Line>
      {children}
      <Line>
        <Txt
          role={error ? 'alert' : undefined}
          $variant="caption"
          $tone={error ? 'danger' : 'quiet'}
        >
          {error ?? hint}
        </Txt>
      </Line>
    </Column>
  );
};

const Line = styled(Row)`
  min-height: 20px;
  align-items: flex-start;
  padding: 0 ${theme.space.tiny}px;
`;
