import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../apps/mobile/src/services/date-picker.ts';
import { InputBox } from '../../apps/mobile/src/ui/index.ts';

/** A text field that takes "Jan 10, 2027" or "Jan 10, 2027, 6:30 PM". */
export function FakeDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactElement {
  const pattern = mode === 'date' ? 'MMM d, yyyy' : 'MMM d, yyyy, h:mm a';

  function handleText(text: string): void {
    const date = parse(text, pattern, value);
    if (isValid(date)) onChange(date);
  }

  return <InputBox label={label} defaultValue={format(value, pattern)} onChangeText={handleText} />;
}
