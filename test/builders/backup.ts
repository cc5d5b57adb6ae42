import type { Backup } from '../../src/lib/backup/format';
import type { BackupRecords } from '../../src/lib/backup/records';

export function buildCalendarPreferences(
  overrides: Partial<Backup['calendarPreferences']> = {},
): Backup['calendarPreferences'] {
  return {
    hiddenCalendarIds: [],
    defaultEventCalendarId: null,
    defaultTodoCalendarId: null,
    ...overrides,
  };
}

export function buildBackup(
  records: Partial<BackupRecords> = {},
  overrides: Partial<Backup> = {},
): Backup {
  return {
    createdAt: new Date('2026-06-01T18:30').getTime(),
    settings: {},
    mileageRatePerKm: null,
    calendarPreferences: buildCalendarPreferences(),
    calendars: [],
    reminderExtras: [],
    records: { todos: [], calls: [], vehicles: [], trips: [], refuels: [], costs: [], ...records },
    ...overrides,
  };
}
