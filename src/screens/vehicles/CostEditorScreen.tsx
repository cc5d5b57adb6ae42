// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CostEditorScreen(): ReactNode {
  return <ScreenHeader title="CostEditorScreen" />;
}
