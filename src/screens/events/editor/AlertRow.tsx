import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { SelectRow } from '../../../components/form/SelectRow';
import { useFormatters } from '../../../hooks/locale';
import { describeAlert, listAlertOffsets } from '../../../lib/events/alerts';
import type { EventFormValues } from '../../../lib/events/eventForm';

type Props = {
  control: Control<EventFormValues>;
  /** The alerts of the saved event. The row edits the first. */
  savedOffsets: number[];
};

export function AlertRow({ control, savedOffsets }: Props): ReactNode {
  const formatters = useFormatters();
  const { allDay } = useWatch({ control, name: 'timing' });
  const { value, onChange } = useController({ control, name: 'alertOffset' }).field;
  const [savedOffset = null, ...otherOffsets] = savedOffsets;
  const options = listAlertOffsets(allDay, [savedOffset, value]).map((offset) => ({
    value: offset,
    label: describeAlert(offset, allDay, formatters),
  }));
  const otherAlertsText = formatters.formatCount(otherOffsets.length, 'other alert');
  return (
    <SelectRow
      label="Alert"
      options={[{ value: null, label: 'None' }, ...options]}
      value={value}
      onChange={onChange}
      hint={otherOffsets.length > 0 ? `${otherAlertsText} will be kept.` : undefined}
    />
  );
}
