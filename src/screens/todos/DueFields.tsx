import type { ReactNode } from 'react';
import { DateTimeRow } from '../../components/form/DateTimeRow';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useToday } from '../../hooks/clock';
import { useLinks } from '../../hooks/links';
import { useNotificationPermission } from '../../hooks/notifications';
import { useNeedsTodoNotifications } from '../../hooks/todoAlerts';
import { toCalendarDate, toInstant } from '../../lib/dates/calendarDate';
import { hasDueTime, suggestDueTime } from '../../lib/todos/due';
import type { TodoDue } from '../../lib/todos/types';
import { useServices } from '../../services/services';
import { DueSuggestions } from './DueSuggestions';

type Props = { value: TodoDue | null; onChange: (due: TodoDue | null) => void };

export function DueFields({ value: due, onChange }: Props): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const { openSystemSettings } = useLinks();
  const needsNotifications = useNeedsTodoNotifications();
  const areNotificationsDenied = useNotificationPermission().query.data === 'denied';

  return (
    <>
      <RowGroup>
        <SwitchRow
          label="Due date"
          color="todos"
          value={due !== null}
          onChange={(hasDueDate) => onChange(hasDueDate ? today : null)}
        />
        {due === null ? (
          <DueSuggestions onSelect={onChange} />
        ) : (
          <DateTimeRow
            label="When"
            color="todos"
            hasTime={hasDueTime(due)}
            value={hasDueTime(due) ? due : toInstant(due)}
            onChange={(instant) => onChange(hasDueTime(due) ? instant : toCalendarDate(instant))}
          />
        )}
        {due !== null && (
          <SwitchRow
            label="Time and alert"
            color="todos"
            value={hasDueTime(due)}
            onChange={() =>
              onChange(hasDueTime(due) ? toCalendarDate(due) : suggestDueTime(due, clock.getNow()))
            }
          />
        )}
      </RowGroup>
      {hasDueTime(due) && needsNotifications && areNotificationsDenied && (
        <Notice
          icon="notifications-off"
          color="todos"
          message="Notifications are off, so you won’t get this alert."
          action={{ label: 'Turn on', onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
