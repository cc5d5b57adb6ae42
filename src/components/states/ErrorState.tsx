import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

type Props = { title: string; message?: string; onRetry: () => void };

export function ErrorState({
  title,
  message = 'Nothing has been lost.',
  onRetry,
}: Props): ReactNode {
  return (
    <EmptyState
      icon="alert-circle"
      color="error"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
