// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function DayScreen(): ReactNode {
  return <ScreenHeader title="DayScreen" />;
}
