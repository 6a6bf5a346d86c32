import { useFormatters } from '@vitrine/client';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { OptionSheet } from '../OptionSheet';
import { PickerField } from '../PickerField';
import type { FilterInputProps } from './FilterTextInput';

const DATE_ACTIONS = [
  { value: 'change', label: 'Choose another date', icon: 'calendar-outline' },
  { value: 'clear', label: 'Any date', icon: 'close-circle-outline' },
] as const;

/** A date from the system picker. A chosen date can be cleared again, which opens a range's end. */
export function FilterDateInput({ kind, text, onChangeText, ...fieldProps }: FilterInputProps) {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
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
        onPress={() => (date === null ? setIsPickerOpen(true) : setIsMenuOpen(true))}
      />
      <OptionSheet
        isOpen={isMenuOpen}
        title={fieldProps.label}
        options={DATE_ACTIONS}
        onSelect={(action) => (action === 'change' ? setIsPickerOpen(true) : onChangeText(''))}
        onClose={() => setIsMenuOpen(false)}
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
