// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MoreScreen(): ReactNode {
  return <ScreenHeader title="MoreScreen" />;
}
