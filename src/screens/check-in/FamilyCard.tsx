import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { getPhoneSuffix } from '@kinlatch/domain/phone';
import { listArrivingEntries, type RosterEntry } from '@kinlatch/domain/rules/station';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import type { BadgeProps } from '../../components/feedback/Badge';
import { ListCell } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { useParticipantBadges } from '../shared/useParticipantBadges';
import { ChildAvatar } from './ChildAvatar';
import { getFamilyTitle, getGivenName, listFamilyGuardians, listFirstNames } from './family-names';

interface FamilyCardProps {
  event: OrgEvent;
  entries: RosterEntry[];
  today: string;
  isCheckInOpen: boolean;
  isIgnoringTaps: boolean;
  formatGroupNames: (groupIds: readonly string[]) => string;
  onCheckIn: (family: RosterEntry[], arriving: RosterEntry[]) => void;
  onOpenChild: (family: RosterEntry[], entry: RosterEntry) => void;
}

/** Every check-in rebuilds the entries, but an unchanged document keeps its identity. */
function arePropsEqual(
  { entries, ...previous }: FamilyCardProps,
  { entries: nextEntries, ...next }: FamilyCardProps,
): boolean {
  return (
    shallowEqual(previous, next) &&
    entries.length === nextEntries.length &&
    entries.every((entry, index) => shallowEqual(entry, nextEntries[index]))
  );
}

/** An only child is one row. Siblings get a family row that holds their button. */
export const FamilyCard = memo(function FamilyCard({
  event,
  entries,
  today,
  isCheckInOpen,
  isIgnoringTaps,
  formatGroupNames,
  onCheckIn,
  onOpenChild,
}: FamilyCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatList, formatTime } = useFormatters();
  const { getMedicalBadge, getVisitBadge } = useParticipantBadges();
  const hasSiblings = entries.length > 1;
  const title = getFamilyTitle(t, entries);
  const arriving = listArrivingEntries(entries, event);
  const guardians = hasSiblings ? listFamilyGuardians(entries, today) : [];
  const phone = guardians[0]?.phone;

  function getBadge({ participant, attendance }: RosterEntry): BadgeProps | undefined {
    if (attendance?.status === 'checked_in' && attendance.syncedAt === null) {
      const time = formatTime(attendance.checkedInAt ?? 0);
      return { tone: 'info', icon: CloudUpload, label: t('checkIn.family.savedAt', { time }) };
    }
    return getVisitBadge(attendance) ?? getMedicalBadge(participant);
  }

  const button = arriving.length > 0 && (
    <View pointerEvents={isIgnoringTaps ? 'none' : 'auto'}>
      <Button
        isCompact
        variant={isCheckInOpen ? 'primary' : 'neutral'}
        label={
          hasSiblings
            ? t('checkIn.family.checkInCount', { count: arriving.length })
            : t('checkIn.family.checkIn')
        }
        accessibilityLabel={t('checkIn.family.checkInNames', {
          names: hasSiblings ? formatList(listFirstNames(arriving)) : title,
        })}
        onPress={() => onCheckIn(entries, arriving)}
      />
    </View>
  );

  return (
    <View>
      {hasSiblings && (
        <ListCell isFirst isLast={false}>
          <ListRow
            title={title}
            subtitle={joinDetails(
              formatList(guardians.map(getGivenName)),
              phone && t('checkIn.family.phoneSuffix', { digits: getPhoneSuffix(phone) }),
            )}
            trailing={button}
          />
        </ListCell>
      )}
      {/* Keyed by index, so that the list can recycle a card for another family. */}
      {entries.map((entry, index) => (
        <ListCell key={index} isFirst={!hasSiblings} isLast={index === entries.length - 1}>
          <ListRow
            title={getFullName(entry.participant)}
            subtitle={joinDetails(
              formatAge(entry.participant.birthDate),
              formatGroupNames(entry.participant.groupIds),
            )}
            leading={<ChildAvatar entry={entry} />}
            badge={getBadge(entry)}
            trailing={!hasSiblings && button}
            hasChevron={false}
            onPress={() => onOpenChild(entries, entry)}
          />
        </ListCell>
      ))}
    </View>
  );
}, arePropsEqual);
