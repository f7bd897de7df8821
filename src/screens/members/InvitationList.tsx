import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';

export function InvitationList(_props: { invitations: Membership[] }): ReactElement | null {
  return null;
}
