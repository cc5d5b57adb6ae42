import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRequireProduct } from '../../hooks/entitlements';
import { useSettings } from '../../hooks/settings';
import { toOccurrenceReference } from '../../lib/calendar/occurrences';
import type { OccurrenceReference } from '../../lib/calendar/types';
import { toContactReference } from '../../lib/contacts/references';
import type { Contact } from '../../lib/contacts/types';
import {
  type CalendarDate,
  containsDate,
  type DateRange,
  toCalendarDate,
} from '../../lib/dates/calendarDate';
import { getThursday, getWeekRange } from '../../lib/dates/ranges';
import { getDefaultEventTiming } from '../../lib/events/defaultTiming';
import type { RootNavigation } from '../../navigation/types';
import { useServices } from '../../services/services';

type CalendarActions = {
  openContact: (contact: Contact) => void;
  openEvent: (event: OccurrenceReference) => void;
  /** Opens the editor with a new event on `date`, or the upgrade sheet. */
  openNewEvent: (date: CalendarDate) => void;
  /** Opens the week with the same number as `week`, whichever weekday either starts on. */
  openWeek: (week: DateRange) => void;
};

export function useCalendarActions(): CalendarActions {
  const navigation = useNavigation<RootNavigation>();
  const requireProduct = useRequireProduct();
  const { weekStart } = useSettings();
  const { clock } = useServices();
  return useMemo(
    () => ({
      openContact: (contact) =>
        navigation.navigate('Contact', { contact: toContactReference(contact) }),
      openEvent: (event) =>
        navigation.navigate('EventDetail', { occurrence: toOccurrenceReference(event) }),
      openNewEvent: (date) =>
        requireProduct('standard', () => {
          const timing = getDefaultEventTiming(date, clock.getNow());
          navigation.navigate('EventEditor', { initialValues: { timing } });
        }),
      openWeek: (week) => {
        const today = toCalendarDate(clock.getNow());
        const thursday = getThursday(week);
        const isCurrentWeek = containsDate(getWeekRange(thursday, weekStart), today);
        const params = { date: isCurrentWeek ? today : thursday };
        navigation.navigate(
          'Tabs',
          { screen: 'WeekTab', params: { screen: 'Week', params, pop: true } },
          { pop: true },
        );
      },
    }),
    [clock, navigation, requireProduct, weekStart],
  );
}
