import { screen } from '@testing-library/react-native';
import { enterText, flushUpdates, pressButton, selectOption } from '../../../../test/actions';
import { buildAllDayEvent, buildTimedEvent } from '../../../../test/builders/events';
import { renderApp } from '../../../../test/renderApp';
import * as text from '../../../lib/text';

const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00');

async function searchFor(query: string, expectedSummary: string) {
  await enterText('Search events', query);
  await screen.findByText(expectedSummary);
}

afterEach(() => jest.restoreAllMocks());

describe('Search', () => {
  it('groups the matches by month', async () => {
    const events = [DENTIST, buildTimedEvent('Dental check', '2026-03-02T09:00')];
    await renderApp({ link: 'search', events });

    await searchFor('dent', '2 matches in 2026');

    const headings = screen.getAllByRole('heading', { name: /March|June/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['March', 'June']);
  });

  it('shows a highlighted excerpt of a match in the notes', async () => {
    const notes = `${'Measure every wall. '.repeat(9)}Photograph the Fuse box.`;
    await renderApp({ link: 'search', events: [{ ...DENTIST, notes }] });

    await searchFor('fuse', '1 match in 2026');

    expect(screen.getByText(/^….+ the Fuse box\.$/)).toBeOnTheScreen();
    expect(screen.getByTestId('search-match')).toHaveTextContent('Fuse');
  });

  it('lists a multi-day event once, with its dates', async () => {
    const events = [buildAllDayEvent('Fair', '2026-06-05', { dayCount: 16 })];
    await renderApp({ link: 'search', events });

    await searchFor('fair', '1 match in 2026');

    expect(screen.getByLabelText('Fair, 5–20 Jun, All day')).toBeOnTheScreen();
  });

  it('dates an event that ends at midnight by its start day', async () => {
    const events = [buildTimedEvent('Concert', '2026-06-12T22:00', { durationMinutes: 120 })];
    await renderApp({ link: 'search', events });

    await searchFor('concert', '1 match in 2026');

    expect(screen.getByLabelText('Concert, Fri 12 Jun, 22:00')).toBeOnTheScreen();
  });

  it('finds an event of ISO week 53 under its calendar year', async () => {
    await renderApp({ link: 'search', events: [buildTimedEvent('Brunch', '2027-01-01T11:00')] });
    await searchFor('brunch', 'No matches in 2026');

    await selectOption('Year', '2027');

    expect(screen.getByText('1 match in 2027')).toBeOnTheScreen();
  });

  it('offers the previous year if nothing matches', async () => {
    await renderApp({ link: 'search', events: [buildTimedEvent('Dentist', '2025-03-03T09:00')] });
    await searchFor('dent', 'No matches in 2026');

    await pressButton('Search 2025');

    expect(screen.getByText('1 match in 2025')).toBeOnTheScreen();
  });

  it('keeps the results of the chosen year when an earlier read finishes late', async () => {
    const { services } = await renderApp({ link: 'search', events: [DENTIST] });
    await searchFor('dent', '1 match in 2026');
    let resolveSlowRead;
    const slowRead = new Promise((resolve) => (resolveSlowRead = resolve));
    jest.spyOn(services.calendar, 'listEvents').mockReturnValueOnce(slowRead);
    await selectOption('Year', '2025');
    await selectOption('Year', '2026');

    await flushUpdates(() => resolveSlowRead([]));

    expect(screen.getByText('1 match in 2026')).toBeOnTheScreen();
  });

  it('reuses the read of the Year view and reads nothing while typing', async () => {
    const { services, openLink } = await renderApp({ link: 'year', events: [DENTIST] });
    const listEvents = jest.spyOn(services.calendar, 'listEvents');

    await openLink('search');
    await searchFor('dent', '1 match in 2026');

    expect(listEvents).not.toHaveBeenCalled();
  });

  it('does not normalize an event’s text again while typing', async () => {
    await renderApp({ link: 'search', events: [DENTIST] });
    const normalizeText = jest.spyOn(text, 'normalizeText');

    await searchFor('dent', '1 match in 2026');

    expect(normalizeText).toHaveBeenCalledWith('dent');
    expect(normalizeText).not.toHaveBeenCalledWith('Dentist');
  });

  it('mounts only the matches near the screen', async () => {
    const events = [buildTimedEvent('Swim', '2026-01-01T07:00', { recurrenceRule: 'FREQ=DAILY' })];
    await renderApp({ link: 'search', events });

    await searchFor('swim', '365 matches in 2026');

    expect(screen.getAllByTestId('search-match').length).toBeLessThan(40);
  });

  it('opens a match', async () => {
    await renderApp({ link: 'search', events: [{ ...DENTIST, notes: 'Bring the form' }] });
    await searchFor('dent', '1 match in 2026');

    await pressButton(/^Dentist,/);

    expect(await screen.findByText('Bring the form')).toBeOnTheScreen();
  });
});

it('returns to the week with its own back button in landscape', async () => {
  await renderApp({ orientation: 'landscape' });
  await pressButton('Search');

  await pressButton('Back');

  expect(screen.getByTestId('hour-grid')).toBeOnTheScreen();
});
