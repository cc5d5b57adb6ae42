// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function TripEditorScreen(): ReactNode {
  return <ScreenHeader title="TripEditorScreen" />;
}
