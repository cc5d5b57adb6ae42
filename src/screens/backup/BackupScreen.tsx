import { type ReactNode, useState } from 'react';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useRecordCounts } from '../../hooks/backup/backupFiles';
import type { Backup } from '../../lib/backup/format';
import { BackupOverview } from './BackupOverview';
import { RestoreFlow } from './RestoreFlow';

export function BackupScreen(): ReactNode {
  const countsQuery = useRecordCounts();
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  return (
    <Screen>
      <QueryContent query={countsQuery} errorTitle="Couldn’t read your records">
        {(storedCounts) =>
          pickedBackup ? (
            <RestoreFlow
              backup={pickedBackup}
              storedCounts={storedCounts}
              onClose={() => setPickedBackup(null)}
            />
          ) : (
            <BackupOverview storedCounts={storedCounts} onPick={setPickedBackup} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
