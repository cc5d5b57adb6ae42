import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ContentColumn } from '../../components/ContentColumn';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useLastBackupAt } from '../../hooks/backup/backupFiles';
import { useFormatters } from '../../hooks/locale';
import type { Backup } from '../../lib/backup/format';
import { COLLECTION_NAMES, type RecordCounts } from '../../lib/backup/records';
import { useServices } from '../../services/services';
import { BackUpButton } from './BackUpButton';
import { COLLECTION_APPEARANCES, SETTINGS_APPEARANCE } from './collections';
import { ContentRow } from './ContentRow';
import { PickBackupButton } from './PickBackupButton';
import { StatusCard } from './StatusCard';

const NO_BACKUP_STATUS = { icon: 'archive', color: 'accent', title: 'No backup yet' } as const;
const BACKED_UP_STATUS = {
  icon: 'shield-checkmark',
  color: 'success',
  title: 'Last backup',
} as const;

type Props = { storedCounts: RecordCounts; onPick: (backup: Backup) => void };

export function BackupOverview({ storedCounts, onPick }: Props): ReactNode {
  const usesReminders = useServices().todoSource.kind === 'reminders';
  const lastBackupAt = useLastBackupAt();
  const { formatNumber } = useFormatters();
  const status = lastBackupAt === null ? NO_BACKUP_STATUS : BACKED_UP_STATUS;
  return (
    <ScrollView>
      <ContentColumn>
        <StatusCard {...status} createdAt={lastBackupAt}>
          <Text color="secondary">
            Your records live only on this phone. Keep a backup somewhere else, like a cloud drive.
          </Text>
          <BackUpButton />
          <PickBackupButton onPick={onPick} />
        </StatusCard>
        <RowGroup
          label="What gets backed up"
          footer="Events, contacts and purchases stay with your phone’s accounts. The file has no password, so keep it somewhere private."
        >
          {COLLECTION_NAMES.map((name) => (
            <ContentRow
              key={name}
              {...COLLECTION_APPEARANCES[name]}
              {...(name === 'todos' && usesReminders
                ? { note: 'Priorities and contacts. Reminders keeps the rest.' }
                : { value: formatNumber(storedCounts[name]) })}
            />
          ))}
          <ContentRow {...SETTINGS_APPEARANCE} note="Including your calendar choices" />
        </RowGroup>
      </ContentColumn>
    </ScrollView>
  );
}
