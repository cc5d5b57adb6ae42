import { screen } from '@testing-library/react-native';
import { answerDialog, pressButton, pressByRole } from '../../../../test/actions';
import { buildTimedEvent } from '../../../../test/builders/events';
import { buildVehicle } from '../../../../test/builders/vehicles';
import { listSavedEvents, renderEventDetail } from '../../../../test/eventActions';
import { renderApp } from '../../../../test/renderApp';
import { getFirstDate } from '../../../lib/events/timing';

const DATE = '2026-06-08';
const survey = buildTimedEvent('Site survey', `${DATE}T14:00`, {
  durationMinutes: 120,
  location: '12 Harbour Road',
  notes: 'Plans: https://example.com/plans',
  alertOffsets: [30],
});

describe('content', () => {
  it('shows every field of the event', async () => {
    await renderEventDetail({ ...survey, recurrenceRule: 'FREQ=WEEKLY;INTERVAL=2' }, DATE);

    expect(screen.getByRole('heading', { name: 'Site survey' })).toBeOnTheScreen();
    for (const text of [
      'Work',
      'Monday, 8 June 2026',
      '14:00–16:00 · 2 hours',
      '12 Harbour Road',
      'Every 2 weeks on Monday',
      '30 minutes before',
      'Plans: https://example.com/plans',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['12 Harbour Road', 'maps:12 Harbour Road'],
    ['https://meet.example.com', 'https://meet.example.com'],
  ])('opens the location "%s" as %s', async (location, expectedUrl) => {
    const { services } = await renderEventDetail({ ...survey, location }, DATE);

    await pressButton(`Location, ${location}`);

    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  it('opens a link in the notes', async () => {
    const { services } = await renderEventDetail(survey, DATE);

    await pressByRole('link', 'https://example.com/plans');

    expect(services.links.openedUrls).toEqual(['https://example.com/plans']);
  });

  it('replaces an event that was deleted in another app with a notice', async () => {
    const { scenario, enterForeground } = await renderEventDetail(survey, DATE);

    scenario.events = [];
    await enterForeground();

    expect(screen.getByText('This event is no longer here')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('removes an event from the week once it turns out to be deleted', async () => {
    const { scenario } = await renderApp({ events: [survey] });
    scenario.events = [];

    await pressButton(/Site survey/);
    await pressButton('Go back');

    expect(screen.getByText('No events this week')).toBeOnTheScreen();
  });

  it('hides Edit and Delete on a read-only calendar', async () => {
    await renderEventDetail({ ...survey, calendarId: 'school' }, DATE);

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Delete event)$/ })).toBeNull();
  });
});

describe('actions', () => {
  it.each([
    ['Edit', /^Buy Standard/],
    ['Duplicate', /^Buy Standard/],
    ['Delete event', /^Buy Standard/],
    ['Log trip', /^Buy Car manager/],
    ['Add to-do', /^Buy To-dos/],
  ])('opens the upgrade sheet from %s on the free tier', async (label, expectedOffer) => {
    await renderEventDetail(survey, DATE, { ownedProductIds: [] });

    await pressButton(label);

    expect(screen.getByRole('button', { name: expectedOffer })).toBeOnTheScreen();
  });

  it('starts a trip to the location of the event', async () => {
    await renderEventDetail(survey, DATE, { vehicles: [buildVehicle()] });

    await pressButton('Log trip');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('12 Harbour Road');
  });

  it('starts a to-do with the title of the event', async () => {
    await renderEventDetail(survey, DATE);

    await pressButton('Add to-do');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Site survey');
  });
});

describe('deleting', () => {
  it('returns to a week without the event', async () => {
    await renderEventDetail(survey, DATE);

    await pressButton('Delete event');
    await answerDialog('Delete');

    expect(screen.getByRole('button', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.queryByText('Site survey')).toBeNull();
  });

  it('keeps the event if the question is cancelled', async () => {
    const { services } = await renderEventDetail(survey, DATE);

    await pressButton('Delete event');
    await answerDialog('Cancel');

    expect(await listSavedEvents(services)).toHaveLength(1);
  });

  it('reports a failure and stays on the event', async () => {
    await renderEventDetail(survey, DATE, { isEventWriteFailing: true });

    await pressButton('Delete event');
    await answerDialog('Delete');

    expect(screen.getByText('Couldn’t delete the event')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete event' })).toBeEnabled();
  });

  it.each([
    ['This event', ['2026-03-02', '2026-03-09', '2026-03-23']],
    ['All future events', ['2026-03-02', '2026-03-09']],
  ])('removes "%s" from the third of four Mondays', async (scopeLabel, expectedDates) => {
    const series = buildTimedEvent('Planning', '2026-03-02T09:00', {
      recurrenceRule: 'FREQ=WEEKLY;COUNT=4',
    });
    const { services } = await renderEventDetail(series, '2026-03-16');

    await pressButton('Delete event');
    await answerDialog(scopeLabel);

    expect((await listSavedEvents(services)).map(getFirstDate)).toEqual(expectedDates);
  });
});
