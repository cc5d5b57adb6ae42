import { type ReactNode, useState } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/services';
import { CallForm } from './CallForm';
import { SavedCallEditor } from './SavedCallEditor';

export function CallEditorScreen({ route }: RootScreenProps<'CallEditor'>): ReactNode {
  const { callId, initialValues, todoId } = route.params;
  const [openedAt] = useState(useServices().clock.getNow);
  if (callId) return <SavedCallEditor callId={callId} />;
  return <CallForm initialValues={{ at: openedAt, ...initialValues }} todoId={todoId} />;
}
