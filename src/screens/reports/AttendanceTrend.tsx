import type { ReactElement } from 'react';

export function AttendanceTrend(): ReactElement | null {
  return null;
}
