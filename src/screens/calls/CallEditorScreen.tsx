// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CallEditorScreen(): ReactNode {
  return <ScreenHeader title="CallEditorScreen" />;
}
