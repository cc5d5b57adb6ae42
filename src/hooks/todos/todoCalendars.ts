import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { findDefaultCalendar } from '../../lib/events/writableCalendars';
import { createBuiltInCalendar } from '../../lib/todos/calendars';
import { useServices } from '../../services/services';
import { useTheme } from '../../theme';
import { useCalendarPermission, useCalendarPreferences, useCalendars } from '../calendars';
import { DEVICE_QUERY_KEY } from '../queryClient';
import { useIsTodoAccessGranted } from './todoAccess';

type TodoCalendarsQuery = {
  data: DeviceCalendar[] | undefined;
  isError: boolean;
  refetch: () => unknown;
};

function useReminderLists(): TodoCalendarsQuery {
  const { todoSource } = useServices();
  const isAccessGranted = useIsTodoAccessGranted();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'reminderLists'],
    queryFn:
      isAccessGranted && todoSource.kind === 'reminders'
        ? () => todoSource.reminders.listCalendars()
        : skipToken,
  });
}

/** Without readable device calendars, the built-in list alone keeps to-dos usable. */
function useDatabaseTodoCalendars(): TodoCalendarsQuery {
  const { colors } = useTheme();
  const { isGranted, query: permissionQuery } = useCalendarPermission();
  const { data: deviceCalendars, isFetched, refetch } = useCalendars();
  const calendars = useMemo(() => {
    const readableCalendars = isGranted && deviceCalendars ? deviceCalendars : [];
    return [...readableCalendars, createBuiltInCalendar(colors.secondary)];
  }, [isGranted, deviceCalendars, colors.secondary]);
  const isLoaded = isGranted ? isFetched : permissionQuery.isFetched;
  return { data: isLoaded ? calendars : undefined, isError: false, refetch };
}

/** Returns the calendars that to-dos belong to, read-only ones included. It never prompts. */
export function useTodoCalendars(): TodoCalendarsQuery {
  const { todoSource } = useServices();
  const reminderLists = useReminderLists();
  const databaseTodoCalendars = useDatabaseTodoCalendars();
  return todoSource.kind === 'reminders' ? reminderLists : databaseTodoCalendars;
}

/** Returns the calendar for a new to-do; null while loading or if no calendar is writable. */
export function useDefaultTodoCalendar(): DeviceCalendar | null {
  const { data: calendars = [] } = useTodoCalendars();
  return findDefaultCalendar(calendars, [useCalendarPreferences().defaultTodoCalendarId]);
}
