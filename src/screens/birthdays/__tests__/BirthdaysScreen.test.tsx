import { screen, waitFor, within } from '@testing-library/react-native';
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { createRange } from '../../../lib/collections';
import { addCalendarDays, getDateParts } from '../../../lib/dates/calendarDate';

const MAYA = {
  id: 'maya',
  displayName: 'Maya Lindqvist',
  phoneNumber: '020 7946 0142',
  birthday: { month: 6, day: 10, year: 1992 },
};
const TUNDE = { id: 'tunde', displayName: 'Tunde Okafor', birthday: { month: 6, day: 16 } };
const ELODIE = {
  id: 'elodie',
  displayName: 'Élodie Marchand',
  birthday: { month: 2, day: 29, year: 2000 },
};

const EARLIER_REMINDER = { id: 'earlier', at: Date.parse('2026-07-01T09:00') };

function openBirthdays(options = {}) {
  return renderApp({ link: 'birthdays', contacts: [ELODIE, TUNDE, MAYA], ...options });
}

/** Launches the app with `EARLIER_REMINDER` pending. */
async function listRemindersAfterLaunch(scenario) {
  const { services } = await openBirthdays({
    ...scenario,
    beforeRender: ({ notifications }) =>
      notifications.replaceScheduled('birthdays', [EARLIER_REMINDER]),
  });
  return services.notifications.listPending();
}

function getRow(name: string) {
  return within(screen.getByLabelText(new RegExp(`^${name}, `)));
}

describe('list', () => {
  it('groups by month from the next birthday on, with next year under a divider', async () => {
    await openBirthdays();

    const headings = within(screen.getByTestId('birthday-list'))
      .getAllByRole('heading')
      .map((heading) => String(heading.props.children));

    expect(headings).toEqual(['June', '2027', 'February']);
  });

  it('shows the date, the days to go and a dash for an unknown age', async () => {
    await openBirthdays();

    expect(getRow('Tunde Okafor').getByText('Tue 16 Jun · in 6 days')).toBeOnTheScreen();
    expect(getRow('Tunde Okafor').getByText('—')).toBeOnTheScreen();
  });

  it('shows this year’s age beside next year’s for a birthday after the new year', async () => {
    await openBirthdays({
      now: '2026-12-20T12:00',
      contacts: [{ ...TUNDE, birthday: { month: 1, day: 5, year: 1990 } }],
    });

    expect(getRow('Tunde Okafor').getByText('36')).toBeOnTheScreen();
    expect(getRow('Tunde Okafor').getByText(/^turns 37 on 5 Jan/)).toBeOnTheScreen();
  });

  it('lists a leap day birthday on 28 February in a common year', async () => {
    await openBirthdays({ now: '2027-02-20T12:00' });

    expect(getRow('Élodie Marchand').getByText(/^Sun 28 Feb.*born 29 Feb/)).toBeOnTheScreen();
  });

  it('has one row and one reminder for a person in two accounts', async () => {
    const { services } = await openBirthdays({
      contacts: [
        { ...TUNDE, birthday: { month: 5, day: 4 } },
        { ...TUNDE, id: 'copy', birthday: { month: 5, day: 4, year: 1980 } },
      ],
    });

    expect(getRow('Tunde Okafor').getByText('46')).toBeOnTheScreen();
    expect(services.notifications.listPending()).toHaveLength(1);
  });

  it('searches by name, ignoring accents', async () => {
    await openBirthdays();

    await pressButton('Search birthdays');
    await enterText('Search by name', 'elodie');

    await waitFor(() => expect(screen.queryByText('Tunde Okafor')).not.toBeOnTheScreen());
    expect(screen.getByText('Élodie Marchand')).toBeOnTheScreen();
  });
});

