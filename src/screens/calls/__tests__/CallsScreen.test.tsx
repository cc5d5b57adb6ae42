import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  answerDialog,
  enterText,
  flushUpdates,
  pickDateTime,
  pressButton,
  pressByRole,
  selectOption,
} from '../../../../test/actions';
import { buildCall } from '../../../../test/builders/calls';
import { renderApp } from '../../../../test/renderApp';
import { listAllCalls } from '../../../db/calls';

const CONTACTS = [
  {
    id: 'jonas',
    displayName: 'Jonas Weber',
    phoneNumber: '+442079460528',
    otherPhoneNumbers: [{ label: 'work', number: '020 7946 0530' }],
  },
  { id: 'kenji', displayName: 'Kenji Sato' },
];
const JONAS_CALL = buildCall({ notes: 'Wants oak instead\nBrass handles' });
const DENTAL_CALL = buildCall({
  name: 'Mill Lane Dental',
  number: '+44 20 7946 0321',
  direction: 'missed',
  durationMin: 0,
  at: '2026-06-08T15:47',
});

function openCalls(options = {}) {
  return renderApp({
    link: 'calls',
    contacts: CONTACTS,
    calls: [DENTAL_CALL, JONAS_CALL],
    ...options,
  });
}

async function openNewCall(options = {}) {
  const app = await openCalls({ calls: [], ...options });
  await pressButton('Add first call');
  return app;
}

async function pickContact(name: string) {
  await pressButton('Choose from contacts');
  await answerDialog(name);
}

