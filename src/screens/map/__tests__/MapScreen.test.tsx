import { screen } from '@testing-library/react-native';
import { flushUpdates, pressButton } from '../../../../test/actions';
import { buildAllDayEvent, buildTimedEvent } from '../../../../test/builders/events';
import { renderApp } from '../../../../test/renderApp';

const COORDINATES = { latitude: 51.5, longitude: -0.12 };
const SURVEY = buildTimedEvent('Survey', '2026-06-08T09:00', {
  location: 'Harbour Road',
  notes: 'Bring the ladder',
});
const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00', { location: 'Mill Lane' });
const HANDOVER = buildTimedEvent('Handover', '2026-06-12T15:00', {
  location: 'Harbour Road',
  notes: 'Return the key',
});

/** `mockGeocoding` replaces the fake geocoder's answers. */
async function renderMap({ mockGeocoding, ...options }) {
  let geocodeAddress;
  const app = await renderApp({
    link: 'map',
    beforeRender: ({ geocoder }) => {
      geocodeAddress = jest.spyOn(geocoder, 'geocodeAddress');
      if (mockGeocoding) geocodeAddress.mockImplementation(mockGeocoding);
    },
    ...options,
  });
  return { ...app, listRequestedAddresses: () => geocodeAddress.mock.calls.flat() };
}

/** Each request stays pending until `resolveRequest` is called. */
async function renderMapWithSlowGeocoder(events) {
  const resolvers = [];
  const mockGeocoding = () => new Promise((resolve) => resolvers.push(resolve));
  const app = await renderMap({ events, mockGeocoding });
  return { ...app, resolveRequest: () => flushUpdates(() => resolvers.shift()(COORDINATES)) };
}

describe('Map pins', () => {
  it('opens an event from its callout', async () => {
    await renderMap({ events: [SURVEY] });

    await pressButton('Pin: Survey');
    await pressButton('Callout: Survey');

    expect(await screen.findByText('Bring the ladder')).toBeOnTheScreen();
  });

  it('opens any event of a shared pin', async () => {
    await renderMap({ events: [SURVEY, HANDOVER] });

    await pressButton('Pin: 2 events');
    await pressButton('Callout: 2 events');
    await pressButton('Fri 12 Jun · 15:00');

    expect(await screen.findByText('Return the key')).toBeOnTheScreen();
  });

  it('shows the week of the Week screen, with an event that spans it', async () => {
    const events = [buildAllDayEvent('Fair', '2026-07-03', { dayCount: 16, location: 'Hall 2' })];
    const { openLink } = await renderMap({ link: 'week/2026-07-06', events });

    await openLink('map');

    expect(screen.getByLabelText('Pin: Fair')).toBeOnTheScreen();
  });

  it('is empty in the week after an event that ends at midnight on Sunday', async () => {
    const events = [buildTimedEvent('Concert', '2026-06-14T23:00', { location: 'Town Hall' })];
    await renderMap({ events });
    await screen.findByLabelText('Pin: Concert');

    await pressButton('Next week');

    expect(screen.getByText('No events with places this week')).toBeOnTheScreen();
  });

  it('counts the events at unknown locations, but not those at a URL', async () => {
    const videoCall = { ...DENTIST, location: 'https://meet.example.com/1' };

    await renderMap({ events: [SURVEY, HANDOVER, videoCall], unknownLocations: ['Harbour Road'] });

    expect(screen.getByText('2 events not placed')).toBeOnTheScreen();
  });

  it('says why there is only a list in a build without a map key', async () => {
    const { listRequestedAddresses } = await renderMap({ events: [SURVEY], isMapKeyMissing: true });

    expect(screen.getByText(/isn’t set up for Google Maps/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Survey,/)).toBeOnTheScreen();
    expect(listRequestedAddresses()).toEqual([]);
  });
});

describe('Map geocoding', () => {
  it('sends one request at a time', async () => {
    const { listRequestedAddresses } = await renderMapWithSlowGeocoder([SURVEY, DENTIST]);

    expect(listRequestedAddresses()).toEqual(['Harbour Road']);
  });

  it('shows each pin as it resolves', async () => {
    const { resolveRequest } = await renderMapWithSlowGeocoder([SURVEY, DENTIST]);

    await resolveRequest();

    expect(screen.getByLabelText('Pin: Survey')).toBeOnTheScreen();
    expect(screen.getByText('Finding places…')).toBeOnTheScreen();
  });

  it('postpones a queued address until its week is shown again', async () => {
    const app = await renderMapWithSlowGeocoder([SURVEY, DENTIST]);
    await pressButton('Next week');
    await app.resolveRequest();
    expect(app.listRequestedAddresses()).toEqual(['Harbour Road']);

    await pressButton('Today');

    expect(app.listRequestedAddresses()).toEqual(['Harbour Road', 'Mill Lane']);
  });

  it('requests each location once, across weeks and returns to the foreground', async () => {
    const app = await renderMap({
      events: [SURVEY, DENTIST, HANDOVER],
      unknownLocations: ['Mill Lane'],
    });

    await app.enterForeground();
    await pressButton('Next week');
    await app.enterForeground();
    await pressButton('Previous week');

    expect(app.listRequestedAddresses()).toEqual(['Harbour Road', 'Mill Lane']);
  });

  it('retries a request that failed offline', async () => {
    const { scenario } = await renderMap({ events: [SURVEY], geocodingMode: 'offline' });
    await screen.findByText('1 event not placed');
    scenario.geocodingMode = undefined;

    await pressButton('Try again');

    expect(screen.getByLabelText('Pin: Survey')).toBeOnTheScreen();
  });

  it('geocodes once location permission is granted', async () => {
    await renderMap({ events: [SURVEY], undeterminedPermissions: ['location'] });

    await pressButton('Continue');

    expect(screen.getByLabelText('Pin: Survey')).toBeOnTheScreen();
  });

  it('pins only coordinates while location permission is denied', async () => {
    const events = [SURVEY, { ...DENTIST, location: '52.52, 13.405' }];

    await renderMap({ events, deniedPermissions: ['location'] });

    expect(screen.getByLabelText('Pin: Dentist')).toBeOnTheScreen();
    expect(screen.getByText(/^Location access is off/)).toBeOnTheScreen();
    expect(screen.getByText('1 event not placed')).toBeOnTheScreen();
  });
});
