import { useNavigation } from '@react-navigation/native';
import {
  useCalendarPreferences,
  useCalendars,
  useSetCalendarVisibility,
} from '../../../hooks/calendars';
import { useShowSnackbar } from '../../../hooks/snackbar';
import type { OccurrenceReference } from '../../../lib/calendar/types';
import type { RootNavigation } from '../../../navigation/types';
import type { SnackbarMessage } from '../../../store/transientState';

/**
 * Returns a function that leads the user to a saved event that may be out of sight: one in a hidden
 * calendar, or a new one, which can be on any date.
 */
export function useAnnounceSave(): (occurrence: OccurrenceReference, isNew: boolean) => void {
  const navigation = useNavigation<RootNavigation>();
  const { data: calendars } = useCalendars();
  const { hiddenCalendarIds } = useCalendarPreferences();
  const setCalendarVisibility = useSetCalendarVisibility();
  const showSnackbar = useShowSnackbar();

  function createMessage(occurrence: OccurrenceReference, isNew: boolean): SnackbarMessage | null {
    const calendar = calendars?.find(({ id }) => id === occurrence.calendarId);
    if (!calendar) return null;
    if (hiddenCalendarIds.includes(calendar.id)) {
      return {
        text: `Saved to “${calendar.title}”, which is hidden`,
        action: { label: 'Show', onPress: () => setCalendarVisibility(calendar.id, true) },
      };
    }
    if (!isNew) return null;
    return {
      text: `Added to “${calendar.title}”`,
      action: { label: 'View', onPress: () => navigation.navigate('EventDetail', { occurrence }) },
    };
  }

  // A null message removes the Undo of an earlier move, which would overwrite this save.
  return (occurrence, isNew) => showSnackbar(createMessage(occurrence, isNew));
}
