import type { CatalogEditor } from '@vitrine/client';
import type { CatalogFormValues } from '@vitrine/domain';
import { Fragment, useState } from 'react';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { ValueSuggestions } from '../../components/forms/ValueSuggestions';
import type { TextFieldProps } from '../../components/TextField';

type InputName = keyof CatalogFormValues;

const ROWS: InputName[][] = [
  ['title'],
  ['brand', 'line'],
  ['type', 'year'],
  ['edition', 'country'],
  ['manufacturer', 'stockNumber'],
  ['notes'],
];
const INPUT_ORDER = ROWS.flat();
const SUGGESTING_INPUTS: InputName[] = ['brand', 'line', 'type', 'country', 'manufacturer'];

// Autocorrection would rewrite the names of dolls and makers.
const NAME_INPUT_PROPS: Partial<TextFieldProps> = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
};
const INPUT_PROPS: Partial<Record<InputName, Partial<TextFieldProps>>> = {
  title: { ...NAME_INPUT_PROPS, isRequired: true },
  brand: { ...NAME_INPUT_PROPS, isRequired: true },
  year: { ...NAME_INPUT_PROPS, inputMode: 'numeric' },
  stockNumber: { ...NAME_INPUT_PROPS, autoCapitalize: 'characters' },
  notes: { multiline: true, hint: 'Every collector can read these.' },
};

interface CatalogTextFieldsProps {
  form: CatalogEditor['form'];
  isEditable: boolean;
}

export function CatalogTextFields({ form, isEditable }: CatalogTextFieldsProps) {
  // Not cleared on blur, which would remove a suggestion before its press arrives.
  const [lastFocusedName, setLastFocusedName] = useState<InputName | null>(null);

  function focusNextInput(name: InputName) {
    const nextName = INPUT_ORDER[INPUT_ORDER.indexOf(name) + 1];
    if (nextName) form.setFocus(nextName);
  }

  function renderSuggestions(names: InputName[]) {
    const name = names.find((candidate) => candidate === lastFocusedName);
    if (name === undefined || !SUGGESTING_INPUTS.includes(name)) return null;
    return (
      <ValueSuggestions
        control={form.control}
        name={name}
        onSelect={(value) =>
          form.setValue(name, value, { shouldDirty: true, shouldValidate: true })
        }
      />
    );
  }

  return ROWS.map((names) => (
    <Fragment key={names.join()}>
      <FieldRow>
        {names.map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            editable={isEditable}
            onFocus={() => setLastFocusedName(name)}
            onSubmitEditing={() => focusNextInput(name)}
            {...(INPUT_PROPS[name] ?? NAME_INPUT_PROPS)}
          />
        ))}
      </FieldRow>
      {renderSuggestions(names)}
    </Fragment>
  ));
}
