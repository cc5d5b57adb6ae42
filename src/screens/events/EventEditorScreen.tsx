// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function EventEditorScreen(): ReactNode {
  return <ScreenHeader title="EventEditorScreen" />;
}
