import { MAX_LOG_NOTE_LENGTH } from '@alpha-gal/api';
import { xor } from 'es-toolkit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { useCurrentDate, useServices } from '../../../services/index.ts';
import { Column, Field, FilterChip, IconButton, Row, StackHeader, TextField } from '../../../ui/index.ts';

/** `onDelete` is absent for a new entry. */
export function EntryFormHeader({ title, onDelete }: { title: string; onDelete?: () => void }): ReactElement {
  return (
    <StackHeader title={title}>
      {onDelete && <IconButton icon={TrashIcon} label="Delete" onPress={onDelete} />}
    </StackHeader>
  );
}

type TextValueProps = { label: string; value: string; onChange: (value: string) => void };

/** `value` is an ISO time. */
export function TimeField({ label, value, onChange }: TextValueProps): ReactElement {
  const { DatePicker } = useServices();
  return (
    <Field label={label}>
      <DatePicker
        label={label}
        mode="datetime"
        value={new Date(value)}
        maximumDate={useCurrentDate()}
        onChange={(date) => onChange(date.toISOString())}
      />
    </Field>
  );
}

export function NoteField({ onChange, ...props }: TextValueProps & { placeholder: string }): ReactElement {
  return <TextField multiline maxLength={MAX_LOG_NOTE_LENGTH} onChangeText={onChange} {...props} />;
}

type ChipFieldProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  values: Value[];
  onChange: (values: Value[]) => void;
};

/** A choice of any number of options. */
export function ChipField<Value extends string>({
  label,
  options,
  optionLabels,
  values,
  onChange,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <Row role="group" aria-label={label} isWrapping>
        {options.map((option) => (
          // The width limit wraps a long label at large text sizes.
          <Column key={option} style={{ maxWidth: '100%' }}>
            <FilterChip
              label={optionLabels[option]}
              isSelected={values.includes(option)}
              onPress={() => onChange(xor(values, [option]))}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}
