// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CallsScreen(): ReactNode {
  return <ScreenHeader title="CallsScreen" />;
}
