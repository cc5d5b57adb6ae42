// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function TodosScreen(): ReactNode {
  return <ScreenHeader title="TodosScreen" />;
}
