// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function EventDetailScreen(): ReactNode {
  return <ScreenHeader title="EventDetailScreen" />;
}
