import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

type Props<Typed extends FieldValues, Read> = TextBoxProps & {
  control: Control<Typed, unknown, Read>;
  name: FieldPathByValue<Typed, string>;
  hint?: string;
};

export const FormTextField = <Typed extends FieldValues, Read>({
  control,
  name,
  hint,
  ...props
}: Props<Typed, Read>): ReactElement => {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={props.label} error={fieldState.error?.message} hint={hint}>
      <TextBox
        {...props}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
      />
    </Field>
  );
};
