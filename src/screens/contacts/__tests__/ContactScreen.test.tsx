import { act, screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../../../../test/actions';
import { buildCall } from '../../../../test/builders/calls';
import { buildTodo } from '../../../../test/builders/todos';
import { renderApp } from '../../../../test/renderApp';
import { listAllCalls } from '../../../db/calls';
import { createRange } from '../../../lib/collections';

const JONAS = {
  id: 'jonas',
  displayName: 'Jonas Weber',
  phoneNumber: '020 7946 0528',
  birthday: { month: 6, day: 16, year: 1985 },
};
const TODO_CONTACT = { contactId: 'jonas', contactName: 'Jonas Weber' };
const SCENARIO = {
  contacts: [JONAS],
  todos: [
    buildTodo({ title: 'Send revised quote', ...TODO_CONTACT }),
    buildTodo({ title: 'Measure the alcove', ...TODO_CONTACT, completed: true }),
    buildTodo({ title: 'Order present', contactName: 'Tunde Okafor' }),
  ],
  calls: [
    buildCall({ contactId: 'jonas', number: '020 7946 0530', notes: 'Wants oak\nBrass handles' }),
    buildCall({ name: 'jonas weber', durationMin: 5, at: '2026-06-01T09:00' }),
    buildCall({ name: 'Tunde Okafor', durationMin: 30 }),
  ],
};

/** The deep link and the buttons that lead from each add-on to the page. */
const ROUTES = {
  birthdays: { link: 'birthdays', buttons: [/^Jonas Weber, /] },
  todos: { link: 'todos', buttons: [/^Send revised quote/, 'View contact'] },
  callLog: { link: 'calls', buttons: [/^Jonas Weber, /, 'View contact'] },
};

async function openContact(options = {}, { link, buttons } = ROUTES.callLog) {
  const app = await renderApp({ ...SCENARIO, link, ...options });
  for (const name of buttons) await pressButton(name);
  // FlashList sets its loaded state one animation frame after its first rows.
  await act(() => new Promise(requestAnimationFrame));
  return app;
}

afterEach(() => jest.useRealTimers());

it.each([
  [['birthdays']],
  [['todos']],
  [['callLog']],
  [['birthdays', 'todos']],
  [['todos', 'callLog']],
  [['callLog', 'birthdays']],
  [['birthdays', 'todos', 'callLog']],
])('shows the data of exactly %j', async (ownedProductIds) => {
  await openContact({ ownedProductIds }, ROUTES[ownedProductIds[0]]);

  const shownProductIds = [
    screen.queryByText('Turns 41 in 6 days') && 'birthdays',
    screen.queryByText('1 open to-do') && 'todos',
    screen.queryByText('2 calls · 17 min') && 'callLog',
  ].filter(Boolean);

  expect(new Set(shownProductIds)).toEqual(new Set(ownedProductIds));
});

it.each(['Add to-do', 'Log call'])(
  'opens the upgrade sheet for "%s" without its add-on',
  async (name) => {
    await openContact({ ownedProductIds: ['birthdays'] }, ROUTES.birthdays);

    await pressButton(name);

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  },
);

it('shows the notes of a past call in full', async () => {
  await openContact();

  expect(screen.getByText('Wants oak\nBrass handles')).toBeOnTheScreen();
});

it('messages the number in the phone’s contacts', async () => {
  const { services } = await openContact();

  await pressButton('Message');

  expect(services.links.openedUrls).toEqual(['sms:02079460528']);
});

it('shows further to-dos on request', async () => {
  const todos = createRange(1, 7).map((index) =>
    buildTodo({ title: `Task ${index}`, ...TODO_CONTACT }),
  );
  await openContact({ todos });
  expect(screen.queryByText('Task 6')).not.toBeOnTheScreen();

  await pressButton('Show more');

  expect(screen.getByText('Task 6')).toBeOnTheScreen();
});

it('recovers from a failed read of the calls', async () => {
  const { scenario } = await openContact({ failingSqlPattern: 'from "calls"' }, ROUTES.birthdays);

  scenario.failingSqlPattern = undefined;
  await pressButton('Try again');

  expect(screen.getByText('2 calls · 17 min')).toBeOnTheScreen();
});

it('recovers from a failed read of the contacts', async () => {
  const { scenario } = await openContact({ isContactsReadFailing: true });

  scenario.isContactsReadFailing = false;
  await pressButton('Try again');

  expect(screen.getByText('Turns 41 in 6 days')).toBeOnTheScreen();
});

it('keeps the to-dos and calls of a renamed contact', async () => {
  const contacts = [{ ...JONAS, displayName: 'Jonas Holm', phoneNumber: '020 7946 0530' }];

  await openContact({ contacts }, { link: 'birthdays', buttons: [/^Jonas Holm, /] });

  expect(screen.getByText('1 open to-do')).toBeOnTheScreen();
  expect(screen.getByText('2 calls · 17 min')).toBeOnTheScreen();
});

it('keeps the row of a just completed to-do, so that the tap can be undone', async () => {
  await openContact();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  await pressByRole('checkbox', 'Send revised quote');

  expect(screen.getByRole('checkbox', { name: 'Send revised quote' })).toBeChecked();
});

describe('without contacts access', () => {
  it('still lists the to-dos and calls', async () => {
    await openContact({ deniedPermissions: ['contacts'] });

    expect(screen.getByText('Send revised quote')).toBeOnTheScreen();
    expect(screen.getByText('2 calls · 17 min')).toBeOnTheScreen();
  });

  it('dials the number from the call log', async () => {
    const { services } = await openContact({ deniedPermissions: ['contacts'] });

    await pressButton('Call');

    expect(services.links.openedUrls).toEqual(['tel:02079460530']);
  });
});

describe('after contact ids were reassigned', () => {
  const otherContact = { ...JONAS, displayName: 'Kenji Sato', phoneNumber: '020 7946 0687' };

  it('shows nothing of the person who now has the id', async () => {
    await openContact({ contacts: [otherContact] });

    expect(screen.queryByText(/Kenji Sato|020 7946 0687|Turns 41/)).not.toBeOnTheScreen();
  });

  it('logs a new call under the person’s current id', async () => {
    const { database } = await openContact({ contacts: [otherContact, { ...JONAS, id: 'new' }] });

    await pressButton('Log call');
    await pressButton('Save');

    expect((await listAllCalls(database.orm)).at(-1)).toMatchObject({
      contactId: 'new',
      number: '020 7946 0528',
    });
  });
});
