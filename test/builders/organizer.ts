import type { DevScenario } from '../../dev/scenario';
import { type CalendarDate, getDateParts } from '../../src/lib/dates/calendarDate';
import { buildCall } from './calls';
import { buildTimedEvent } from './events';
import { buildTodo } from './todos';
import { buildCost, buildRefuel, buildTrip, buildVehicle } from './vehicles';

/** Builds a scenario with one record of every kind on `date`. Maya turns 34. */
export function buildOrganizerScenario(date: CalendarDate): DevScenario {
  const { year, month, day } = getDateParts(date);
  return {
    events: [buildTimedEvent('Dentist', `${date}T11:00`)],
    contacts: [
      { id: 'maya', displayName: 'Maya Lindqvist', birthday: { year: year - 34, month, day } },
    ],
    todos: [buildTodo({ title: 'Send quote', due: date })],
    calls: [buildCall({ at: `${date}T12:00`, name: 'Jonas Weber', notes: 'Wants oak' })],
    vehicles: [buildVehicle()],
    trips: [buildTrip({ date: `${date}T10:30`, toPlace: 'Mill Lane', odoEnd: 10_012 })],
    refuels: [buildRefuel({ date: `${date}T13:00`, station: 'Harbour Fuels' })],
    costs: [
      buildCost({ date: `${date}T10:50`, category: 'parking', amount: 4.5, notes: 'Level 2' }),
    ],
  };
}
