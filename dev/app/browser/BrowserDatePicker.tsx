import { convertToCalendarDate } from '@vitrine/domain';
import { useState } from 'react';
import { Button } from '../../../src/components/Button';
import { Dialog } from '../../../src/components/Dialog';
import type { DatePickerProps } from '../../../src/services/types';

export function BrowserDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(() => value ?? convertToCalendarDate(new Date()));
  return (
    <Dialog onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Date picker"
        value={date}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ padding: 12, fontSize: 17 }}
      />
      <Button label="Done" disabled={date === ''} onPress={() => onSelect(date)} />
    </Dialog>
  );
}
