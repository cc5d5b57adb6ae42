import { type ReactNode, useState } from 'react';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { OptionSheet } from '../../components/OptionSheet';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { getEventTitle, getOccurrenceKey } from '../../lib/calendar/occurrences';
import { summarizeTiming } from '../../lib/calendar/timingSummary';
import type { VisibleEvent } from '../../lib/calendar/types';
import { fitRegion } from '../../lib/map/coordinates';
import type { EventPin } from '../../lib/map/placement';
import { joinDetails } from '../../lib/text';
import type { MapMarker, MapViewComponent } from '../../services/maps';
import { MapFrame } from './MapFrame';

type Props = { MapView: MapViewComponent; pins: EventPin[] };

/** A callout opens its event, or a sheet of them if several share the pin. */
export function EventMap({ MapView, pins }: Props): ReactNode {
  const formatters = useFormatters();
  const today = useToday();
  const { openEvent } = useCalendarActions();
  const [sheetEvents, setSheetEvents] = useState<VisibleEvent[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeTiming(event: VisibleEvent): string {
    const { dateText, timeText } = summarizeTiming(event, today, formatters);
    return joinDetails([dateText, timeText]);
  }

  function openSheet(events: VisibleEvent[]): void {
    setSheetEvents(events);
    setIsSheetOpen(true);
  }

  function toMarker({ coordinates, events }: EventPin): MapMarker {
    const [firstEvent] = events;
    const isShared = events.length > 1;
    return {
      // Keyed by event, so that an open callout does not carry over to another week.
      key: getOccurrenceKey(firstEvent),
      coordinates,
      color: firstEvent.color,
      title: isShared ? formatters.formatCount(events.length, 'event') : getEventTitle(firstEvent),
      description: joinDetails([!isShared && describeTiming(firstEvent), firstEvent.location]),
      onCalloutPress: () => (isShared ? openSheet(events) : openEvent(firstEvent)),
    };
  }

  return (
    <>
      <MapFrame>
        <MapView
          region={fitRegion(pins.map((pin) => pin.coordinates))}
          markers={pins.map(toMarker)}
        />
      </MapFrame>
      <OptionSheet
        title={sheetEvents[0]?.location ?? ''}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={sheetEvents.map((event) => ({
          value: event,
          label: getEventTitle(event),
          description: describeTiming(event),
          dotColor: event.color,
        }))}
        onSelect={openEvent}
      />
    </>
  );
}
