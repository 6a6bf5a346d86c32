import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { convertToCalendarDate, convertToLocalDate } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { useEffect, useEffectEvent, useState } from 'react';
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

/** The library's Android component is not used: each render would reset the dialog's selection. */
function AndroidDatePicker(props: DatePickerProps) {
  const handleSelect = useEffectEvent(props.onSelect);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(props.value),
      maximumDate: getUpperBound(props.maximumDate),
      onValueChange: (_event, date) => handleSelect(convertToCalendarDate(date)),
      onDismiss: () => handleDismiss(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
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
