import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/states/EmptyState';
import type { RestoreOutcome } from '../../hooks/backup/restore';
import { useLinks } from '../../hooks/links';

const PARTIAL_RESTORE_MESSAGES: Record<Exclude<RestoreOutcome, 'complete'>, string> = {
  settingsNotSaved:
    'Your calls and car log are back, but the settings couldn’t be saved. Check that your phone has free storage.',
  remindersDenied:
    'Everything is back except your to-dos. Turn on Reminders access, then restore this backup again.',
  remindersFailed:
    'Everything is back except some to-dos, which Reminders didn’t accept. Trying again adds only the missing ones.',
};

type Props = { outcome: RestoreOutcome; onRetry: () => void; onClose: () => void };

export function RestoreResult({ outcome, onRetry, onClose }: Props): ReactNode {
  const { openSystemSettings } = useLinks();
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
        outcome === 'remindersDenied'
          ? { label: 'Open Settings', onPress: openSystemSettings }
          : { label: 'Try again', onPress: onRetry }
      }
    >
      <Button label="Not now" variant="plain" color="secondary" onPress={onClose} />
    </EmptyState>
  );
}
