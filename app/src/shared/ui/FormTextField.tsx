import { useMemo, useRef } from 'react';
import type { ReactNode } from 'react';
import { useField } from 'react-final-form';
import type { TextInput } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { InputPill } from './InputPill';
import type { InputPillProps } from './InputPill';
import { Fill, Row } from './layout';

type FormTextFieldProps = Omit<InputPillProps, 'ref'> & {
  name: string;
  hint?: string;
  aside?: string;
  /** A refusal from the server, shown like the field's own errors. */
  refusal?: string;
  /** Rewrites the text on leaving the field, to show how it was understood. */
  tidy?: (typed: string) => string;
  /** A button to the right of the input. */
  action?: ReactNode;
};

export const FormTextField = ({
  name,
  hint,
  aside,
  refusal,
  tidy,
  action,
  ...pill
}: FormTextFieldProps) => {
  const inputRef = useRef<TextInput>(null);
  const data = useMemo(() => ({ focus: () => inputRef.current?.focus() }), []);
  const { input, meta } = useField<string>(name, { data });
  const error: string | undefined = (meta.touched && meta.error) || refusal;
  const leave = () => {
    // Passing through an empty field is not yet a mistake.
    if (input.value) {
      input.onChange(tidy?.(input.value) ?? input.value);
      input.onBlur();
    }
  };
  return (
    <FieldFrame label={pill.label} error={error} hint={hint} aside={aside}>
      <Row $gap="small">
        <Fill>
          <InputPill
            {...pill}
            ref={inputRef}
            value={input.value}
            invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            onChangeText={input.onChange}
            onBlur={leave}
          />
        </Fill>
        {action}
      </Row>
    </FieldFrame>
  );
};
