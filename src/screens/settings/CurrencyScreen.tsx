// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CurrencyScreen(): ReactNode {
  return <ScreenHeader title="CurrencyScreen" />;
}