describe('card', () => {
  it.each([
    ['Call', 'tel:02079460142'],
    ['Message', 'sms:02079460142'],
  ])('offers %s for today’s birthday', async (action, expectedUrl) => {
    const { services } = await openBirthdays();

    await pressButton(`${action} Maya Lindqvist`);

    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  it('moves on to the next birthday on the next day', async () => {
    const { setNow, enterForeground } = await openBirthdays();

    setNow('2026-06-11T08:00');
    await enterForeground();

    expect(screen.getByText('Tunde Okafor’s birthday')).toBeOnTheScreen();
  });

  it('has no Call button for a person without a number', async () => {
    await openBirthdays({ contacts: [TUNDE] });

    expect(screen.queryByText('Call')).not.toBeOnTheScreen();
  });
});

describe('states', () => {
  it('reads no contact without the add-on', async () => {
    const { services } = await openBirthdays({
      ownedProductIds: [],
      beforeRender: ({ contacts }) => jest.spyOn(contacts, 'listContacts'),
    });

    expect(services.contacts.listContacts).not.toHaveBeenCalled();
  });

  it('draws the week’s events while the contacts are still loading', async () => {
    await renderApp({
      events: [
        {
          id: 'fair',
          calendarId: 'work',
          title: 'Design fair',
          start: '2026-06-10',
          end: '2026-06-11',
          allDay: true,
        },
      ],
      beforeRender: ({ contacts }) =>
        jest.spyOn(contacts, 'listContacts').mockReturnValue(new Promise(() => undefined)),
    });

    expect(screen.getByText('Design fair')).toBeOnTheScreen();
  });

  it('asks for contacts access only when the user continues', async () => {
    const { services } = await openBirthdays({ undeterminedPermissions: ['contacts'] });
    expect(await services.contacts.getPermission()).toBe('undetermined');

    await pressButton('Continue');

    expect(screen.getByText('Maya Lindqvist turns 34')).toBeOnTheScreen();
  });

  it('replaces the list with the notice when access is revoked', async () => {
    const { services, enterForeground } = await openBirthdays();

    services.contacts.setPermission('denied');
    await enterForeground();

    expect(screen.getByText('Contacts access is off')).toBeOnTheScreen();
  });

  it('adds a contact to limited access', async () => {
    await openBirthdays({ sharedContactIds: ['maya'] });
    expect(screen.queryByText('Tunde Okafor')).not.toBeOnTheScreen();

    await pressButton('Add more');
    await answerDialog('Tunde Okafor');

    expect(screen.getByText('Tunde Okafor')).toBeOnTheScreen();
  });

  it('lists a first birthday once it is added in the phone’s contact form', async () => {
    const { scenario } = await openBirthdays({ contacts: [{ ...MAYA, birthday: undefined }] });
    await pressButton('Add first birthday');
    await answerDialog('Choose a contact');
    await answerDialog('Maya Lindqvist');

    scenario.contacts = [MAYA];
    await answerDialog('Back to Sennight');

    expect(screen.getByText('Maya Lindqvist turns 34')).toBeOnTheScreen();
  });

  it('recovers from a failed read', async () => {
    const { scenario } = await openBirthdays({ isContactsReadFailing: true });

    scenario.isContactsReadFailing = false;
    await pressButton('Try again');

    expect(screen.getByText('Tunde Okafor')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  it('reschedules when the lead days change', async () => {
    const { services } = await openBirthdays({ contacts: [TUNDE] });

    await pressButton('Reminders');
    await pressByRole('radio', '3 days before');

    expect(services.notifications.listPending()).toMatchObject([
      { at: Date.parse('2026-06-13T09:00') },
    ]);
  });

  it('schedules next year’s reminder on returning after this year’s', async () => {
    const { services, setNow, enterForeground } = await openBirthdays({ contacts: [TUNDE] });

    setNow('2026-06-15T09:30');
    await enterForeground();

    expect(services.notifications.listPending()).toMatchObject([
      { at: Date.parse('2027-06-15T09:00') },
    ]);
  });

  it('schedules the nearest 60 of 200 birthdays once after two launches', async () => {
    const dates = createRange(0, 200).map((index) => addCalendarDays('2026-06-12', index));
    const contacts = dates.map((date) => ({
      id: date,
      displayName: date,
      birthday: getDateParts(date),
    }));
    const { services, restartApp } = await openBirthdays({ contacts });

    await restartApp();

    expect(services.notifications.listPending().map(({ id }) => id)).toEqual(dates.slice(0, 60));
  });

  it('opens Birthdays when a reminder is tapped', async () => {
    const { notifications } = (await openBirthdays({ link: 'more' })).services;

    await flushUpdates(() => notifications.tapNotification(notifications.listPending()[0]));

    expect(screen.getByText('Maya Lindqvist turns 34')).toBeOnTheScreen();
  });

  it('cancels earlier reminders without the add-on', async () => {
    expect(await listRemindersAfterLaunch({ ownedProductIds: [] })).toEqual([]);
  });

  it('cancels earlier reminders without contacts access', async () => {
    expect(await listRemindersAfterLaunch({ deniedPermissions: ['contacts'] })).toEqual([]);
  });

  it('keeps earlier reminders if the contacts cannot be read', async () => {
    expect(await listRemindersAfterLaunch({ isContactsReadFailing: true })).toEqual([
      EARLIER_REMINDER,
    ]);
  });

  it('schedules once the user turns notifications on', async () => {
    const { services } = await openBirthdays({ undeterminedPermissions: ['notifications'] });
    expect(services.notifications.listPending()).toEqual([]);

    await pressButton('Turn on');

    expect(services.notifications.listPending()).toHaveLength(3);
  });

  it('leads to the system settings if notifications are denied', async () => {
    const { services } = await openBirthdays({ deniedPermissions: ['notifications'] });

    await pressButton('Turn on');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });
});
