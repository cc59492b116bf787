import type { ComponentType } from 'react';

export type DatePickerProps = {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
};

export type DatePicker = ComponentType<DatePickerProps>;
