import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createBackup } from '../../db/backup/createBackup';
import { countAllRecords } from '../../db/backup/records';
import { getBackupFileName, MAX_BACKUP_BYTES, serializeBackup } from '../../lib/backup/format';
import { parseBackup, type ParseResult } from '../../lib/backup/parseBackup';
import type { RecordCounts } from '../../lib/backup/records';
import type { Instant } from '../../lib/dates/calendarDate';
import { useServices } from '../../services/services';
import { useStores } from '../../store/stores';
import { useDatabase } from '../database';
import { DATABASE_QUERY_KEY } from '../queryClient';
import { useSaveState } from '../saveState';

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  const { orm } = useDatabase();
  // Writes to single records do not invalidate this key, so an unused result is dropped at once.
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'recordCounts'],
    queryFn: () => countAllRecords(orm),
    gcTime: 0,
  });
}

export function useLastBackupAt(): Instant | null {
  return useStore(useStores().localState, (state) => state.lastBackupAt);
}

/** Returns a function that shares a new backup, unless a restore would refuse it for its size. */
export function useShareBackup(): () => Promise<'shared' | 'tooLarge'> {
  const services = useServices();
  const database = useDatabase();
  const { settings, calendarPreferences, localState } = useStores();
  const saveLocalState = useSaveState(localState);
  return async () => {
    const backup = await createBackup(database, services, {
      settings: settings.getState(),
      mileageRatePerKm: localState.getState().mileageRatePerKm,
      calendarPreferences: calendarPreferences.getState(),
    });
    const text = serializeBackup(backup);
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) return 'tooLarge';
    await services.files.shareTextFile({ name: getBackupFileName(backup), type: 'json', text });
    // Neither platform's share sheet reports whether the user saved the file or cancelled.
    saveLocalState({ lastBackupAt: backup.createdAt });
    return 'shared';
  };
}

/** Returns a function that picks and validates a file. It resolves to null if the user cancels. */
export function usePickBackup(): () => Promise<ParseResult | null> {
  const { files } = useServices();
  return async () => {
    try {
      const file = await files.pickFile();
      if (!file) return null;
      if (file.size > MAX_BACKUP_BYTES) return { problem: { code: 'tooLarge' } };
      return parseBackup(await file.readText());
    } catch {
      return { problem: { code: 'unreadable' } };
    }
  };
}
