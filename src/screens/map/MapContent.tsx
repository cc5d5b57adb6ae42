import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventRow } from '../../components/events/EventRow';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { useGeocoding } from '../../hooks/geocoding';
import { useFormatters } from '../../hooks/locale';
import { useSelectedWeek } from '../../hooks/selectedDate';
import { getOccurrenceKey } from '../../lib/calendar/occurrences';
import type { VisibleEvent } from '../../lib/calendar/types';
import {
  listDistinctAddresses,
  type LocatedEvent,
  assignEventsToPins,
} from '../../lib/map/placement';
import { joinDetails } from '../../lib/text';
import { useServices } from '../../services/services';
import { spacing } from '../../theme';
import { EventMap } from './EventMap';
import { MapFrame } from './MapFrame';
import { MapNotice } from './MapNotice';

/** The map above the list of its events. A build without a map lists them without geocoding. */
export function MapContent({ locatedEvents }: { locatedEvents: LocatedEvent[] }): ReactNode {
  const { MapView } = useServices();
  const { formatCount, formatNumber } = useFormatters();
  const week = useSelectedWeek();
  const geocoding = useGeocoding(MapView ? listDistinctAddresses(locatedEvents) : []);
  const { pins, placeableEvents, unplacedEvents, isPending } = assignEventsToPins(
    locatedEvents,
    geocoding.resultsByAddress,
  );

  function createSections(): ListSection<VisibleEvent>[] {
    if (!MapView) {
      const items = locatedEvents.map(({ event }) => event);
      return [{ key: 'all', header: 'Events with places', items }];
    }
    const summary = joinDetails([
      `${formatNumber(placeableEvents.length)} on the map`,
      unplacedEvents.length > 0 && `${formatNumber(unplacedEvents.length)} not placed`,
    ]);
    const unplacedHeader = `${formatCount(unplacedEvents.length, 'event')} not placed`;
    return [
      { key: 'placeable', header: isPending ? 'Finding places…' : summary, items: placeableEvents },
      { key: 'unplaced', header: unplacedHeader, items: unplacedEvents },
    ].filter(({ items }) => items.length > 0);
  }

  return (
    <>
      {MapView && pins.length > 0 && <EventMap MapView={MapView} pins={pins} />}
      {pins.length === 0 && isPending && <MapFrame />}
      <GroupedList
        // A new key returns the list to the top.
        key={week.start}
        sections={createSections()}
        getItemKey={getOccurrenceKey}
        renderItem={(event) => <EventRow event={event} />}
        ListHeaderComponent={
          <View style={styles.notice}>
            <MapNotice geocoding={geocoding} hasUnplacedEvents={unplacedEvents.length > 0} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });
