import { getFullName } from '@kinlatch/domain/entities/participant';
import { getUndoRefusal, isArrivalUnconfirmed } from '@kinlatch/domain/rules/check-in';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useNow, useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { MedicalBanner } from '../shared/MedicalBanner';
import { ConfirmArrivalButton } from './ConfirmArrivalButton';
import { ContactList } from './ContactList';
import { listFamilyGuardians } from './family-names';
import { GuardianRequestSheet } from './GuardianRequestSheet';
import { useUndoCheckIn } from './useUndoCheckIn';
import { VisitBanner } from './VisitBanner';

interface ChildSheetProps {
  eventId: string;
  entry: RosterEntry;
  onClose: () => void;
}

/** A participant's visit, medical flag and contacts, with what staff can do next. */
export function ChildSheet({ eventId, entry, onClose }: ChildSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const formatGroupNames = useGroupNameFormatter();
  const { userId, isAdmin } = useSession();
  const now = useNow();
  const undoCheckIn = useUndoCheckIn(eventId);
  const [isRequestingGuardian, setIsRequestingGuardian] = useState(false);
  const hasUnjoinedGuardian = listFamilyGuardians([entry], useToday()).some(
    ({ memberStatus }) => memberStatus !== 'active',
  );
  const { participant, contacts, attendance } = entry;
  const visit = attendance?.status === 'checked_in' ? attendance : undefined;

  if (visit && isRequestingGuardian) {
    return <GuardianRequestSheet entry={entry} attendance={visit} onClose={onClose} />;
  }

  const commands: (ButtonProps | false)[] = [
    {
      label: t('checkIn.fixes.openProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('ParticipantDetail', { participantId: participant.id }),
    },
    visit !== undefined && {
      label: t('checkIn.child.startPickup'),
      icon: ShieldCheck,
      onPress: () => navigation.navigate('PickupAlert', { attendanceId: visit.id }),
    },
    visit !== undefined &&
      hasUnjoinedGuardian &&
      (isAdmin || (visit.syncedBy ?? visit.checkedInBy) === userId) && {
        label: t('checkIn.child.showPass'),
        icon: QrCode,
        onPress: () => navigation.navigate('DeskPass', { attendanceId: visit.id }),
      },
    visit !== undefined &&
      getUndoRefusal(visit, userId, now) === null && {
        label: t('checkIn.child.undo'),
        icon: Undo2,
        variant: 'dangerTinted',
        onPress: () => undoCheckIn([entry]),
      },
  ];

  return (
    <Sheet
      title={getFullName(participant)}
      subtitle={joinDetails(
        formatAge(participant.birthDate),
        formatGroupNames(participant.groupIds),
      )}
      onClose={onClose}
      footer={
        visit &&
        (isArrivalUnconfirmed(visit) ? (
          <ConfirmArrivalButton
            attendanceId={visit.id}
            name={participant.firstName}
            onAnswer={onClose}
          />
        ) : (
          <Button
            icon={BellRing}
            label={t('checkIn.guardianRequest.title')}
            onPress={() => setIsRequestingGuardian(true)}
          />
        ))
      }
    >
      <VisitBanner attendance={attendance} />
      <MedicalBanner participant={participant} />
      <ContactList contacts={contacts} />
      <Row gap={8} isWrapping>
        {commands
          .filter(command => command !== false)
          .map(({ onPress, ...command }) => (
            <Button
              key={command.label}
              variant="neutral"
              isCompact
              isFlexible
              {...command}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </Row>
    </Sheet>
  );
}
