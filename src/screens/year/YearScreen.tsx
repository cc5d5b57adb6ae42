// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function YearScreen(): ReactNode {
  return <ScreenHeader title="YearScreen" />;
}
