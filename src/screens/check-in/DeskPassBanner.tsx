import type { RosterEntry } from '@kinlatch/domain/rules/station';
import { MINUTE_MS } from '@kinlatch/domain/time';
import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow, useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { getGivenName, listFamilyGuardians, listFirstNames } from './family-names';

/** By then the family has left the desk. The child's sheet still links to the pass. */
const OFFER_DURATION_MS = 2 * MINUTE_MS;

/** Offers the pass of the family that was just checked in, when none of its guardians has joined. */
export function DeskPassBanner({ entries }: { entries: RosterEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatList } = useFormatters();
  const isOnline = useIsOnline();
  const now = useNow();
  const present = entries.filter(({ attendance }) => attendance?.status === 'checked_in');
  const guardians = listFamilyGuardians(present, useToday());
  const attendance = present[0]?.attendance;

  if (
    !isOnline ||
    !attendance ||
    now - (attendance.checkedInAt ?? 0) > OFFER_DURATION_MS ||
    guardians.length === 0 ||
    guardians.some(({ memberStatus }) => memberStatus === 'active')
  ) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon={QrCode}
      title={t('checkIn.deskPass.title', { names: formatList(listFirstNames(present)) })}
      message={t('checkIn.deskPass.message', {
        guardianName: formatList(guardians.map(getGivenName)),
      })}
      onPress={() => navigation.navigate('DeskPass', { attendanceId: attendance.id })}
    />
  );
}
