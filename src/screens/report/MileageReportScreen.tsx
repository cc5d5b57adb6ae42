// SCAFFOLD
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MileageReportScreen(): ReactNode {
  return <ScreenHeader title="MileageReportScreen" />;
}
