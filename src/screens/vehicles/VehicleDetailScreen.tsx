// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function VehicleDetailScreen(): ReactNode {
  return <ScreenHeader title="VehicleDetailScreen" />;
}
