// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BackupScreen(): ReactNode {
  return <ScreenHeader title="BackupScreen" />;
}
