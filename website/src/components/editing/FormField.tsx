import { useValueSuggestions } from '@vitrine/client';
import { FIELDS_BY_NAME, type FieldName } from '@vitrine/domain';
import {
  useController,
  useWatch,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { TextAreaField, TextField, type TextFieldProps } from '../Field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values> & FieldName;
}

/** The text input of one entry of the field table, bound to a form. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const { control, name, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { label, kind } = FIELDS_BY_NAME[name];
  const fieldProps = { ...field, label, error: fieldState.error?.message };

  if (kind === 'longText') return <TextAreaField {...fieldProps} readOnly={props.readOnly} />;
  return <TextField {...fieldProps} {...inputProps} />;
}

/** A `FormField` that suggests the values already in use in the collection. */
export function SuggestingFormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const text = useWatch({ control: props.control, name: props.name });
  const suggestions = useValueSuggestions(props.name, text);
  return <FormField {...props} suggestions={suggestions.map(({ value }) => value)} />;
}
