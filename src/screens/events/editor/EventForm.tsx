import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormRow } from '../../../components/form/FormRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { useSaveEvent } from '../../../hooks/events/saveEvent';
import type { EventDetails, OccurrenceReference } from '../../../lib/calendar/types';
import { type EventFormValues, getEventChanges, toDraft } from '../../../lib/events/eventForm';
import type { RootNavigation } from '../../../navigation/types';
import { AlertRow } from './AlertRow';
import { EventCalendarRow } from './EventCalendarRow';
import { createEventFormSchema } from './eventFormSchema';
import { RepeatGroup } from './RepeatGroup';
import { useAnnounceSave } from './saveAnnouncement';
import { TimingGroup } from './TimingGroup';

type Props = {
  /** Null for a new event. */
  event: EventDetails | null;
  defaultValues: EventFormValues;
};

export function EventForm({ event, defaultValues }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { saveNewEvent, saveChanges } = useSaveEvent();
  const announceSave = useAnnounceSave();
  const isNew = event === null;
  const savedValues = isNew ? null : defaultValues;
  const form = useForm<EventFormValues>({
    defaultValues,
    resolver: zodResolver(createEventFormSchema(savedValues)),
  });
  const { control } = form;
  const hasInitialTitle = defaultValues.title !== '';
  // iOS reports no rule for an occurrence that was changed on its own.
  const isRuleUnknown = !isNew && event.isRecurring && event.recurrenceRule === null;

  async function saveValues(values: EventFormValues): Promise<OccurrenceReference | 'cancelled'> {
    const occurrence = isNew
      ? await saveNewEvent(toDraft(values))
      : await saveChanges(event, getEventChanges(defaultValues, values));
    return occurrence ?? 'cancelled';
  }

  function closeEditor(occurrence: OccurrenceReference): void {
    announceSave(occurrence, isNew);
    // A change can give the occurrence another id or start, so the detail screen gets the new one.
    if (isNew) navigation.goBack();
    else navigation.popTo('EventDetail', { occurrence });
  }

  return (
    <FormScreen
      title={isNew ? 'New event' : 'Edit event'}
      color="accent"
      form={form}
      onSave={saveValues}
      onSaved={closeEditor}
      isPrefilled={isNew && hasInitialTitle}
    >
      <RowGroup>
        <TextField
          control={control}
          name="title"
          label="Title"
          layout="fullWidth"
          autoFocus={isNew && !hasInitialTitle}
        />
        <TextField
          control={control}
          name="location"
          label="Location"
          placeholder="Location or link"
          layout="fullWidth"
        />
      </RowGroup>
      <TimingGroup form={form} />
      {isRuleUnknown ? (
        <RowGroup>
          <FormRow label="Repeat" value="Part of a series" />
        </RowGroup>
      ) : (
        <RepeatGroup form={form} savedValues={savedValues} />
      )}
      <RowGroup>
        <EventCalendarRow control={control} isNew={isNew} />
        <AlertRow control={control} savedOffsets={event?.alertOffsets ?? []} />
      </RowGroup>
      <RowGroup>
        <TextField control={control} name="notes" label="Notes" layout="multiline" />
      </RowGroup>
    </FormScreen>
  );
}
