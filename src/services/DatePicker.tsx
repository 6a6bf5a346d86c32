import DateTimePicker from '@react-native-community/datetimepicker';
import { convertToCalendarDate, convertToLocalDate } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { useTheme } from '../context/ThemeContext';
import type { DatePickerProps } from './types';

function getInitialDate(value: string | null): Date {
  return value === null ? new Date() : convertToLocalDate(value);
}

/** The end of the day, because the native pickers compare instants, not days. */
function getUpperBound(maximumDate: string | undefined): Date | undefined {
  return maximumDate === undefined ? undefined : new Date(`${maximumDate}T23:59:59`);
}

/** The Android component is itself a dialog with its own buttons. */
function AndroidDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  // A new `value` would reset the selection of the open dialog.
  const [initialDate] = useState(() => getInitialDate(value));
  return (
    <DateTimePicker
      mode="date"
      value={initialDate}
      maximumDate={getUpperBound(maximumDate)}
      onValueChange={(_event, date) => onSelect(convertToCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}

/** The iOS component is an inline calendar that also reports each change of month and year. */
function IosDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(() => getInitialDate(value));
  return (
    <Dialog onDismiss={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        maximumDate={getUpperBound(maximumDate)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="text" size="small" onPress={onDismiss} />
        <Button label="Done" size="small" onPress={() => onSelect(convertToCalendarDate(date))} />
      </View>
    </Dialog>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
