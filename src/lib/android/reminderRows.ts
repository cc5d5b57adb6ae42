import { pickColumns, REMINDER_COLUMNS, type Row, type RowOperation, type StoredRow } from './rows';

const METHOD_ALERT = '1';
const METHOD_EMAIL = '2';
const METHOD_SMS = '3';
const MINUTES_DEFAULT = '-1';

/** Returns the `reminders` that notify on the device at a known offset, oldest row first. */
export function listAlertRows(reminders: StoredRow[]): StoredRow[] {
  return reminders
    .filter(({ method }) => method !== METHOD_EMAIL && method !== METHOD_SMS)
    .filter(({ minutes }) => minutes !== MINUTES_DEFAULT)
    .sort((first, second) => Number(first._id) - Number(second._id));
}

function createAlertRow(alertOffset: number): Row {
  return { minutes: String(alertOffset), method: METHOD_ALERT };
}

/** Returns copies of `reminders` in which `alertOffset`, if defined, replaces the first alert. */
export function copyReminderRows(
  reminders: StoredRow[],
  alertOffset: number | null | undefined,
): Row[] {
  const replacedRow = alertOffset === undefined ? undefined : listAlertRows(reminders)[0];
  const copies = reminders
    .filter((row) => row !== replacedRow)
    .map((row) => pickColumns(row, REMINDER_COLUMNS));
  return typeof alertOffset === 'number' ? [createAlertRow(alertOffset), ...copies] : copies;
}

/** Returns the operations that replace the first alert of event `eventId` with `alertOffset`. */
export function planAlertChange(
  eventId: string,
  reminders: StoredRow[],
  alertOffset: number | null | undefined,
): RowOperation[] {
  if (alertOffset === undefined) return [];
  const [firstAlert] = listAlertRows(reminders);
  if (alertOffset === null) {
    return firstAlert ? [{ type: 'delete', path: `reminders/${firstAlert._id}` }] : [];
  }
  return firstAlert
    ? [
        {
          type: 'update',
          path: `reminders/${firstAlert._id}`,
          values: { minutes: String(alertOffset) },
        },
      ]
    : [
        {
          type: 'insert',
          path: 'reminders',
          values: { ...createAlertRow(alertOffset), event_id: eventId },
        },
      ];
}
