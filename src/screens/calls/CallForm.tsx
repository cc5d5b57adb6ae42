import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DateTimeRow } from '../../components/form/DateTimeRow';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { Segments } from '../../components/Segments';
import { useSaveCall } from '../../hooks/calls';
import { useRegion } from '../../hooks/locale';
import { type CallErrorCode, createCallSchema, toCallFormValues } from '../../lib/calls/callForm';
import { DIRECTION_LABELS } from '../../lib/calls/descriptions';
import { CALL_DIRECTIONS, type CallDraft, type CallEntry } from '../../lib/calls/types';
import { CallActions } from './CallActions';
import { useCallDeletion } from './callDeletion';
import { CallerFields } from './CallerFields';
import { useOfferTodoCompletion } from './todoLinks';

const ERROR_MESSAGES: Record<CallErrorCode, string> = {
  contactMissing: 'Enter a name or a number.',
  numberInvalid: 'Enter a phone number, or leave this empty.',
  minutesInvalid: 'Enter whole minutes, such as 12.',
  minutesTooHigh: 'A call can’t be longer than 24 hours.',
};

const DIRECTION_OPTIONS = CALL_DIRECTIONS.map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
}));

type Props = {
  initialValues: Partial<CallDraft> & Pick<CallDraft, 'at'>;
  /** The entry that saving replaces. */
  savedCall?: CallEntry;
  todoId?: string;
};

export function CallForm({ initialValues, savedCall, todoId }: Props): ReactNode {
  const region = useRegion();
  const saveCall = useSaveCall();
  const getDeletion = useCallDeletion();
  const offerTodoCompletion = useOfferTodoCompletion(todoId);
  const form = useForm({
    resolver: zodResolver(createCallSchema(region, ERROR_MESSAGES)),
    defaultValues: toCallFormValues(initialValues, region),
  });
  const { control } = form;
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: at } = useController({ control, name: 'at' });

  async function handleSave(draft: CallDraft): Promise<void> {
    await saveCall({ ...savedCall, ...draft });
    offerTodoCompletion();
  }

  return (
    <FormScreen
      title={savedCall ? 'Edit call' : 'New call'}
      color="calls"
      form={form}
      onSave={handleSave}
      isPrefilled={!savedCall && Boolean(initialValues.name)}
      deletion={savedCall && { ...getDeletion(savedCall), label: 'Delete call' }}
    >
      {savedCall && <CallActions call={savedCall} />}
      <CallerFields form={form} />
      <Segments
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={direction.value}
        onChange={direction.onChange}
      />
      <RowGroup>
        <DateTimeRow label="When" color="calls" value={at.value} onChange={at.onChange} />
        {direction.value !== 'missed' && (
          <TextField
            control={control}
            name="minutes"
            label="Duration"
            unit="min"
            placeholder="0"
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </RowGroup>
      <RowGroup>
        <TextField control={control} name="notes" label="Notes" layout="multiline" />
      </RowGroup>
    </FormScreen>
  );
}
