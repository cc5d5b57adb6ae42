// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function VehicleEditorScreen(): ReactNode {
  return <ScreenHeader title="VehicleEditorScreen" />;
}
