import { type ReactNode, useMemo } from 'react';
import { CalendarGate } from '../../components/calendar/CalendarGate';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonList } from '../../components/states/SkeletonList';
import { useToday } from '../../hooks/clock';
import { useEvents } from '../../hooks/events/eventQueries';
import { useSelectedWeek } from '../../hooks/selectedDate';
import { getDefaultDate } from '../../lib/dates/pageIndexes';
import { listLocatedEvents } from '../../lib/map/placement';
import { MapContent } from './MapContent';
import { MapFrame } from './MapFrame';
import { WeekBar } from './WeekBar';

const SKELETON = (
  <>
    <MapFrame />
    <SkeletonList rowCount={3} />
  </>
);

export function MapScreen(): ReactNode {
  const { openNewEvent } = useCalendarActions();
  const today = useToday();
  const week = useSelectedWeek();
  const { data: events, isError, refetch } = useEvents(week);
  const locatedEvents = useMemo(() => events && listLocatedEvents(events), [events]);
  const newEventDate = getDefaultDate(week, today);

  return (
    <Screen>
      <WeekBar />
      <CalendarGate skeleton={SKELETON}>
        <QueryContent
          query={{ data: locatedEvents, isError, refetch }}
          errorTitle="Couldn’t load your events"
          skeleton={SKELETON}
        >
          {(loadedEvents) =>
            loadedEvents.length > 0 ? (
              <MapContent locatedEvents={loadedEvents} />
            ) : (
              <EmptyState
                icon="map"
                title="No events with places this week"
                message="Give an event a location and it appears here as a pin."
                action={{ label: 'Add event', onPress: () => openNewEvent(newEventDate) }}
              />
            )
          }
        </QueryContent>
      </CalendarGate>
    </Screen>
  );
}
