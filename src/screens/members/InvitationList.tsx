import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useTranslation } from '../../i18n/use-translation';
import { InvitationCard } from './InvitationCard';

export function InvitationList({
  invitations,
}: {
  invitations: Membership[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (invitations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('members.invitation.heading', { count: invitations.length })} />
      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}
