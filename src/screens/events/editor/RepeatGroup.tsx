import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { SelectRow } from '../../../components/form/SelectRow';
import { TextField } from '../../../components/form/TextField';
import type { Option } from '../../../components/OptionSheet';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/locale';
import type { EventFormValues } from '../../../lib/events/eventForm';
import { describeRepeat } from '../../../lib/events/repeatSummary';
import { getFirstDate } from '../../../lib/events/timing';
import { type Frequency, FREQUENCY_UNITS } from '../../../lib/recurrence/recurrence';
import {
  changeRepeatMode,
  getPattern,
  type RecurrenceValues,
  type RepeatMode,
} from '../../../lib/recurrence/recurrenceValues';
import { RepeatEndDateRow } from './RepeatEndDateRow';
import { WeekdayRow } from './WeekdayRow';

const MODE_OPTIONS: Option<RepeatMode>[] = [
  { value: 'never', label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'biweekly', label: 'Every 2 weeks' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
  { value: 'custom', label: 'Custom' },
];

const INEXPRESSIBLE_OPTION: Option<RepeatMode> = {
  value: 'inexpressible',
  label: 'Original schedule',
  description: 'As it was set up',
};

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  { value: 'DAILY', label: 'Daily' },
  { value: 'WEEKLY', label: 'Weekly' },
  { value: 'MONTHLY', label: 'Monthly' },
  { value: 'YEARLY', label: 'Yearly' },
];

const END_OPTIONS: Option<RecurrenceValues['endType']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After a count' },
];

type Props = {
  form: UseFormReturn<EventFormValues>;
  /** Null for a new event. */
  savedValues: EventFormValues | null;
};

/** The repeat choice, the rows that depend on it, and the result as a sentence. */
export function RepeatGroup({ form, savedValues }: Props): ReactNode {
  const formatters = useFormatters();
  const { control } = form;
  const [recurrence, timing] = useWatch({ control, name: ['recurrence', 'timing'] });
  const { mode, frequency, interval, weekdays, endType, inexpressibleRule } = recurrence;
  const isExistingSeries = savedValues !== null && savedValues.recurrence.mode !== 'never';
  const isCustom = mode === 'custom';
  const hasEditableEnd = getPattern(recurrence) !== null;
  const unit = FREQUENCY_UNITS[frequency];
  const summary = describeRepeat(savedValues, { recurrence, timing }, formatters);

  function updateRecurrence(changes: Partial<RecurrenceValues>): void {
    form.setValue(
      'recurrence',
      { ...recurrence, ...changes },
      { shouldDirty: true, shouldValidate: true },
    );
  }

  return (
    <RowGroup footer={summary}>
      <SelectRow
        label="Repeat"
        options={inexpressibleRule ? [INEXPRESSIBLE_OPTION, ...MODE_OPTIONS] : MODE_OPTIONS}
        value={mode}
        onChange={(value) => updateRecurrence(changeRepeatMode(recurrence, value))}
      />
      {isCustom && (
        <SelectRow
          label="Frequency"
          options={FREQUENCY_OPTIONS}
          value={frequency}
          onChange={(value) => updateRecurrence({ frequency: value })}
        />
      )}
      {isCustom && (
        <TextField
          control={control}
          name="recurrence.interval"
          label="Every"
          unit={Number(interval) === 1 ? unit : `${unit}s`}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {isCustom && frequency === 'WEEKLY' && (
        <WeekdayRow
          startDate={getFirstDate(timing)}
          weekdays={weekdays}
          onChange={(value) => updateRecurrence({ weekdays: value })}
        />
      )}
      {hasEditableEnd && (
        <SelectRow
          label="End repeat"
          options={END_OPTIONS}
          value={endType}
          onChange={(value) => updateRecurrence({ endType: value })}
        />
      )}
      {hasEditableEnd && endType === 'date' && <RepeatEndDateRow form={form} />}
      {hasEditableEnd && endType === 'count' && (
        <TextField
          control={control}
          name="recurrence.count"
          label="Number of times"
          inputMode="numeric"
          selectTextOnFocus
          hint={isExistingSeries ? 'A changed repeat counts from this event.' : undefined}
        />
      )}
    </RowGroup>
  );
}
