import { createRange } from '../../src/lib/collections';
import {
  addCalendarDays,
  type CalendarDate,
  MINUTES_PER_HOUR,
  toInstant,
} from '../../src/lib/dates/calendarDate';
import { type Todo, TODO_PRIORITIES } from '../../src/lib/todos/types';
import type { DevScenario } from '../scenario';
import { createRandom, type Random } from './random';
import type { SampleOptions } from './sampleOptions';

type TodoContent = Partial<Todo> & Pick<Todo, 'title' | 'calendarId'>;

const HISTORY_COUNT = 46;
const HISTORY_INTERVAL_DAYS = 8;
const LARGE_TODO_COUNT = 5000;

const JONAS = { contactId: 'contact-jonas', contactName: 'Jonas Weber' };
const PRIYA = { contactId: 'contact-priya', contactName: 'Priya Raman' };
const TUNDE = { contactId: 'contact-tunde', contactName: 'Tunde Okafor' };

const ROUTINE_CONTENTS: TodoContent[] = [
  { calendarId: 'work', title: 'Send the final invoice', ...JONAS },
  { calendarId: 'work', title: 'Confirm the timber delivery', ...PRIYA },
  { calendarId: 'home', title: 'Book the boiler service' },
  { calendarId: 'work', title: 'Order hinges and runners' },
  { calendarId: 'family', title: 'Pay for the school trip' },
  { calendarId: 'work', title: 'Photograph the finished kitchen' },
  { calendarId: 'family', title: 'Return the library books' },
  { calendarId: 'work', title: 'Have the saw blades sharpened' },
  { calendarId: 'home', title: 'Clear the gutters' },
];

function createTodo(content: TodoContent, id: string): Todo {
  return {
    id,
    due: null,
    priority: 'none',
    notes: null,
    contactId: null,
    contactName: null,
    completed: content.completedAt !== undefined,
    completedAt: null,
    ...content,
  };
}

function getInstant(today: CalendarDate, dayOffset: number, hour: number): number {
  return toInstant(addCalendarDays(today, dayOffset), hour * MINUTES_PER_HOUR);
}

function listTypicalContents(today: CalendarDate): TodoContent[] {
  const history = createRange(0, HISTORY_COUNT).map((index) => ({
    ...(ROUTINE_CONTENTS[index % ROUTINE_CONTENTS.length] as TodoContent),
    completedAt: getInstant(today, -(index + 1) * HISTORY_INTERVAL_DAYS, 15),
  }));
  return [
    {
      calendarId: 'work',
      title: 'File VAT return',
      due: addCalendarDays(today, -8),
      priority: 'high',
    },
    {
      calendarId: 'work',
      title: 'Send revised quote',
      due: getInstant(today, 0, 16),
      priority: 'medium',
      notes: 'Oak instead of ash. Add two days for the oil finish.',
      ...JONAS,
    },
    { calendarId: 'home', title: 'Book tyre change', due: addCalendarDays(today, 1) },
    {
      calendarId: 'family',
      title: 'Order birthday present',
      due: addCalendarDays(today, 4),
      ...TUNDE,
    },
    { calendarId: 'family', title: 'Renew passport', priority: 'low' },
    { calendarId: 'work', title: 'Print fair badges', completedAt: getInstant(today, -4, 17) },
    { calendarId: 'home', title: 'Read the gas meter', completedAt: getInstant(today, -6, 10) },
    ...history,
  ];
}

function listLongTextContents(today: CalendarDate): TodoContent[] {
  return [
    {
      calendarId: 'work',
      title:
        'Send the revised drawings, the structural engineer’s calculations and the listed building consent forms to the planning office',
      due: getInstant(today, -1, 16),
      priority: 'high',
      notes: 'Include both elevations and the section through the staircase. '.repeat(4),
      contactName: 'Maximiliana Featherstonehaugh-Cholmondeley',
    },
    {
      calendarId: 'fairs',
      title: '展示会のブース設計図を東京の担当者に送る',
      due: today,
      ...PRIYA,
    },
    { calendarId: 'home', title: 'Grundstücksverkehrsgenehmigungszuständigkeit klären 🏡' },
  ];
}

/** Returns `count` to-dos around `today`, of which about a fifth are open. */
export function generateTodos(count: number, today: CalendarDate, random: Random): Todo[] {
  function pickSchedule(): Partial<Todo> {
    const isOpen = random.nextInteger(1, 5) === 1;
    if (!isOpen) return { completedAt: getInstant(today, -random.nextInteger(1, 730), 12) };
    const dayOffset = random.nextInteger(-10, 180);
    const dueTime = getInstant(today, dayOffset, random.nextInteger(8, 18));
    return { due: random.pickItem([null, addCalendarDays(today, dayOffset), dueTime]) };
  }

  return createRange(0, count).map((index) => {
    const priority = random.pickItem(TODO_PRIORITIES);
    const content = { ...random.pickItem(ROUTINE_CONTENTS), ...pickSchedule(), priority };
    return createTodo(content, `generated-todo-${index}`);
  });
}

export function createTodosSample({ today, variant }: SampleOptions): DevScenario {
  const contents = [
    ...listTypicalContents(today),
    ...(variant === 'longText' ? listLongTextContents(today) : []),
  ];
  const generatedCount = variant === 'large' ? LARGE_TODO_COUNT : 0;
  return {
    todos: [
      ...contents.map((content, index) => createTodo(content, `todo-${index}`)),
      ...generateTodos(generatedCount, today, createRandom(1)),
    ],
  };
}
