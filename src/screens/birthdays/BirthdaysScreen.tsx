// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BirthdaysScreen(): ReactNode {
  return <ScreenHeader title="BirthdaysScreen" />;
}
