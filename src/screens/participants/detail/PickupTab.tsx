import type { Participant } from '@kinlatch/domain/entities/participant';
import { isPickupContact, listAuthorisedCollectors } from '@kinlatch/domain/rules/collectors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/use-translation';
import { PickupContactsSection } from '../../family/PickupContactsSection';
import { RestrictionsSection } from '../../pickup/RestrictionsSection';
import { useRosterContacts } from '../useParticipant';

/** Guardians see the pickup contacts. Staff also see the authorised guardians and the restrictions. */
export function PickupTab({ participant }: { participant: Participant }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const rosterContacts = useRosterContacts(participant.id);
  const today = useToday();
  const guardianNames = (rosterContacts ? listAuthorisedCollectors(rosterContacts, today) : [])
    .filter(collector => !isPickupContact(collector))
    .map(({ name }) => name);

  return (
    <>
      {guardianNames.length > 0 && (
        <Banner
          tone="success"
          icon={ShieldCheck}
          title={t('participants.detail.collectingGuardians', { count: guardianNames.length })}
          message={formatList(guardianNames)}
        />
      )}
      <PickupContactsSection participantId={participant.id} />
      {rosterContacts && <RestrictionsSection participantId={participant.id} />}
    </>
  );
}
