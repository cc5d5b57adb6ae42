import type { ReactNode } from 'react';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/locale';
import type { EventDetails } from '../../../lib/calendar/types';
import { describeAlert } from '../../../lib/events/alerts';
import { describeRule } from '../../../lib/recurrence/describeRule';
import { DetailRow } from './DetailRow';
import { LocationRow } from './LocationRow';

export function EventFieldGroup({ event }: { event: EventDetails }): ReactNode {
  const formatters = useFormatters();
  const { location, isRecurring, recurrenceRule, alertOffsets } = event;
  if (!location && !isRecurring && alertOffsets.length === 0) return null;
  return (
    <RowGroup>
      {location ? <LocationRow location={location} /> : null}
      {isRecurring && (
        <DetailRow
          icon="repeat-outline"
          label="Repeats"
          text={
            recurrenceRule ? describeRule(recurrenceRule, event, formatters) : 'Part of a series'
          }
        />
      )}
      {alertOffsets.map((offset, index) => (
        <DetailRow
          key={index}
          icon="notifications-outline"
          label="Alert"
          text={describeAlert(offset, event.allDay, formatters)}
        />
      ))}
    </RowGroup>
  );
}
