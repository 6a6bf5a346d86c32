import { FIELDS_BY_NAME, type FieldName } from '@vitrine/domain';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';

export interface FormFieldBinding<Values extends FieldValues, Fields> {
  control: Control<Values, unknown, Fields>;
  name: Path<Values> & FieldName;
}

/** A text field of a form, labelled from the field table. */
export function FormTextField<Values extends FieldValues, Fields>({
  control,
  name,
  ...fieldProps
}: FormFieldBinding<Values, Fields> & Partial<TextFieldProps>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      label={FIELDS_BY_NAME[name].label}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
