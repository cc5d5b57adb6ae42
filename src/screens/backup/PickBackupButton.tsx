import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { usePickBackup } from '../../hooks/backup/backupFiles';
import { useShowError } from '../../hooks/dialogs';
import type { Backup } from '../../lib/backup/format';
import { describeProblem } from './messages';

/** Calls `onPick` with a valid backup, and reports the problem of any other file. */
export function PickBackupButton({ onPick }: { onPick: (backup: Backup) => void }): ReactNode {
  const showError = useShowError();
  const { mutate: pickBackup, isPending } = useMutation({
    mutationFn: usePickBackup(),
    onSuccess: (result) => {
      if (!result) return;
      if ('backup' in result) return onPick(result.backup);
      const message = `${describeProblem(result.problem)} Nothing on this phone has changed.`;
      showError('Can’t restore this file', message);
    },
  });
  return (
    <Button
      label="Restore from a file"
      icon="folder-open-outline"
      variant="tinted"
      isBusy={isPending}
      onPress={pickBackup}
    />
  );
}
