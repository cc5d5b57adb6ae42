// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SettingsScreen(): ReactNode {
  return <ScreenHeader title="SettingsScreen" />;
}
