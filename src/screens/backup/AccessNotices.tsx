import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useCalendarPermission } from '../../hooks/calendars';
import { useLinks } from '../../hooks/links';
import { useTodoPermission } from '../../hooks/todos';
import type { Backup } from '../../lib/backup/format';
import { useServices } from '../../services/services';

/** Warns of each denied permission that a complete restore of `backup` needs. */
export function AccessNotices({ backup }: { backup: Backup }): ReactNode {
  const usesReminders = useServices().todoSource.kind === 'reminders';
  const isCalendarDenied = useCalendarPermission().query.data === 'denied';
  const isRemindersDenied = useTodoPermission().query.data === 'denied';
  const action = { label: 'Turn on', onPress: useLinks().openSystemSettings };
  const hasTodoData = (backup.records.todos ?? backup.reminderExtras).length > 0;
  return (
    <>
      {isCalendarDenied && backup.calendars.length > 0 && (
        <Notice
          icon="calendar"
          color="warning"
          message="Calendar access is off, so your calendar choices can’t be restored."
          action={action}
        />
      )}
      {usesReminders && isRemindersDenied && hasTodoData && (
        <Notice
          icon="checkmark-circle"
          color="warning"
          message="Reminders access is off, so your to-dos can’t be restored."
          action={action}
        />
      )}
    </>
  );
}
