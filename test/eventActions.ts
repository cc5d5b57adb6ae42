import { fireEvent, screen } from '@testing-library/react-native';
import type { ScenarioEvent } from '../dev/fakeCalendar';
import type { DevScenario } from '../dev/scenario';
import { getStartInstant } from '../src/lib/calendar/occurrences';
import type { CalendarDate } from '../src/lib/dates/calendarDate';
import type { Services } from '../src/services/services';
import { flushUpdates } from './actions';
import { renderApp } from './renderApp';

/** Launches the app on the week of `date` and opens that week's first occurrence of `event`. */
export async function renderEventDetail(
  event: ScenarioEvent,
  date: CalendarDate,
  scenario: DevScenario = {},
) {
  const app = await renderApp({ link: `week/${date}`, events: [event], ...scenario });
  const [button] = await screen.findAllByRole('button', { name: new RegExp(event.title) });
  await flushUpdates(() => fireEvent.press(button));
  return app;
}

export function setAllDay(isAllDay: boolean) {
  return flushUpdates(() => fireEvent(screen.getByLabelText('All day'), 'valueChange', isAllDay));
}

/** Returns the details of the device calendar's occurrences in 2026, by start. */
export async function listSavedEvents({ calendar }: Services) {
  const events = await calendar.listEvents({ start: '2026-01-01', end: '2027-01-01' });
  events.sort((first, second) => getStartInstant(first) - getStartInstant(second));
  return Promise.all(events.map((event) => calendar.getEventDetails(event)));
}
