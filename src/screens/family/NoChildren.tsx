import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';

export function NoChildren(): ReactElement {
  const { t } = useTranslation();
  const { organisation, membership } = useSession();
  const isContact = membership.role === 'pickup_contact';
  return (
    <EmptyState
      illustration="children"
      title={t(isContact ? 'family.empty.contactTitle' : 'family.empty.title')}
      message={t(isContact ? 'family.empty.contactMessage' : 'family.empty.message', {
        organisationName: organisation.name,
      })}
    />
  );
}
