// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function StoreScreen(): ReactNode {
  return <ScreenHeader title="StoreScreen" />;
}
