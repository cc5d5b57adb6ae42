// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ContactScreen(): ReactNode {
  return <ScreenHeader title="ContactScreen" />;
}
