import type { ReactNode } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../hooks/locale';
import {
  type BackupRecords,
  COLLECTION_NAMES,
  type CollectionName,
  type RecordCounts,
} from '../../lib/backup/records';
import { useServices } from '../../services/services';
import { COLLECTION_APPEARANCES, SETTINGS_APPEARANCE } from './collections';
import { ContentRow } from './ContentRow';

type Props = { records: BackupRecords; storedCounts: RecordCounts };

/** Lists what a backup holds, and what restoring each part does on this phone. */
export function BackupContents({ records, storedCounts }: Props): ReactNode {
  const usesReminders = useServices().todoSource.kind === 'reminders';
  const { formatNumber } = useFormatters();

  function describeEffect(name: CollectionName): string {
    if (name === 'todos' && usesReminders) {
      return records.todos ? 'Added to Reminders, each only once' : 'Priorities and contacts only';
    }
    if (!records[name]) return 'Not in an iPhone backup. Yours stay as they are.';
    if (storedCounts[name] === 0) return 'None on this phone';
    return `Replaces ${formatNumber(storedCounts[name])} on this phone`;
  }

  return (
    <RowGroup label="In this backup">
      {COLLECTION_NAMES.map((name) => (
        <ContentRow
          key={name}
          {...COLLECTION_APPEARANCES[name]}
          value={records[name] ? formatNumber(records[name].length) : undefined}
          note={describeEffect(name)}
        />
      ))}
      <ContentRow {...SETTINGS_APPEARANCE} note="Replaces those on this phone" />
    </RowGroup>
  );
}
