import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { ContentColumn } from '../../components/ContentColumn';
import { useRestoreBackup } from '../../hooks/backup/restore';
import { useConfirm, useShowError } from '../../hooks/dialogs';
import { useFormatters } from '../../hooks/locale';
import { useShowSnackbar } from '../../hooks/snackbar';
import type { Backup } from '../../lib/backup/format';
import type { RecordCounts } from '../../lib/backup/records';
import { useServices } from '../../services/services';
import { AccessNotices } from './AccessNotices';
import { BackupContents } from './BackupContents';
import { describeReplacement } from './messages';
import { RestoreResult } from './RestoreResult';
import { StatusCard } from './StatusCard';

type Props = { backup: Backup; storedCounts: RecordCounts; onClose: () => void };

/** Previews `backup`, restores it after a confirmation and shows the outcome. */
export function RestoreFlow({ backup, storedCounts, onClose }: Props): ReactNode {
  const { haptics } = useServices();
  const formatters = useFormatters();
  const confirmAction = useConfirm();
  const showError = useShowError();
  const showSnackbar = useShowSnackbar();
  const {
    mutate: restoreBackup,
    data: outcome,
    isPending,
  } = useMutation({
    mutationFn: useRestoreBackup(),
    onSuccess: (result) => haptics.playFeedback(result === 'complete' ? 'success' : 'error'),
    onError: () =>
      showError(
        'Couldn’t restore the backup',
        'Nothing on this phone has changed. Check that it has free storage, then try again.',
      ),
  });

  usePreventRemove(isPending, () => showSnackbar({ text: 'Still restoring. One moment.' }));

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Restore this backup?',
      message: describeReplacement(backup.records, storedCounts, formatters),
      confirmLabel: 'Restore',
    });
    if (isConfirmed) restoreBackup(backup);
  }

  if (outcome) {
    return (
      <RestoreResult outcome={outcome} onRetry={() => restoreBackup(backup)} onClose={onClose} />
    );
  }
  return (
    <ScrollView>
      <ContentColumn>
        <StatusCard
          icon="document-text"
          color="accent"
          title={isPending ? 'Restoring…' : 'Sennight backup'}
          createdAt={backup.createdAt}
        />
        <AccessNotices backup={backup} />
        <BackupContents records={backup.records} storedCounts={storedCounts} />
        <Button label="Restore this backup" isBusy={isPending} onPress={confirmRestore} />
        <Button label="Cancel" variant="plain" isDisabled={isPending} onPress={onClose} />
      </ContentColumn>
    </ScrollView>
  );
}
