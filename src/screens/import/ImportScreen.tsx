// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ImportScreen(): ReactNode {
  return <ScreenHeader title="ImportScreen" />;
}
