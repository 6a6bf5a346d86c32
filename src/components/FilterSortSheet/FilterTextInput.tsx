import { useFormatters } from '@vitrine/client';
import { getCurrencySymbol, type FieldKind } from '@vitrine/domain';
import { useState } from 'react';
import { StyleSheet, type InputModeOptions } from 'react-native';
import { TextField } from '../TextField';

const INPUT_MODES: Partial<Record<FieldKind, InputModeOptions>> = {
  year: 'numeric',
  integer: 'numeric',
  money: 'decimal',
};

export interface FilterInputProps {
  kind: FieldKind;
  label: string;
  placeholder: string;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** Reads `text` only when it mounts: props arrive one commit late inside a `Sheet`. */
export function FilterTextInput({ kind, text, onChangeText, ...fieldProps }: FilterInputProps) {
  const { formatMoney } = useFormatters();
  const [value, setValue] = useState(text);
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      value={value}
      prefix={kind === 'money' && value !== '' ? getCurrencySymbol(formatMoney) : undefined}
      inputMode={INPUT_MODES[kind]}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      containerStyle={styles.field}
      onChangeText={(newValue) => {
        setValue(newValue);
        onChangeText(newValue);
      }}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
