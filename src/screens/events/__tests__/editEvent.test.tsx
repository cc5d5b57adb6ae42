import { fireEvent, screen } from '@testing-library/react-native';
import type { DevScenario } from '../../../../dev/scenario';
import {
  answerDialog,
  enterText,
  flushUpdates,
  pickDateTime,
  pressButton,
  selectOption,
} from '../../../../test/actions';
import {
  buildAllDayEvent,
  buildAllDayTiming,
  buildTimedEvent,
} from '../../../../test/builders/events';
import { listSavedEvents, renderEventDetail, setAllDay } from '../../../../test/eventActions';
import { renderApp } from '../../../../test/renderApp';
import { setTimeZone } from '../../../../test/timeZone';
import { getFirstDate } from '../../../lib/events/timing';

async function renderEditor(...parameters: Parameters<typeof renderEventDetail>) {
  const app = await renderEventDetail(...parameters);
  await pressButton('Edit');
  return app;
}

describe('a single event', () => {
  const survey = buildTimedEvent('Survey', '2026-06-08T14:00', { location: 'Studio' });

  it('shows its new date on the detail screen after a save', async () => {
    await renderEditor(survey, '2026-06-08');

    await pickDateTime('Start date', '2026-07-01T00:00');
    await pressButton('Save');

    expect(screen.getByText('Wednesday, 1 July 2026')).toBeOnTheScreen();
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'stays on its whole day through three renames in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const { services } = await renderEventDetail(
        buildAllDayEvent('Fair', '2026-06-12'),
        '2026-06-12',
      );

      for (const title of ['Fair 1', 'Fair 2', 'Fair 3']) {
        await pressButton('Edit');
        await enterText('Title', title);
        await pressButton('Save');
      }

      expect(await listSavedEvents(services)).toMatchObject([
        { title: 'Fair 3', ...buildAllDayTiming('2026-06-12') },
      ]);
    },
  );

  it('moves its alert to the morning when it becomes all-day', async () => {
    await renderEditor({ ...survey, alertOffsets: [10] }, '2026-06-08');

    await setAllDay(true);

    expect(screen.getByText('On the day at 09:00')).toBeOnTheScreen();
  });

  it('is unchanged after All day is turned on and off again', async () => {
    await renderEditor({ ...survey, alertOffsets: [10] }, '2026-06-08');

    await setAllDay(true);
    await setAllDay(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('has a fixed calendar on a phone that cannot change it', async () => {
    await renderEditor(survey, '2026-06-08', { canChangeEventCalendar: false });

    expect(screen.getByText('Work')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Calendar/ })).toBeNull();
  });

  it('is duplicated from a read-only calendar into the default one', async () => {
    const { services } = await renderEventDetail({ ...survey, calendarId: 'school' }, '2026-06-08');

    await pressButton('Duplicate');
    await pressButton('Save');

    expect(await listSavedEvents(services)).toMatchObject([
      { title: 'Survey', location: 'Studio', calendarId: 'school' },
      { title: 'Survey', location: 'Studio', calendarId: 'work' },
    ]);
  });
});

