import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  type CalendarDate,
  type Instant,
  MILLISECONDS_PER_MINUTE,
  toCalendarDate,
} from '../lib/dates/calendarDate';
import { useServices } from '../services/services';
import { useStores } from '../store/stores';

export function useToday(): CalendarDate {
  return useStore(useStores().transientState, (state) => state.today);
}

/** Renders the caller again every minute, so call it in leaf components. */
export function useNow(): Instant {
  return useStore(useStores().transientState, (state) => state.now);
}

/** Advances `now` and `today` on each minute boundary and on returning to the foreground. */
export function useClockUpdates(): void {
  const { clock, lifecycle } = useServices();
  const { transientState } = useStores();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function updateClock(): void {
      const now = clock.getNow();
      const today = toCalendarDate(now);
      transientState.setState((state) => ({
        now,
        today,
        selectedDate: state.selectedDate === state.today ? today : state.selectedDate,
      }));
      clearTimeout(timer);
      timer = setTimeout(updateClock, MILLISECONDS_PER_MINUTE - (now % MILLISECONDS_PER_MINUTE));
    }

    updateClock();
    const unsubscribe = lifecycle.subscribeToForeground(updateClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, transientState]);
}
