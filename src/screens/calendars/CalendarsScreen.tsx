// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CalendarsScreen(): ReactNode {
  return <ScreenHeader title="CalendarsScreen" />;
}
