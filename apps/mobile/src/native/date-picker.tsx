import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../services/date-picker.ts';
import { Button, useColors } from '../ui/index.ts';

function IosDatePicker({ label, mode, value, maximumDate, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={value}
      maximumDate={maximumDate}
      accentColor={colors.brand}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}

/** Android has dialogs only, one for the date and one for the time. */
function AndroidDatePicker({ mode, value, maximumDate, onChange }: DatePickerProps): ReactElement {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      // The time dialog has no maximum.
      onValueChange: (_event, dateTime) => onChange(min([dateTime, maximumDate ?? dateTime])),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'datetime' ? openTimeDialog(date) : onChange(date)),
    });
  }

  return (
    <Button
      variant="secondary"
      icon={CalendarBlankIcon}
      label={format(value, mode === 'date' ? 'PP' : 'PPp')}
      onPress={openDateDialog}
    />
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
