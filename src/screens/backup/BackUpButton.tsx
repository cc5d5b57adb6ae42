import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useShareBackup } from '../../hooks/backup/backupFiles';
import { useShowError } from '../../hooks/dialogs';
import { MAX_BACKUP_MEGABYTES } from '../../lib/backup/format';

const ERROR_TITLE = 'Couldn’t make a backup';
const TOO_LARGE_MESSAGE = `Your records come to more than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup. You can still export them as CSV.`;

export function BackUpButton(): ReactNode {
  const showError = useShowError();
  const { mutate: shareBackup, isPending } = useMutation({
    mutationFn: useShareBackup(),
    onSuccess: (result) => {
      if (result === 'tooLarge') showError(ERROR_TITLE, TOO_LARGE_MESSAGE);
    },
    onError: () =>
      showError(ERROR_TITLE, 'Check that your phone has free storage, then try again.'),
  });
  return (
    <Button label="Back up now" icon="share-outline" isBusy={isPending} onPress={shareBackup} />
  );
}
