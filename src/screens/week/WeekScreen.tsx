// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function WeekScreen(): ReactNode {
  return <ScreenHeader title="WeekScreen" />;
}