function runDeleteAction(name: RegExp) {
  const row = screen.getByLabelText(name);
  return flushUpdates(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

describe('list', () => {
  it('groups calls by day, newest first', async () => {
    await openCalls({ calls: [DENTAL_CALL, buildCall({ at: '2025-12-30T10:00' }), JONAS_CALL] });

    const headings = within(screen.getByTestId('call-list'))
      .getAllByRole('heading')
      .map((heading) => heading.props.children);

    expect(headings).toEqual(['Today', 'Monday 8 June', '30 December 2025']);
  });

  it.each([
    ['the first line of its notes', 'Jonas Weber, Outgoing call, 12 min, 08:12, Wants oak instead'],
    [
      'its formatted number if it has no notes',
      'Mill Lane Dental, Missed call, 15:47, 020 7946 0321',
    ],
  ])('describes a call with %s', async (_detail, expectedLabel) => {
    await openCalls();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('finds an international number by its national form', async () => {
    await openCalls();

    await enterText('Search calls', '020 7946');

    await waitFor(() => expect(screen.queryByText('Jonas Weber')).not.toBeOnTheScreen());
    expect(screen.getByText('Mill Lane Dental')).toBeOnTheScreen();
  });

  it('leads back to all calls from a search without results', async () => {
    await openCalls();
    await enterText('Search calls', 'plumber');

    await pressButton('Show all calls');

    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  });

  it('deletes a row after naming what is lost', async () => {
    const { database } = await openCalls();

    await runDeleteAction(/^Jonas Weber/);
    expect(screen.getByText(/call with Jonas Weber and its notes/)).toBeOnTheScreen();
    await answerDialog('Delete');

    expect(await listAllCalls(database.orm)).toEqual([DENTAL_CALL]);
  });

  it('reports a failed delete', async () => {
    await openCalls({ failingSqlPattern: '^delete from "calls"' });

    await runDeleteAction(/^Jonas Weber/);
    await answerDialog('Delete');

    expect(screen.getByText('Couldn’t delete')).toBeOnTheScreen();
  });

  it('recovers from a failed read', async () => {
    const { scenario } = await openCalls({ failingSqlPattern: 'from "calls"' });

    scenario.failingSqlPattern = undefined;
    await pressButton('Try again');

    expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
  });

  it('reads no call without the add-on', async () => {
    const { executeSql } = await openCalls({ ownedProductIds: [] });

    expect(executeSql).not.toHaveBeenCalledWith(
      expect.stringContaining('from "calls"'),
      expect.anything(),
    );
  });
});

describe('editor', () => {
  it('saves every field of a new call', async () => {
    const { database } = await openNewCall();

    await pickContact('Jonas Weber');
    await pressByRole('radio', 'Incoming');
    await pickDateTime('Date', '2026-06-09T00:00');
    await pickDateTime('Time', '2026-06-09T16:30');
    await enterText('Duration', '7');
    await enterText('Notes', 'Agreed the price');
    await pressButton('Save');

    expect(await listAllCalls(database.orm)).toEqual([
      {
        id: expect.any(String),
        contactId: 'jonas',
        name: 'Jonas Weber',
        number: '020 7946 0528',
        direction: 'incoming',
        at: Date.parse('2026-06-09T16:30'),
        durationMin: 7,
        notes: 'Agreed the price',
        createdAt: Date.parse('2026-06-10T10:40'),
      },
    ]);
  });

  it('offers a contact’s other numbers', async () => {
    await openNewCall();
    await pickContact('Jonas Weber');

    await selectOption('Known numbers', 'work');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('020 7946 0530');
  });

  it('drops the previous contact’s number when another contact is picked', async () => {
    await openNewCall();
    await pickContact('Jonas Weber');

    await pickContact('Kenji Sato');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('');
  });

  it('keeps a typed number when a contact is picked', async () => {
    await openNewCall();
    await enterText('Number', '020 7946 0001');

    await pickContact('Jonas Weber');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('020 7946 0001');
  });

  it('falls back to a typed name when contacts access is refused', async () => {
    const { database } = await openNewCall({
      undeterminedPermissions: ['contacts'],
      deniedPermissions: ['contacts'],
    });

    await pressButton('Choose from contacts');
    expect(screen.getByText('Contacts access is off, so type the name.')).toBeOnTheScreen();
    await enterText('Contact', 'Tyre centre');
    await pressButton('Save');

    expect(await listAllCalls(database.orm)).toMatchObject([
      { contactId: null, name: 'Tyre centre' },
    ]);
  });

  it('saves a short code after a hint', async () => {
    const { database } = await openNewCall();

    await enterText('Number', '111');
    expect(screen.getByText(/looks like a short code/)).toBeOnTheScreen();
    await pressButton('Save');

    expect(await listAllCalls(database.orm)).toMatchObject([{ number: '111' }]);
  });

  it('shows each error inline and saves nothing', async () => {
    const { database } = await openNewCall();

    await enterText('Duration', 'ten');
    await pressButton('Save');

    const errors = screen.getAllByRole('alert').map((alert) => alert.props.children);
    expect(errors).toEqual(['Enter a name or a number.', 'Enter whole minutes, such as 12.']);
    expect(await listAllCalls(database.orm)).toEqual([]);
  });

  it('keeps the form after a failed save', async () => {
    await openNewCall({ failingSqlPattern: '^insert into "calls"' });
    await enterText('Contact', 'Tyre centre');

    await pressButton('Save');
    await answerDialog('OK');

    expect(screen.getByLabelText('Contact')).toHaveDisplayValue('Tyre centre');
  });

  it('changes only the edited field and shows it in the list', async () => {
    const { database } = await openCalls();
    await pressButton(/^Jonas Weber/);

    await enterText('Duration', '25');
    await pressButton('Save');

    expect(screen.getByText('25 min')).toBeOnTheScreen();
    expect(await listAllCalls(database.orm)).toEqual([
      DENTAL_CALL,
      { ...JONAS_CALL, durationMin: 25 },
    ]);
  });

  it('is reused when the contact page opens the same call', async () => {
    await openCalls();
    await pressButton(/^Jonas Weber/);
    await enterText('Duration', '25');
    await pressButton('View contact');

    await pressButton(/^Today, 08:12/);

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('25');
  });

  it('deletes the call and returns to the list', async () => {
    await openCalls({ calls: [JONAS_CALL] });
    await pressButton(/^Jonas Weber/);

    await pressButton('Delete call');
    await answerDialog('Delete');

    expect(screen.getByText('No calls yet')).toBeOnTheScreen();
  });
});
