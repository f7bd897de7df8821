import { getFullName } from '@kinlatch/domain/entities/participant';
import { isRestricted } from '@kinlatch/domain/rules/collectors';
import type { ReactElement } from 'react';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { ContactSection } from './ContactSection';
import type { PickupSubject } from './usePickupSubject';

/** The administrators who can sign off an override for the participant. Available offline. */
export function AdministratorSection({ participant, contacts }: PickupSubject): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const administrators = (useStaffMembers().data ?? [])
    .filter(({ role, status }) => role === 'admin' && status === 'active')
    .map(member => ({ ...member, name: member.displayName, relation: t('common.roles.admin') }))
    .filter(member => !isRestricted(contacts, member, today));
  return (
    <ContactSection
      title={t('pickup.contacts.administrators')}
      contacts={administrators}
      messageBody={t('pickup.override.textBody', { name: getFullName(participant) })}
    />
  );
}
