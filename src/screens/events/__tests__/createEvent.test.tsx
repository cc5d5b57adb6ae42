import { screen } from '@testing-library/react-native';
import type { DevScenario } from '../../../../dev/scenario';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressByRole,
  selectOption,
} from '../../../../test/actions';
import { buildAllDayTiming, buildTiming } from '../../../../test/builders/events';
import { listSavedEvents, setAllDay } from '../../../../test/eventActions';
import { renderApp } from '../../../../test/renderApp';
import { setTimeZone } from '../../../../test/timeZone';
import { getFirstDate } from '../../../lib/events/timing';

/** The new event is titled "Handover" and starts on Wednesday 10 June 2026 at 11:00. */
async function renderNewEvent(scenario: DevScenario = {}) {
  const app = await renderApp(scenario);
  await pressButton('New event');
  await enterText('Title', 'Handover');
  return app;
}

describe('a new event', () => {
  it('saves every field', async () => {
    const { services } = await renderNewEvent();

    await enterText('Location', 'Studio');
    await enterText('Notes', 'Keys');
    await pickDateTime('Start time', '2026-06-10T15:30');
    await selectOption('Calendar', 'Home');
    await selectOption('Alert', '15 minutes before');
    await pressButton('Save');

    expect(await listSavedEvents(services)).toMatchObject([
      {
        ...buildTiming('2026-06-10T15:30', '2026-06-10T16:30'),
        title: 'Handover',
        location: 'Studio',
        notes: 'Keys',
        calendarId: 'home',
        alertOffsets: [15],
      },
    ]);
  });

  it('appears in the week at once', async () => {
    await renderNewEvent();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Handover/ })).toBeOnTheScreen();
  });

  it('opens from the message that confirms the save', async () => {
    await renderNewEvent();

    await pressButton('Save');
    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Handover' })).toBeOnTheScreen();
  });

  it('covers whole days, including the picked end date', async () => {
    const { services } = await renderNewEvent();

    await setAllDay(true);
    await pickDateTime('End date', '2026-06-12T00:00');
    await pressButton('Save');

    expect(await listSavedEvents(services)).toMatchObject([buildAllDayTiming('2026-06-10', 3)]);
  });

  it('repeats at the same wall-clock time across a daylight-saving change', async () => {
    setTimeZone('Europe/Berlin');
    const { services } = await renderNewEvent();

    await pickDateTime('Start date', '2026-03-23T00:00');
    await pickDateTime('Start time', '2026-03-23T09:00');
    await selectOption('Repeat', 'Weekly');
    await pressButton('Save');

    const [, secondOccurrence] = await listSavedEvents(services);
    expect(secondOccurrence.start).toBe(Date.parse('2026-03-30T09:00+02:00'));
  });

  it('restates a custom repeat and saves its occurrences', async () => {
    const { services } = await renderNewEvent();

    await selectOption('Repeat', 'Custom');
    await enterText('Every', '2');
    await pressByRole('checkbox', 'Friday');
    await selectOption('End repeat', 'After a count');
    await enterText('Number of times', '3');
    expect(screen.getByText('Every 2 weeks on Wednesday and Friday, 3 times.')).toBeOnTheScreen();
    await pressButton('Save');

    const dates = (await listSavedEvents(services)).map(getFirstDate);
    expect(dates).toEqual(['2026-06-10', '2026-06-12', '2026-06-24']);
  });

  it('repeats up to and including the end date', async () => {
    const { services } = await renderNewEvent();

    await selectOption('Repeat', 'Daily');
    await selectOption('End repeat', 'On a date');
    await pickDateTime('Repeat end date', '2026-06-11T00:00');
    await pressButton('Save');

    expect((await listSavedEvents(services)).map(getFirstDate)).toEqual([
      '2026-06-10',
      '2026-06-11',
    ]);
  });

  it.each([
    ['Give the event a title.', () => enterText('Title', ' ')],
    ['The event can’t end before it starts.', () => pickDateTime('End time', '2026-06-10T08:00')],
  ])('is refused with the inline error "%s"', async (expectedError, enterInvalidValue) => {
    const { services } = await renderNewEvent();

    await enterInvalidValue();
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(await listSavedEvents(services)).toEqual([]);
  });

  it('keeps its text and names the cause when the save fails', async () => {
    const { services, enterForeground } = await renderNewEvent();
    services.calendar.setPermission('denied');
    await enterForeground();

    await pressButton('Save');

    expect(screen.getByTestId('dialog')).toHaveTextContent(/Calendar access is off/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Handover');
  });

  it('offers to show the hidden calendar that it was saved to', async () => {
    await renderNewEvent({ hiddenCalendarIds: ['work'] });

    await pressButton('Save');
    expect(screen.getByText('Saved to “Work”, which is hidden')).toBeOnTheScreen();
    await pressButton('Show');

    expect(screen.getByRole('button', { name: /Handover/ })).toBeOnTheScreen();
  });

  it('cannot be created without a writable calendar', async () => {
    await renderApp({
      calendars: [{ id: 'school', title: 'School', color: '#E5534B', isWritable: false }],
    });

    await pressButton('New event');

    expect(screen.getByText('No calendar accepts new events')).toBeOnTheScreen();
  });
});
