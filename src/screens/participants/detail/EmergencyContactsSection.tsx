import type { EmergencyContact } from '@kinlatch/domain/entities/contacts';
import { isRestricted } from '@kinlatch/domain/rules/collectors';
import {
  sortByPriority,
  type VisibleEmergencyContact,
} from '@kinlatch/domain/rules/participant-contacts';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/use-translation';
import { joinDetails } from '../../../utils/join-details';
import { CallButton } from '../../shared/CallButton';
import { useRosterContacts } from '../useParticipant';
import { PriorityMark } from './PriorityMark';

interface EmergencyContactsSectionProps {
  participantId: string;
  contacts: VisibleEmergencyContact[];
  canEdit: boolean;
}

export function EmergencyContactsSection({
  participantId,
  contacts,
  canEdit,
}: EmergencyContactsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatPhone } = useFormatters();
  const rosterContacts = useRosterContacts(participantId);
  const today = useToday();
  const openForm = (contact?: EmergencyContact): void =>
    navigate('EmergencyContactEdit', { participantId, contact });
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('participants.emergency.add'),
    onPress: () => openForm(),
  };

  function renderContact(contact: VisibleEmergencyContact, index: number): ReactElement {
    const { id, name, relation, phone } = contact;
    const hasRestriction =
      rosterContacts && isRestricted(rosterContacts, { name, phone, userId: null }, today);
    return (
      <ListRow
        key={id}
        leading={<PriorityMark position={index + 1} />}
        title={name}
        subtitle={joinDetails(
          relation,
          phone === null ? t('participants.emergency.privateNumber') : formatPhone(phone),
        )}
        badge={
          hasRestriction
            ? { tone: 'danger', label: t('participants.detail.restricted') }
            : undefined
        }
        trailing={phone !== null && <CallButton name={name} phone={phone} />}
        onPress={
          canEdit && phone !== null
            ? () => openForm({ ...contact, phone, priority: index + 1 })
            : undefined
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('participants.emergency.title')}
        action={canEdit ? addAction : undefined}
      />
      {contacts.length === 0 ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('participants.emergency.missing')}
          message={t('participants.detail.neededForCheckIn')}
          onPress={canEdit ? addAction.onPress : undefined}
        />
      ) : (
        <ListGroup>{sortByPriority(contacts).map(renderContact)}</ListGroup>
      )}
    </>
  );
}
