import * as z from 'zod/v3';
import { toCalendarDate } from '../dates/calendarDate';
import { calculateChecksum } from './checksum';
import { instantSchema, recordsSchema, reminderExtrasSchema } from './records';

export const BACKUP_FORMAT = 'sennight-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const backupSchema = z.object({
  createdAt: instantSchema,
  /** `parseSettings` validates the values, so a new setting needs no new format version. */
  settings: z.record(z.string(), z.unknown()),
  mileageRatePerKm: z.number().finite().nonnegative().nullable(),
  calendarPreferences: z.object({
    hiddenCalendarIds: z.array(z.string()),
    defaultEventCalendarId: z.string().nullable(),
    defaultTodoCalendarId: z.string().nullable(),
  }),
  /** Identifies the calendars of `calendarPreferences` and of the to-dos on another phone. */
  calendars: z.array(z.object({ id: z.string(), title: z.string(), accountName: z.string() })),
  reminderExtras: z.array(reminderExtrasSchema),
  records: recordsSchema,
});

export type Backup = z.infer<typeof backupSchema>;

/** The part of a backup that comes from the key-value stores. */
export type BackupPreferences = Pick<
  Backup,
  'settings' | 'mileageRatePerKm' | 'calendarPreferences'
>;

export function serializeBackup(data: Backup): string {
  const checksum = calculateChecksum(JSON.stringify(data));
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, checksum, data });
}

export function getBackupFileName({ createdAt }: Backup): string {
  return `sennight-backup-${toCalendarDate(createdAt)}.json`;
}
