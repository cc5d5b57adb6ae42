// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function VehiclesScreen(): ReactNode {
  return <ScreenHeader title="VehiclesScreen" />;
}
