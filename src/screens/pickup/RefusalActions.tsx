import type { PickupRefusal } from '@kinlatch/domain/contracts/pickup-verification';
import { listUnrestrictedGuardians } from '@kinlatch/domain/rules/collectors';
import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { ContactRow } from '../shared/ContactRow';
import { useOverrideLabel } from './useOverrideLabel';
import { usePickupExit } from './usePickupExit';
import { usePickupSubject } from './usePickupSubject';

/** The next steps after a refusal. */
export function RefusalActions({ refusal }: { refusal: PickupRefusal }): ReactElement {
  const { participants, reasonCode } = refusal;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overrideLabel = useOverrideLabel();
  const { isAdmin } = useSession();
  const today = useToday();
  const { returnsToScanner, exitPickup } = usePickupExit();
  const { attendancesById } = useLocalAttendances();
  const contacts = usePickupSubject(participants[0]?.participantId ?? '').data?.contacts;
  const [isChoosing, setIsChoosing] = useState(false);

  const guardians = contacts ? listUnrestrictedGuardians(contacts, today) : [];
  const guardian = guardians.find(({ isPrimary }) => isPrimary) ?? guardians[0];
  const present = participants.filter(
    ({ attendanceId }) => attendancesById[attendanceId]?.status === 'checked_in',
  );
  const [firstPresent] = present;
  const canRenewPass =
    isAdmin &&
    (reasonCode === 'code_locked' || reasonCode === 'code_expired') &&
    guardians.some(({ memberStatus }) => memberStatus !== 'active');
  const openOverride = (attendanceId: string): void =>
    navigation.navigate('Override', { attendanceId });

  return (
    <>
      {guardian && (
        <ListGroup>
          <ContactRow contact={guardian} />
        </ListGroup>
      )}
      <Button
        icon={returnsToScanner ? ScanLine : undefined}
        label={t(returnsToScanner ? 'pickup.refusal.scanAgain' : 'common.done')}
        onPress={exitPickup}
      />
      {firstPresent && canRenewPass && (
        <Button
          variant="neutral"
          label={t('pickup.alert.deskPass')}
          onPress={() =>
            navigation.navigate('DeskPass', { attendanceId: firstPresent.attendanceId })
          }
        />
      )}
      {firstPresent && (
        <Button
          variant="neutral"
          label={overrideLabel}
          onPress={() =>
            present.length > 1 ? setIsChoosing(true) : openOverride(firstPresent.attendanceId)
          }
        />
      )}
      {participants.length === 0 && (
        <Button
          variant="neutral"
          label={t('pickup.refusal.findChild')}
          onPress={() => navigation.navigate('PickupSearch')}
        />
      )}
      {isChoosing && (
        <OptionSheet
          title={t('pickup.search.title')}
          options={present.map(({ attendanceId, firstName }) => ({
            value: attendanceId,
            label: firstName,
          }))}
          value={null}
          onSelect={openOverride}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
