import { useState } from 'react';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

interface SelectProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Select<Value>({ options, value, onChange, ...fieldProps }: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
