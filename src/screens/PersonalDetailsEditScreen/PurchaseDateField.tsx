import { useFormatters } from '@vitrine/client';
import { FIELDS_BY_NAME } from '@vitrine/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { PickerField } from '../../components/PickerField';
import { useServices } from '../../context/ServicesContext';
import type { PersonalFieldProps } from './personalFieldProps';

export function PurchaseDateField({ control, isEditable }: PersonalFieldProps) {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'purchaseDate' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = field.value || null;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(selectedDate: string) {
    setIsPickerOpen(false);
    field.onChange(selectedDate);
  }

  return (
    <View>
      <PickerField
        label={FIELDS_BY_NAME.purchaseDate.label}
        valueText={date && formatDate(date)}
        icon="calendar-outline"
        error={fieldState.error?.message}
        disabled={!isEditable}
        onPress={openPicker}
        onClear={() => field.onChange('')}
      />
      {isPickerOpen && (
        <DatePicker value={date} onSelect={selectDate} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}
