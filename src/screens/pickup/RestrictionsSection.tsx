import type { ReactElement } from 'react';

export function RestrictionsSection(_props: { participantId: string }): ReactElement | null {
  return null;
}
