// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ExportScreen(): ReactNode {
  return <ScreenHeader title="ExportScreen" />;
}
