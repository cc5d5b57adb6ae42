import { getStartInstant } from '../calendar/occurrences';
import type { VisibleEvent } from '../calendar/types';
import type { Coordinates } from './coordinates';
import { type ParsedLocation, parseLocation } from './locations';

export type LocatedEvent = { event: VisibleEvent; location: ParsedLocation };

export type GeocodingResult = Coordinates | 'pending' | 'unresolved';

/** The events at one pair of coordinates, ordered by start. */
export type EventPin = {
  coordinates: Coordinates;
  events: [VisibleEvent, ...VisibleEvent[]];
};

type Placement = {
  pins: EventPin[];
  /** The events that have a pin or whose address is still pending. */
  placeableEvents: VisibleEvent[];
  unplacedEvents: VisibleEvent[];
  isPending: boolean;
};

/** Returns the `events` that name a physical location, ordered by start. */
export function listLocatedEvents(events: readonly VisibleEvent[]): LocatedEvent[] {
  return events
    .flatMap((event) => {
      const location = parseLocation(event.location);
      return location ? { event, location } : [];
    })
    .sort((first, second) => getStartInstant(first.event) - getStartInstant(second.event));
}

export function listDistinctAddresses(locatedEvents: readonly LocatedEvent[]): string[] {
  const addresses = locatedEvents.flatMap(({ location }) =>
    location.type === 'address' ? location.address : [],
  );
  return [...new Set(addresses)];
}

export function assignEventsToPins(
  locatedEvents: readonly LocatedEvent[],
  resultsByAddress: ReadonlyMap<string, GeocodingResult>,
): Placement {
  const pinsByKey = new Map<string, EventPin>();
  const placeableEvents: VisibleEvent[] = [];
  const unplacedEvents: VisibleEvent[] = [];
  let isPending = false;

  for (const { event, location } of locatedEvents) {
    const result =
      location.type === 'address' ? resultsByAddress.get(location.address) : location.coordinates;
    if (result === undefined || result === 'unresolved') {
      unplacedEvents.push(event);
      continue;
    }
    placeableEvents.push(event);
    if (result === 'pending') {
      isPending = true;
      continue;
    }
    const key = `${result.latitude},${result.longitude}`;
    const pin = pinsByKey.get(key);
    if (pin) pin.events.push(event);
    else pinsByKey.set(key, { coordinates: result, events: [event] });
  }

  return { pins: [...pinsByKey.values()], placeableEvents, unplacedEvents, isPending };
}
