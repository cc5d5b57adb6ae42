import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/states/EmptyState';
import type { RestoreOutcome } from '../../hooks/backup/restore';
import { useLinks } from '../../hooks/links';
import { useTodoPermission } from '../../hooks/todos';

const PARTIAL_RESTORE_MESSAGES: Record<Exclude<RestoreOutcome, 'complete'>, string> = {
  settingsNotSaved:
    'Your calls and car log are back, but the settings couldn’t be saved. Check that your phone has free storage.',
  remindersDenied:
    'Your to-dos need Reminders access. Turn it on, then restore again. Everything else is back.',
  remindersFailed:
    'Some to-dos couldn’t be added to Reminders. Trying again adds only those. Everything else is back.',
};

type Props = { outcome: RestoreOutcome; onRetry: () => void; onClose: () => void };

export function RestoreResult({ outcome, onRetry, onClose }: Props): ReactNode {
  const { openSystemSettings } = useLinks();
  const { isGranted } = useTodoPermission();
  if (outcome === 'complete') {
    return (
      <EmptyState
        icon="checkmark-circle"
        color="success"
        title="Backup restored"
        message="Your records and settings are back on this phone."
        action={{ label: 'Done', onPress: onClose }}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      color="warning"
      title="Partly restored"
      message={PARTIAL_RESTORE_MESSAGES[outcome]}
      action={
        outcome === 'remindersDenied' && !isGranted
          ? { label: 'Open Settings', onPress: openSystemSettings }
          : { label: 'Try again', onPress: onRetry }
      }
    >
      <Button label="Not now" variant="plain" color="secondary" onPress={onClose} />
    </EmptyState>
  );
}
