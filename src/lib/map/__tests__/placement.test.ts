import { buildVisibleEvent } from '../../../../test/builders/visibleEvents';
import { listLocatedEvents, assignEventsToPins } from '../placement';

const STUDIO = { latitude: 51.5, longitude: -0.12 };

function buildEventAt(location, time = '09:00') {
  return buildVisibleEvent('Meeting', `2026-06-10T${time}`, '2026-06-10T23:00', { location });
}

function getPlacement(events, resultsByAddress) {
  return assignEventsToPins(listLocatedEvents(events), new Map(Object.entries(resultsByAddress)));
}

describe('assignEventsToPins', () => {
  it('gives different texts with equal coordinates one pin, in order of start', () => {
    const laterEvent = buildEventAt('Studio', '14:00');
    const earlierEvent = buildEventAt('51.5, -0.12', '09:00');

    const { pins } = getPlacement([laterEvent, earlierEvent], { Studio: STUDIO });

    expect(pins).toMatchObject([{ coordinates: STUDIO, events: [earlierEvent, laterEvent] }]);
  });

  it('lists a pending event as placeable, without a pin', () => {
    const event = buildEventAt('Studio');

    expect(getPlacement([event], { Studio: 'pending' })).toEqual({
      pins: [],
      placeableEvents: [event],
      unplacedEvents: [],
      isPending: true,
    });
  });

  it('lists each event of an unresolved address as unplaced', () => {
    const events = [buildEventAt('Room 4', '09:00'), buildEventAt('Room 4', '10:00')];

    expect(getPlacement(events, { 'Room 4': 'unresolved' }).unplacedEvents).toEqual(events);
  });
});
