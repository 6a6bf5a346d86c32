import { useFormatters } from '@vitrine/client';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { PickerField } from '../PickerField';
import type { FilterInputProps } from './FilterTextInput';

/** A date from the system picker. A chosen date can be cleared again, which opens a range's end. */
export function FilterDateInput({ kind, text, onChangeText, ...fieldProps }: FilterInputProps) {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = text === '' ? null : text;

  return (
    <>
      <PickerField
        {...fieldProps}
        isLabelHidden
        icon="calendar-outline"
        valueText={date === null ? null : formatDate(date)}
        style={styles.field}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChangeText('')}
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChangeText(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
