import { useQueryClient } from '@tanstack/react-query';
import { restoreRecords } from '../../db/backup/restoreRecords';
import { transferTodos } from '../../db/backup/transferTodos';
import { type CalendarIdMaps, relinkCalendarPreferences } from '../../lib/backup/calendarLinks';
import type { Backup } from '../../lib/backup/format';
import { allowsAccess } from '../../lib/permissions';
import { parseSettings } from '../../lib/settings/settings';
import { useServices } from '../../services/services';
import { useStores } from '../../store/stores';
import { useCalendarPermission } from '../calendars';
import { useDatabase } from '../database';
import { DATABASE_QUERY_KEY } from '../queryClient';
import { useTodoPermission } from '../todos';
import { TODOS_KEYS } from '../todos/todoQueries';

/** The records are restored in every case. The other values name a later step that failed. */
export type RestoreOutcome =
  'complete' | 'settingsNotSaved' | 'remindersDenied' | 'remindersFailed';

/** Returns a function that applies a backup's preferences and resolves to whether they were saved. */
function useRestorePreferences(): (backup: Backup, idMaps: CalendarIdMaps) => Promise<boolean> {
  const { settings, calendarPreferences, localState } = useStores();
  return async (backup, idMaps) => {
    const results = await Promise.allSettled([
      settings.saveState(parseSettings(backup.settings, settings.getState())),
      calendarPreferences.saveState(
        relinkCalendarPreferences(
          backup.calendarPreferences,
          calendarPreferences.getState(),
          idMaps,
        ),
      ),
      localState.saveState({
        mileageRatePerKm: backup.mileageRatePerKm,
        lastBackupAt: Math.max(backup.createdAt, localState.getState().lastBackupAt ?? 0),
      }),
    ]);
    return results.every(({ status }) => status === 'fulfilled');
  };
}

/** Returns a function that turns a backup's to-dos into reminders, where to-dos are reminders. */
function useTransferTodos(): (backup: Backup) => Promise<RestoreOutcome> {
  const { todoSource } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { calendarPreferences } = useStores();
  const { requestPermission } = useTodoPermission();
  return async (backup) => {
    if (todoSource.kind !== 'reminders' || !backup.records.todos?.length) return 'complete';
    const { defaultTodoCalendarId } = calendarPreferences.getState();
    try {
      if (!allowsAccess(await requestPermission())) return 'remindersDenied';
      await transferTodos(database, todoSource.reminders, backup, defaultTodoCalendarId);
      return 'complete';
    } catch {
      return 'remindersFailed';
    } finally {
      void queryClient.invalidateQueries({ queryKey: TODOS_KEYS.reminders });
    }
  };
}

/** Returns a function that restores a validated backup. If it rejects, nothing has changed. */
export function useRestoreBackup(): (backup: Backup) => Promise<RestoreOutcome> {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const calendarPermission = useCalendarPermission();
  const todoPermission = useTodoPermission();
  const restorePreferences = useRestorePreferences();
  const transferBackupTodos = useTransferTodos();

  return async (backup) => {
    // A new installation has no permissions yet, and relinking reads calendars and reminders.
    if (backup.calendars.length > 0 && calendarPermission.query.data === 'undetermined') {
      await calendarPermission.requestPermission();
    }
    if (backup.reminderExtras.length > 0 && todoPermission.query.data === 'undetermined') {
      await todoPermission.requestPermission();
    }
    const idMaps = await restoreRecords(database, services, backup);
    void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
    const arePreferencesSaved = await restorePreferences(backup, idMaps);
    const transferOutcome = await transferBackupTodos(backup);
    return arePreferencesSaved ? transferOutcome : 'settingsNotSaved';
  };
}
