// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MapScreen(): ReactNode {
  return <ScreenHeader title="MapScreen" />;
}
