import { fireEvent, screen } from '@testing-library/react-native';
import { answerDialog, enterText, flushUpdates, pressButton } from '../../../../test/actions';
import { buildCall } from '../../../../test/builders/calls';
import { buildTodo } from '../../../../test/builders/todos';
import { renderApp } from '../../../../test/renderApp';
import { listAllCalls } from '../../../db/calls';
import { todos } from '../../../db/schema/todos';

const DRAFT_TITLE = 'Log this call?';
const MAYA = {
  id: 'maya',
  displayName: 'Maya Lindqvist',
  phoneNumber: '020 7946 0142',
  birthday: { month: 6, day: 10 },
};
const DENTAL_CALL = buildCall({
  name: 'Mill Lane Dental',
  number: '020 7946 0321',
  direction: 'missed',
  durationMin: 0,
});
const DENTAL_TODO = buildTodo({ title: 'Move the check-up', contactName: 'Mill Lane Dental' });

async function dialMaya(options = {}) {
  const app = await renderApp({ link: 'birthdays', contacts: [MAYA], ...options });
  await pressButton('Call Maya Lindqvist');
  return app;
}

async function dialFromTodo() {
  const app = await renderApp({ link: 'todos', calls: [DENTAL_CALL], todos: [DENTAL_TODO] });
  await pressButton('Call Mill Lane Dental');
  return app;
}

async function openDentalCall(options = {}) {
  const app = await renderApp({ link: 'calls', calls: [DENTAL_CALL], ...options });
  await pressButton(/^Mill Lane Dental/);
  return app;
}

/** Leaves the app for 12 minutes. */
async function finishCall(app) {
  await app.enterBackground();
  app.setNow('2026-06-10T10:52');
  await app.enterForeground();
}

async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  await flushUpdates(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('dialling', () => {
  it('stores the pending call before it opens the dialler', async () => {
    let storedState;

    await dialMaya({
      beforeRender: ({ links, storage }) =>
        links.subscribeToOpenedUrls(() => {
          storedState = storage.getItem('localState');
        }),
    });

    expect(JSON.parse(await storedState).pendingCall).toMatchObject({ name: 'Maya Lindqvist' });
  });

  it('asks which of several numbers to dial', async () => {
    const otherPhoneNumbers = [
      { label: 'work', number: '020 7946 0143' },
      { label: 'home', number: '020 7946 0144' },
    ];
    const { services } = await dialMaya({ contacts: [{ ...MAYA, otherPhoneNumbers }] });

    await answerDialog('Another number…');
    await answerDialog('home · 020 7946 0144');

    expect(services.links.openedUrls).toEqual(['tel:02079460144']);
  });

  it('offers no draft before the user returns', async () => {
    await dialMaya();

    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  it('offers no draft if the dialler did not open', async () => {
    const app = await dialMaya({
      beforeRender: ({ links }) =>
        jest.spyOn(links, 'openUrl').mockRejectedValue(new Error('No handler')),
    });

    await finishCall(app);

    expect(screen.getByText('The call didn’t start.')).toBeOnTheScreen();
    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  it('dials without a draft if the call log is not owned', async () => {
    const app = await dialMaya({ ownedProductIds: ['birthdays'] });

    await finishCall(app);

    expect(app.services.links.openedUrls).toEqual(['tel:02079460142']);
    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('saves the name, number, time and estimated minutes', async () => {
    const app = await dialMaya();
    await finishCall(app);

    await pressButton('Save call');

    expect(await listAllCalls(app.database.orm)).toMatchObject([
      {
        contactId: 'maya',
        name: 'Maya Lindqvist',
        number: '020 7946 0142',
        direction: 'outgoing',
        at: Date.parse('2026-06-10T10:40'),
        durationMin: 12,
      },
    ]);
  });

  it('saves a corrected duration', async () => {
    const app = await dialMaya();
    await finishCall(app);

    await pressButton('One minute less');
    await pressButton('Save call');

    expect(await listAllCalls(app.database.orm)).toMatchObject([{ durationMin: 11 }]);
  });

  it('saves one entry after a double tap', async () => {
    const app = await dialMaya();
    await finishCall(app);

    await pressTwice('Save call');

    expect(await listAllCalls(app.database.orm)).toHaveLength(1);
  });

  it('appears after the app was closed during the call', async () => {
    const app = await dialMaya();

    app.setNow('2026-06-10T10:47');
    await app.restartApp();

    expect(screen.getByText('7 min')).toBeOnTheScreen();
  });

  it('saves nothing and does not return once dismissed', async () => {
    const app = await dialMaya();
    await finishCall(app);

    await pressButton('Don’t save');
    await app.restartApp();

    expect(await listAllCalls(app.database.orm)).toEqual([]);
    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  it('stays open after a failed save', async () => {
    await finishCall(await dialMaya({ failingSqlPattern: '^insert into "calls"' }));

    await pressButton('Save call');
    await answerDialog('OK');

    expect(screen.getByRole('button', { name: 'Save call' })).toBeEnabled();
  });

  it('adds a second entry, with notes, for a call dialled from an entry', async () => {
    const app = await openDentalCall();
    await pressButton('Call');
    await finishCall(app);

    await pressButton('Add notes');
    await enterText('Notes', 'Moved to Friday');
    await pressButton('Save');

    expect(await listAllCalls(app.database.orm)).toMatchObject([
      DENTAL_CALL,
      { name: 'Mill Lane Dental', durationMin: 12, notes: 'Moved to Friday' },
    ]);
  });
});

describe('call from a to-do', () => {
  it.each([
    ['Mark as done', true],
    ['Keep open', false],
  ])('applies "%s" after saving', async (answer, completed) => {
    const app = await dialFromTodo();
    await finishCall(app);

    await pressButton('Save call');
    await answerDialog(answer);

    expect(await app.database.orm.select().from(todos)).toMatchObject([{ completed }]);
  });

  it('offers to complete the to-do after saving in the editor', async () => {
    await finishCall(await dialFromTodo());

    await pressButton('Add notes');
    await pressButton('Save');

    expect(screen.getByText('Is this to-do done?')).toBeOnTheScreen();
  });
});

describe('call-back to-do', () => {
  it('is created once, due today, even after a double tap', async () => {
    const { database } = await openDentalCall();

    await pressTwice('Call-back to-do');

    expect(await database.orm.select().from(todos)).toMatchObject([
      {
        title: 'Call back Mill Lane Dental',
        dueDate: '2026-06-10',
        contactName: 'Mill Lane Dental',
      },
    ]);
  });

  it('opens from the call once it exists', async () => {
    await openDentalCall();
    await pressButton('Call-back to-do');

    await pressButton('View to-do');

    expect(screen.getByDisplayValue('Call back Mill Lane Dental')).toBeOnTheScreen();
  });

  it('opens the upgrade sheet without the to-dos add-on', async () => {
    await openDentalCall({ ownedProductIds: ['callLog'] });

    await pressButton('Call-back to-do');

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  });
});
