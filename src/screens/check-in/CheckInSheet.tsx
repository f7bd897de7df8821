import { isPresent } from '@kinlatch/domain/lists';
import { listOverfullGroups, type RosterEntry } from '@kinlatch/domain/rules/station';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Row } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { Icon } from '../../components/media/Icon';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { getReasonText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { toggleItem } from '../../utils/toggle-item';
import { MedicalBanner } from '../shared/MedicalBanner';
import { CheckInOption } from './CheckInOption';
import { getFamilyTitle, getGivenName, listFamilyGuardians, listFirstNames } from './family-names';
import type { StationCommands } from './useCheckIn';
import type { EventRoster } from './useEventRoster';
import { useEventText } from './useEventText';
import { useRefusalFix } from './useRefusalFix';
import { WindowBanner } from './WindowBanner';

export interface CheckInDraft {
  participantIds: string[];
  selectedIds: string[];
}

interface CheckInSheetProps extends Pick<StationCommands, 'getRefusal'> {
  roster: EventRoster;
  draft: CheckInDraft;
  /** Also receives the selected entries that are refused, so that the result can name them. */
  onConfirm: (entries: RosterEntry[]) => void;
  onClose: () => void;
}

export function CheckInSheet({
  roster,
  draft,
  getRefusal,
  onConfirm,
  onClose,
}: CheckInSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { getEventLabel } = useEventText();
  const getRefusalFix = useRefusalFix();
  const today = useToday();
  const [selectedIds, setSelectedIds] = useState(draft.selectedIds);

  const { event } = roster;
  const entries = roster.listEntries(draft.participantIds);
  const absent = entries.filter(entry => getRefusal(entry) !== 'already_checked_in');
  const eligible = entries.filter(entry => getRefusal(entry) === null);
  const selected = eligible.filter(({ id }) => selectedIds.includes(id));
  const guardianNames = listFamilyGuardians(eligible, today).map(getGivenName);
  const overfullGroups = listOverfullGroups(
    selected.map(({ participant }) => participant),
    roster,
  );

  function renderRefusal(entry: RosterEntry): ReactElement | null {
    const reasonCode = getRefusal(entry);
    return reasonCode === null || reasonCode === 'check_in_closed' ? null : (
      <Banner
        key={entry.id}
        tone="danger"
        icon={CircleAlert}
        title={t('checkIn.confirm.blocked', { name: entry.participant.firstName })}
        message={getReasonText(t, reasonCode)}
        actions={[getRefusalFix({ reasonCode, eventId: event.id, participantId: entry.id })].filter(
          isPresent,
        )}
      />
    );
  }

  const footer =
    eligible.length === 0 ? (
      <Button label={t('common.done')} variant="neutral" onPress={onClose} />
    ) : (
      <Button
        label={
          selected.length === 0
            ? t('checkIn.confirm.chooseChild')
            : t('checkIn.family.checkInNames', { names: formatList(listFirstNames(selected)) })
        }
        isDisabled={selected.length === 0}
        onPress={() => onConfirm(absent.filter(({ id }) => selectedIds.includes(id)))}
      />
    );

  return (
    <Sheet
      title={getFamilyTitle(t, entries)}
      subtitle={getEventLabel(event)}
      onClose={onClose}
      footer={footer}
    >
      <WindowBanner event={event} />
      {absent.map(renderRefusal)}
      {eligible.map(({ id, participant }) => (
        <MedicalBanner key={id} participant={participant} />
      ))}
      {overfullGroups.map(({ group, count }) => (
        <Banner
          key={group.id}
          tone="warning"
          icon={Users}
          title={t('checkIn.confirm.groupFull.title', { groupName: group.name })}
          message={t('checkIn.confirm.groupFull.message', { count, capacity: group.capacity })}
        />
      ))}
      <ListGroup>
        {entries.map(entry => (
          <CheckInOption
            key={entry.id}
            roster={roster}
            entry={entry}
            refusal={getRefusal(entry)}
            isSelected={selected.includes(entry)}
            onToggle={() => setSelectedIds(toggleItem(selectedIds, entry.id))}
          />
        ))}
      </ListGroup>
      {guardianNames.length > 0 && (
        <Row gap={8}>
          <Icon icon={QrCode} color="muted" size={18} />
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5} style={styles.note}>
            {t('checkIn.confirm.passes', {
              names: formatList(guardianNames),
              count: guardianNames.length,
            })}
          </Text>
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
