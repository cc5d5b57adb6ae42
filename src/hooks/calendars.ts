import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DeviceCalendar } from '../lib/calendar/types';
import { useServices } from '../services/services';
import type { CalendarPreferences } from '../store/calendarPreferences';
import { useStores } from '../store/stores';
import { type Permission, usePermission } from './permissions';
import { DEVICE_QUERY_KEY } from './queryClient';
import { useSaveState } from './saveState';

export function useCalendarPermission(): Permission {
  return usePermission('calendar', useServices().calendar);
}

/** The query stays pending until calendar permission is granted. */
export function useCalendars(): UseQueryResult<DeviceCalendar[]> {
  const { calendar } = useServices();
  const { isGranted } = useCalendarPermission();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'calendars'],
    queryFn: () => calendar.listCalendars(),
    enabled: isGranted,
  });
}

export function useCalendarPreferences(): CalendarPreferences {
  return useStore(useStores().calendarPreferences);
}

export function useSaveCalendarPreferences(): (changes: Partial<CalendarPreferences>) => void {
  return useSaveState(useStores().calendarPreferences);
}

/** Returns the calendars that the user has not hidden; empty until the calendars have loaded. */
export function useVisibleCalendars(): DeviceCalendar[] {
  const { data: calendars } = useCalendars();
  const { hiddenCalendarIds } = useCalendarPreferences();
  return useMemo(
    () => calendars?.filter(({ id }) => !hiddenCalendarIds.includes(id)) ?? [],
    [calendars, hiddenCalendarIds],
  );
}

export function useSetCalendarVisibility(): (calendarId: string, isVisible: boolean) => void {
  const { calendarPreferences } = useStores();
  const savePreferences = useSaveCalendarPreferences();
  return (calendarId, isVisible) => {
    const { hiddenCalendarIds } = calendarPreferences.getState();
    const otherIds = hiddenCalendarIds.filter((id) => id !== calendarId);
    savePreferences({ hiddenCalendarIds: isVisible ? otherIds : [...otherIds, calendarId] });
  };
}
