import type { ReactElement } from 'react';

export function DutyReminders(): ReactElement | null {
  return null;
}
