import type { Attendance } from '@kinlatch/domain/entities/attendance';
import {
  isPickupContact,
  isRestricted,
  listAuthorisedCollectors,
  listUnrestrictedGuardians,
} from '@kinlatch/domain/rules/collectors';
import { sortByKey } from '@kinlatch/domain/lists';
import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { MedicalBanner } from '../shared/MedicalBanner';
import { ContactSection } from './ContactSection';
import { PendingRequestBanner } from './PendingRequestBanner';
import { PickupAlertBanners } from './PickupAlertBanners';
import { SubjectRestrictions } from './SubjectRestrictions';
import { useOverrideLabel } from './useOverrideLabel';
import type { PickupSubject } from './usePickupSubject';

interface PickupAlertStepsProps {
  attendance: Attendance;
  subject: PickupSubject;
}

/** Whom to contact about a participant who is still checked in. Restricted people are left out. */
export function PickupAlertSteps({ attendance, subject }: PickupAlertStepsProps): ReactElement {
  const { participant, contacts } = subject;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overrideLabel = useOverrideLabel();
  const { isAdmin, organisation } = useSession();
  const today = useToday();
  const params = { attendanceId: attendance.id };
  const guardians = listUnrestrictedGuardians(contacts, today);
  const emergencyContacts = sortByKey(
    contacts.emergencyContacts,
    ({ priority }) => priority,
  ).filter(contact => !isRestricted(contacts, { ...contact, userId: null }, today));
  const messageBody = t('pickup.alert.textBody', {
    name: participant.firstName,
    organisationName: organisation.name,
  });

  return (
    <>
      <PickupAlertBanners attendance={attendance} />
      <PendingRequestBanner participantId={participant.id} />
      <SubjectRestrictions {...subject} />
      <MedicalBanner participant={participant} />
      <ContactSection
        title={t('pickup.contacts.guardians')}
        contacts={guardians}
        messageBody={messageBody}
      />
      <ContactSection
        title={t('pickup.contacts.pickupContacts')}
        contacts={listAuthorisedCollectors(contacts, today).filter(isPickupContact)}
        messageBody={messageBody}
      />
      <ContactSection title={t('pickup.contacts.emergencyContacts')} contacts={emergencyContacts} />
      <SectionHeader title={t('pickup.alert.withoutPass')} />
      <ListGroup>
        {isAdmin && guardians.some(({ memberStatus }) => memberStatus !== 'active') && (
          <ListRow
            leading={<IconTile icon={QrCode} />}
            title={t('pickup.alert.deskPass')}
            subtitle={t('pickup.alert.deskPassHint')}
            onPress={() => navigation.navigate('DeskPass', params)}
          />
        )}
        <ListRow
          leading={<IconTile icon={Signature} />}
          title={overrideLabel}
          subtitle={t('pickup.alert.overrideHint')}
          onPress={() => navigation.navigate('Override', params)}
        />
      </ListGroup>
    </>
  );
}
