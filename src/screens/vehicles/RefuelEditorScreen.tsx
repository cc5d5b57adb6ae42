// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RefuelEditorScreen(): ReactNode {
  return <ScreenHeader title="RefuelEditorScreen" />;
}
