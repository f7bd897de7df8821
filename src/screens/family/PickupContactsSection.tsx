import type { ReactElement } from 'react';

export function PickupContactsSection(_props: { participantId: string }): ReactElement | null {
  return null;
}
