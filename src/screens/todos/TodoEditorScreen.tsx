// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function TodoEditorScreen(): ReactNode {
  return <ScreenHeader title="TodoEditorScreen" />;
}
