import type { ReactNode } from 'react';
import { EmptyState } from '../../components/states/EmptyState';
import type { RefusalReason } from '../../lib/import/problems';
import { describeRefusal } from './messages';

type Props = { reason: RefusalReason; onChooseFile: () => void };

export function RefusalState({ reason, onChooseFile }: Props): ReactNode {
  return (
    <EmptyState
      icon="alert-circle"
      color="error"
      title="Couldn’t import this file"
      message={describeRefusal(reason)}
      action={{ label: 'Choose another file', onPress: onChooseFile }}
    />
  );
}