describe('a recurring event', () => {
  function buildSeries(recurrenceRule: string) {
    return buildTimedEvent('Planning', '2026-03-02T09:00', {
      recurrenceRule,
      alertOffsets: [7, 60],
    });
  }

  it.each([
    ['This event', ['2026-03-02', '2026-03-09', '2026-03-17', '2026-03-23']],
    ['All future events', ['2026-03-02', '2026-03-09', '2026-03-17', '2026-03-24']],
  ])('moves "%s" from the third of four Mondays to Tuesday', async (scopeLabel, expectedDates) => {
    const { services } = await renderEditor(
      buildSeries('FREQ=WEEKLY;BYDAY=MO;COUNT=4'),
      '2026-03-16',
    );

    await pickDateTime('Start date', '2026-03-17T00:00');
    await pressButton('Save');
    await answerDialog(scopeLabel);

    expect(screen.getByText('Tuesday, 17 March 2026')).toBeOnTheScreen();
    expect((await listSavedEvents(services)).map(getFirstDate)).toEqual(expectedDates);
  });

  it('renames all future events and keeps every date', async () => {
    const { services } = await renderEditor(
      buildSeries('FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=12'),
      '2026-03-16',
    );
    const originalDates = (await listSavedEvents(services)).map(getFirstDate);

    await enterText('Title', 'Review');
    await pressButton('Save');
    await answerDialog('All future events');

    const events = await listSavedEvents(services);
    expect(events.map(getFirstDate)).toEqual(originalDates);
    expect(events.map(({ title }) => title)).toEqual([
      ...Array(6).fill('Planning'),
      ...Array(6).fill('Review'),
    ]);
  });

  it('shows a rule that the editor cannot express', async () => {
    await renderEditor(buildSeries('FREQ=MONTHLY;BYDAY=1MO'), '2026-03-02');

    expect(screen.getByRole('button', { name: 'Repeat, Original schedule' })).toBeOnTheScreen();
    expect(screen.getByText('Every month on the first Monday.')).toBeOnTheScreen();
  });

  it('sends only the changed field', async () => {
    const { services } = await renderEditor(buildSeries('FREQ=MONTHLY;BYDAY=1MO'), '2026-03-02');
    const updateEvent = jest.spyOn(services.calendar, 'updateEvent');

    await enterText('Location', 'Studio');
    await pressButton('Save');
    await answerDialog('All future events');

    expect(updateEvent.mock.calls).toStrictEqual([
      [expect.anything(), { location: 'Studio' }, 'future'],
    ]);
  });

  it('offers only future events for a change of rule', async () => {
    await renderEditor(buildSeries('FREQ=WEEKLY'), '2026-03-16');

    await selectOption('Repeat', 'Monthly');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'All future events' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'This event' })).toBeNull();
  });

  it('warns that removing the repeat deletes the later events', async () => {
    await renderEditor(buildSeries('FREQ=WEEKLY'), '2026-03-16');

    await selectOption('Repeat', 'Never');
    await pressButton('Save');

    expect(screen.getByText(/The events after this one will be deleted/)).toBeOnTheScreen();
  });

  it('has no editable repeat if the calendar reports no rule for it', async () => {
    const { services, enterForeground } = await renderEventDetail(
      buildSeries('FREQ=WEEKLY'),
      '2026-03-02',
    );
    const [details] = await listSavedEvents(services);
    jest
      .spyOn(services.calendar, 'getEventDetails')
      .mockResolvedValue({ ...details, recurrenceRule: null });
    await enterForeground();

    await pressButton('Edit');

    expect(screen.getByText('Part of a series')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Repeat/ })).toBeNull();
  });

  it('stays in the editor without a write if the scope question is cancelled', async () => {
    const { services } = await renderEditor(buildSeries('FREQ=WEEKLY'), '2026-03-16');
    const updateEvent = jest.spyOn(services.calendar, 'updateEvent');

    await enterText('Title', 'Review');
    await pressButton('Save');
    await answerDialog('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Review');
    expect(updateEvent).not.toHaveBeenCalled();
  });
});

describe('a move on the grid', () => {
  const event = buildTimedEvent('Survey', '2026-06-08T14:00');

  async function renderMoveToNextDay(scenario: DevScenario = {}) {
    const app = await renderApp({ orientation: 'landscape', events: [event], ...scenario });
    const action = { nativeEvent: { actionName: 'nextDay' } };
    const block = await screen.findByLabelText(/^Survey/);
    await flushUpdates(() => fireEvent(block, 'accessibilityAction', action));
    return app;
  }

  it('is reverted by Undo', async () => {
    const { services } = await renderMoveToNextDay();

    await pressButton('Undo');

    expect((await listSavedEvents(services)).map(getFirstDate)).toEqual(['2026-06-08']);
  });

  it('opens the upgrade sheet instead of writing on the free tier', async () => {
    const { services } = await renderMoveToNextDay({ ownedProductIds: [] });

    expect(screen.getByRole('button', { name: /^Buy Standard/ })).toBeOnTheScreen();
    expect((await listSavedEvents(services)).map(getFirstDate)).toEqual(['2026-06-08']);
  });

  it('names the weekdays that a series would move to', async () => {
    const series = { ...event, recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO' };

    await renderMoveToNextDay({ events: [series] });

    expect(screen.getByTestId('dialog')).toHaveTextContent(/Every week on Tuesday/);
  });
});
