// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MonthScreen(): ReactNode {
  return <ScreenHeader title="MonthScreen" />;
}
