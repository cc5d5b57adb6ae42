import { QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { buildTimedEvent } from '../../../../test/builders/events';
import { swipePager } from '../../../../test/pager';
import { renderApp } from '../../../../test/renderApp';
import { EVENT_LISTS_KEY } from '../../../hooks/events/eventQueries';
import { DATABASE_QUERY_KEY } from '../../../hooks/queryClient';

const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00');
const HANDOVER = buildTimedEvent('Handover', '2026-06-16T14:00');

describe('header', () => {
  it('returns to the current week with Today', async () => {
    await renderApp({ link: 'week/2031-02-03' });

    await pressButton('Today');

    expect(screen.getByLabelText('Wednesday 10 June, today')).toBeOnTheScreen();
  });

  it('jumps to a date in another year', async () => {
    await renderApp();

    await pressButton(/^June 2026/);
    await pressButton(/choose a month and year/);
    await pressButton('Next year');
    await pressButton('March 2027');
    await pressButton('Wednesday, 17 March 2027');

    expect(screen.getByText('Week 11 · 15–21 Mar')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens the same link a second time', async () => {
    const app = await renderApp({ link: 'week/2026-03-04' });
    await swipePager('week', 'next');

    await app.openLink('week/2026-03-04');

    expect(screen.getByText('Week 10 · 2–8 Mar')).toBeOnTheScreen();
  });

  it('opens the current week for a malformed date', async () => {
    const app = await renderApp({ link: 'week/2026-03-04' });

    await app.openLink('week/2026-02-30');

    expect(screen.getByText('Week 24 · 8–14 Jun')).toBeOnTheScreen();
  });
});

describe('first week', () => {
  it('reads no other week until the first has loaded', async () => {
    const { services } = await renderApp({
      eventReadMode: 'pending',
      beforeRender: ({ calendar }) => jest.spyOn(calendar, 'listEvents'),
    });

    expect(services.calendar.listEvents.mock.calls).toEqual([
      [{ start: '2026-06-08', end: '2026-06-15' }],
    ]);
  });

  it('draws the first week after one events call', async () => {
    await renderApp({
      events: [DENTIST],
      beforeRender: ({ calendar }) => {
        calendar.listEvents = jest
          .fn(() => new Promise(() => undefined))
          .mockImplementationOnce(calendar.listEvents);
      },
    });

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });
});

describe('swiping', () => {
  it.each([
    ['next', 'Handover'],
    ['previous', 'Survey'],
  ] as const)('draws the %s week without waiting for a read', async (direction, title) => {
    const app = await renderApp({
      events: [HANDOVER, buildTimedEvent('Survey', '2026-06-02T14:00')],
    });
    app.scenario.eventReadMode = 'pending';

    await swipePager('week', direction);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it.each(['portrait', 'landscape'] as const)(
    'does not render a mounted page again in %s',
    async (orientation) => {
      await renderApp({ orientation, events: [HANDOVER] });
      const { props } = screen.getByText('Handover', { includeHiddenElements: true });

      await swipePager('week', 'next');

      expect(screen.getByText('Handover').props).toBe(props);
    },
  );

  it('keeps a swiped-to week on rotation', async () => {
    const app = await renderApp({ events: [DENTIST, HANDOVER] });
    await swipePager('week', 'next');

    await app.rotateTo('landscape');

    expect(screen.getByTestId('grid-event')).toHaveTextContent(/^Handover/);
  });

  it('bounds the cached weeks', async () => {
    await renderApp({ ownedProductIds: ['callLog', 'carManager'] });
    const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    const countQueries = (queryKey) => queryClient.getQueriesData({ queryKey }).length;

    await swipePager('week', 'next', 15);

    expect(countQueries(EVENT_LISTS_KEY)).toBe(11);
    await waitFor(() => expect(countQueries([DATABASE_QUERY_KEY])).toBe(6));
  });
});
