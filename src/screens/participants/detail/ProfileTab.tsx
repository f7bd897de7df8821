import type { Participant } from '@kinlatch/domain/entities/participant';
import { listActiveRestrictions } from '@kinlatch/domain/rules/collectors';
import Cake from 'lucide-react-native/icons/cake';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { IconTile } from '../../../components/media/IconTile';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../../hooks/useGroups';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/use-translation';
import { MedicalBanner } from '../../shared/MedicalBanner';
import { QueryView } from '../../shared/QueryView';
import { type ParticipantRights, useContactsView, useRosterContacts } from '../useParticipant';
import { ArchiveControl } from './ArchiveControl';
import { EmergencyContactsSection } from './EmergencyContactsSection';
import { GuardiansSection } from './GuardiansSection';
import { MedicalNotesCard } from './MedicalNotesCard';
import { SiblingsSection } from './SiblingsSection';

interface ProfileTabProps {
  participant: Participant;
  rights: ParticipantRights;
  onShowRestrictions: () => void;
}

export function ProfileTab({
  participant,
  rights: { canManage, canEditCare },
  onShowRestrictions,
}: ProfileTabProps): ReactElement {
  const { id, archived } = participant;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatGroupNames = useGroupNameFormatter();
  const contactsQuery = useContactsView(id);
  const rosterContacts = useRosterContacts(id);
  const today = useToday();

  return (
    <>
      {canManage && archived && <ArchiveControl participant={participant} />}
      <MedicalBanner participant={participant} />
      {rosterContacts && listActiveRestrictions(rosterContacts, today).length > 0 && (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          title={t('participants.detail.restrictionTitle')}
          message={t('participants.detail.restrictionMessage')}
          onPress={onShowRestrictions}
        />
      )}
      {participant.hasMedicalNotes && (
        <MedicalNotesCard participant={participant} canRead={canEditCare} />
      )}
      <QueryView query={contactsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({ guardians, emergencyContacts }) => (
          <>
            <GuardiansSection participantId={id} guardians={guardians} canEdit={canManage} />
            <EmergencyContactsSection
              participantId={id}
              contacts={emergencyContacts}
              canEdit={canEditCare}
            />
          </>
        )}
      </QueryView>
      <SiblingsSection participantId={id} canAdd={canManage} />
      <SectionHeader title={t('participants.detail.about')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Cake} tone="neutral" size={36} />}
          title={t('participants.form.birthDate')}
          value={formatDate(participant.birthDate, 'dateWithYear')}
        />
        <ListRow
          leading={<IconTile icon={Shapes} tone="neutral" size={36} />}
          title={t('groups.title')}
          value={formatGroupNames(participant.groupIds) || t('participants.detail.noGroup')}
        />
      </ListGroup>
      {canManage && !archived && <ArchiveControl participant={participant} />}
    </>
  );
}
