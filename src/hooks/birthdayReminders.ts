import { useEffect } from 'react';
import { listBirthdayReminders } from '../lib/birthdays/reminders';
import { useServices } from '../services/services';
import { useContactsPermission, usePeople, usePeopleQuery } from './contacts';
import { useIsOwned } from './entitlements';
import { useNotificationPermission } from './notifications';
import { useSettings } from './settings';
import { useShowSnackbar } from './snackbar';

const BIRTHDAYS_URL = 'sennight://birthdays';

/** Reschedules after each read of the contacts, which includes each return to the foreground. */
export function useBirthdayReminders(): void {
  const { clock, notifications } = useServices();
  const { birthdayLeadDays } = useSettings();
  const showSnackbar = useShowSnackbar();
  const isOwned = useIsOwned('birthdays');
  const canNotify = useNotificationPermission().isGranted;
  const contactsPermission = useContactsPermission();
  const { isSuccess: hasReadPeople, dataUpdatedAt } = usePeopleQuery(isOwned);
  const people = usePeople(isOwned);

  // `people` is also empty during a pending or failed read, which must not cancel any reminder.
  const isAccessOff = contactsPermission.query.isSuccess && !contactsPermission.isGranted;
  const isPeopleListFinal = hasReadPeople || isAccessOff || !isOwned;

  useEffect(() => {
    if (!canNotify || !isPeopleListFinal) return;
    const reminders = listBirthdayReminders(people, birthdayLeadDays, clock.getNow()).map(
      ({ date, ...reminder }) => ({ ...reminder, id: date, url: BIRTHDAYS_URL }),
    );
    notifications
      .replaceScheduled('birthdays', reminders)
      .catch(() => showSnackbar({ text: 'Couldn’t update your birthday reminders.' }));
  }, [
    canNotify,
    isPeopleListFinal,
    people,
    dataUpdatedAt,
    birthdayLeadDays,
    clock,
    notifications,
    showSnackbar,
  ]);
}
