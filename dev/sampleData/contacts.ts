import { createRange } from '../../src/lib/collections';
import {
  addCalendarDays,
  type CalendarDate,
  getDateParts,
  padWithZeros,
} from '../../src/lib/dates/calendarDate';
import type { ScenarioContact } from '../fakeContacts';
import type { DevScenario } from '../scenario';
import { createRandom, type Random } from './random';
import type { SampleOptions } from './sampleOptions';

const FIRST_NAMES = 'Amara Ben Chloé Dev Erin Farid Greta Hugo Ines Jun Lena Omar'.split(' ');
const LAST_NAMES = 'Adeyemi Brandt Castillo Dubois Evans Fischer Gupta Haddad Novák'.split(' ');
const LARGE_CONTACT_COUNT = 5000;

/** Returns the birthday of someone who turns `age` in `dayCount` days. */
function createBirthday(
  today: CalendarDate,
  dayCount: number,
  age?: number,
): ScenarioContact['birthday'] {
  const { year, month, day } = getDateParts(addCalendarDays(today, dayCount));
  return { month, day, year: age && year - age };
}

function createRandomName(random: Random): string {
  return `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`;
}

function createRandomNumber(random: Random): string {
  return `020 7946 0${padWithZeros(random.nextInteger(0, 999), 3)}`;
}

export function createRandomContacts(
  count: number,
  today: CalendarDate,
  random: Random,
): ScenarioContact[] {
  return createRange(0, count).map((index) => ({
    id: `contact-${index}`,
    displayName: createRandomName(random),
    phoneNumber: createRandomNumber(random),
    birthday: createBirthday(today, random.nextInteger(0, 364), random.nextInteger(2, 95)),
  }));
}

export function createTypicalContacts(today: CalendarDate): ScenarioContact[] {
  const rows: [id: string, name: string, line: string, dayCount?: number, age?: number][] = [
    ['maya', 'Maya Lindqvist', '0142', 0, 34],
    ['tunde', 'Tunde Okafor', '0276', 6, 52],
    ['priya', 'Priya Raman', '0413', 19],
    ['astrid', 'Astrid Holm', '0958', 56, 107],
    ['kenji', 'Kenji Sato', '0687', 72, 29],
    ['rosa', 'Rosa Delgado', '0739', 101, 63],
    ['owen', 'Owen Pritchard', '0804', 148, 45],
    ['noor', 'Noor Haddad', '0165', 163, 38],
    ['felix', 'Felix Brandt', '0392', 229],
    ['hannah', 'Hannah Whitlock', '0547', 284, 70],
    ['marco', 'Marco Bellini', '0611', 361, 37],
    ['sam', 'Sam Carver', '0873'],
  ];
  return [
    ...rows.map(([id, displayName, line, dayCount, age]) => ({
      id: `contact-${id}`,
      displayName,
      phoneNumber: `020 7946 ${line}`,
      birthday: dayCount === undefined ? undefined : createBirthday(today, dayCount, age),
    })),
    {
      id: 'contact-jonas',
      displayName: 'Jonas Weber',
      phoneNumber: '020 7946 0528',
      otherPhoneNumbers: [{ label: 'work', number: '+44 20 7946 0530' }],
      birthday: createBirthday(today, 32, 41),
    },
    {
      id: 'contact-elodie',
      displayName: 'Élodie Marchand',
      phoneNumber: '020 7946 0759',
      birthday: { month: 2, day: 29, year: 1996 },
    },
  ].sort((first, second) => first.displayName.localeCompare(second.displayName));
}

function createLongTextContacts(today: CalendarDate): ScenarioContact[] {
  return [
    {
      id: 'contact-maximiliana',
      displayName: 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh',
      phoneNumber: '+44 20 7946 0999 ext. 20481',
      otherPhoneNumbers: [
        { label: 'workshop and showroom (weekdays only)', number: '020 7946 0998' },
        { label: 'home', number: '020 7946 0997' },
      ],
      birthday: createBirthday(today, 0, 104),
    },
    { id: 'contact-misaki', displayName: '佐々木 美咲', birthday: createBirthday(today, 1, 28) },
    {
      id: 'contact-alexandra',
      displayName: 'Александра Константинопольская',
      birthday: createBirthday(today, 3),
    },
  ];
}

export function createContactsSample({ today, variant }: SampleOptions): DevScenario {
  return {
    contacts: [
      ...createTypicalContacts(today),
      ...(variant === 'longText' ? createLongTextContacts(today) : []),
      ...(variant === 'large'
        ? createRandomContacts(LARGE_CONTACT_COUNT, today, createRandom(1))
        : []),
    ],
  };
}
