import type { ReactElement } from 'react';

import { useCurrentDate, useServices } from '../../../services/index.ts';
import { Column, Field, SegmentedControl } from '../../../ui/index.ts';
import { DAY_RANGES } from '../day-ranges.ts';
import type { ExportRangeState, RangeChoice } from './use-export-range.ts';

export function RangeFields({ range }: { range: ExportRangeState }): ReactElement {
  const { customDates, setCustomDates } = range;
  return (
    <Column gap="lg">
      <SegmentedControl<RangeChoice>
        label="Range"
        options={[...DAY_RANGES, { value: 'custom', label: 'Custom' }]}
        value={range.choice}
        onChange={range.setChoice}
      />
      {customDates && (
        <>
          <DayField
            label="First day"
            value={customDates.firstDate}
            error={range.firstDayError}
            onChange={(firstDate) => setCustomDates({ ...customDates, firstDate })}
          />
          <DayField
            label="Last day"
            value={customDates.lastDate}
            error={range.lastDayError}
            onChange={(lastDate) => setCustomDates({ ...customDates, lastDate })}
          />
        </>
      )}
    </Column>
  );
}

type DayFieldProps = { label: string; value: Date; error?: string; onChange: (date: Date) => void };

function DayField({ label, value, error, onChange }: DayFieldProps): ReactElement {
  const { DatePicker } = useServices();
  return (
    <Field label={label} error={error}>
      <DatePicker
        label={label}
        mode="date"
        value={value}
        maximumDate={useCurrentDate()}
        onChange={onChange}
      />
    </Field>
  );
}
