import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import { answerDialog, flushUpdates, pressButton } from '../../../../test/actions';
import { buildTimedEvent } from '../../../../test/builders/events';
import { swipePager } from '../../../../test/pager';
import { renderApp } from '../../../../test/renderApp';

const DAY_WIDTH = 780 / 7;
const HOUR_HEIGHT = 48;
const UPGRADE_TITLE = 'Do more with Standard';
const DENTIST = buildTimedEvent('Dentist', '2026-06-09T09:00');
const UNCHANGED_LABEL = 'Dentist, Tue 9 Jun, 09:00–10:00';
const DENTIST_CENTER = getPoint(1, 9.5);

/** Returns the point of the landscape week at `hour`, in the middle of the day's column. */
function getPoint(dayIndex: number, hour: number) {
  return { x: (dayIndex + 0.5) * DAY_WIDTH, y: hour * HOUR_HEIGHT };
}

function renderGrid(options = {}) {
  return renderApp({ orientation: 'landscape', events: [DENTIST], ...options });
}

function performDrag(from, to, { firstDate = '2026-06-08', endState = State.END } = {}) {
  const translation = { translationX: to.x - from.x, translationY: to.y - from.y };
  return flushUpdates(() =>
    fireGestureHandler(getByGestureTestId(`drag-${firstDate}`), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      { state: State.ACTIVE, ...translation },
      { state: endState, ...translation },
    ]),
  );
}

function getDentistLabel() {
  return screen.getByLabelText(/^Dentist/).props.accessibilityLabel;
}

function expectEditorStart(dateText: string, timeText: string) {
  expect(screen.getByLabelText('Start date')).toHaveTextContent(dateText);
  expect(screen.getByLabelText('Start time')).toHaveTextContent(timeText);
}

describe('dragging an event', () => {
  it('moves it to another day and time', async () => {
    await renderGrid();

    await performDrag(DENTIST_CENTER, getPoint(3, 11.8));

    expect(getDentistLabel()).toBe('Dentist, Thu 11 Jun, 11:15–12:15');
  });

  it('resizes it by its lower edge', async () => {
    await renderGrid();

    await performDrag(getPoint(1, 9.9), getPoint(1, 10.4));

    expect(getDentistLabel()).toBe('Dentist, Tue 9 Jun, 09:00–10:30');
  });

  it('moves it in Day', async () => {
    await renderApp({ link: 'day/2026-06-09', events: [DENTIST] });

    await performDrag({ x: 100, y: 560 }, { x: 110, y: 650 }, { firstDate: '2026-06-09' });

    expect(getDentistLabel()).toBe('Dentist, Tue 9 Jun, 10:30–11:30');
  });

  it('renders no other block again', async () => {
    await renderGrid({ events: [DENTIST, buildTimedEvent('Lunch', '2026-06-09T13:00')] });
    const { props } = screen.getByText('Lunch');

    await performDrag(DENTIST_CENTER, getPoint(3, 9.5));

    expect(screen.getByText('Lunch').props).toBe(props);
  });

  it('shows the new time while it asks for the scope of a series', async () => {
    await renderGrid({ events: [{ ...DENTIST, recurrenceRule: 'FREQ=WEEKLY' }] });

    await performDrag(DENTIST_CENTER, getPoint(2, 10.5));

    expect(screen.getByTestId('drag-preview', { includeHiddenElements: true })).toHaveTextContent(
      /Wed 10 · 10:00–11:00/,
    );
  });

  it('puts it back after a failed write', async () => {
    await renderGrid({ isEventWriteFailing: true });

    await performDrag(DENTIST_CENTER, getPoint(3, 11.5));
    await answerDialog('OK');

    expect(getDentistLabel()).toBe(UNCHANGED_LABEL);
    expect(screen.queryByTestId('drag-preview')).toBeNull();
  });

  it('puts it back when the system cancels the gesture', async () => {
    await renderGrid();

    await performDrag(DENTIST_CENTER, getPoint(3, 11.5), { endState: State.CANCELLED });

    expect(getDentistLabel()).toBe(UNCHANGED_LABEL);
    expect(screen.queryByTestId('drag-preview')).toBeNull();
  });

  it('is refused on a read-only calendar', async () => {
    await renderGrid({
      calendars: [{ id: 'work', title: 'Work', color: '#4F9DF5', isWritable: false }],
    });

    await performDrag(DENTIST_CENTER, getPoint(3, 11.5));

    expect(screen.getByText('This event’s calendar is read-only.')).toBeOnTheScreen();
    expect(getDentistLabel()).toBe(UNCHANGED_LABEL);
  });

  it('has an accessibility action as its alternative', async () => {
    await renderGrid();

    await flushUpdates(() =>
      fireEvent(screen.getByLabelText(UNCHANGED_LABEL), 'accessibilityAction', {
        nativeEvent: { actionName: 'nextDay' },
      }),
    );

    expect(getDentistLabel()).toBe('Dentist, Wed 10 Jun, 09:00–10:00');
  });
});

describe('a new event', () => {
  it('starts at a long-pressed free slot', async () => {
    await renderGrid();

    await performDrag(getPoint(4, 14.6), getPoint(4, 14.6));

    expectEditorStart('12 Jun 2026', '14:30');
  });

  it('starts on the day of a long-pressed row', async () => {
    await renderApp();

    await flushUpdates(() => fireEvent(screen.getByTestId('day-row-2026-06-13'), 'longPress'));

    expectEditorStart('13 Jun 2026', '09:00');
  });

  it('starts in the shown week from the plus', async () => {
    await renderApp();
    await swipePager('week', 'next');

    await pressButton('New event');

    expectEditorStart('15 Jun 2026', '09:00');
  });

  it('starts on the shown day from the plus', async () => {
    await renderApp({ link: 'day/2026-07-03' });

    await pressButton('New event');

    expectEditorStart('3 Jul 2026', '09:00');
  });

  it('needs Standard', async () => {
    await renderGrid({ ownedProductIds: [] });

    await performDrag(getPoint(4, 14.6), getPoint(4, 14.6));

    expect(screen.getByText(UPGRADE_TITLE)).toBeOnTheScreen();
  });
});
