import { getFullName } from '@kinlatch/domain/entities/participant';
import { isArrivalUnconfirmed } from '@kinlatch/domain/rules/check-in';
import { listCallOrder, type RoomEntry } from '@kinlatch/domain/rules/room';
import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { translateAllergies } from '../../i18n/allergens';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { CallButton } from '../shared/CallButton';
import { useParticipantBadges } from '../shared/useParticipantBadges';
import { ChildAvatar } from './ChildAvatar';
import { ConfirmArrivalButton } from './ConfirmArrivalButton';

interface RoomRowProps {
  entry: RoomEntry;
  today: string;
  onOpen: (participantId: string) => void;
}

function arePropsEqual(
  { entry, ...previous }: RoomRowProps,
  { entry: nextEntry, ...next }: RoomRowProps,
): boolean {
  return shallowEqual(previous, next) && shallowEqual(entry, nextEntry);
}

export const RoomRow = memo(function RoomRow({ entry, today, onOpen }: RoomRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { getMedicalBadge, getVisitBadge } = useParticipantBadges();
  const { participant, contacts, attendance } = entry;
  const [firstContact] = listCallOrder(contacts, today);
  const isUnconfirmed = isArrivalUnconfirmed(attendance);
  const medicalBadge = getMedicalBadge(participant);
  const visitText = getVisitBadge(attendance)?.label;
  const subtitle = attendance?.releasedToName
    ? joinDetails(visitText, attendance.releasedToName)
    : joinDetails(formatAge(participant.birthDate), visitText);

  return (
    <ListRow
      title={getFullName(participant)}
      subtitle={isUnconfirmed ? t('checkIn.child.unconfirmed') : subtitle}
      leading={<ChildAvatar entry={entry} />}
      badge={
        medicalBadge && {
          ...medicalBadge,
          label: translateAllergies(t, participant.allergies).join(', ') || medicalBadge.label,
        }
      }
      trailing={
        attendance && isUnconfirmed ? (
          <ConfirmArrivalButton
            key={attendance.id}
            attendanceId={attendance.id}
            name={participant.firstName}
            isCompact
          />
        ) : (
          firstContact && <CallButton name={firstContact.name} phone={firstContact.phone} />
        )
      }
      onPress={() => onOpen(entry.id)}
    />
  );
}, arePropsEqual);
