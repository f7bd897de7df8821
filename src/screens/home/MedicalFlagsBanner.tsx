import { groupByKey } from '@kinlatch/domain/lists';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useMemo, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { type MenuItem, MenuSheet } from '../../components/sheets/MenuSheet';
import { useTranslation } from '../../i18n/use-translation';
import type { DashboardProps } from './dashboard-props';

/** Counts the checked-in participants who have a medical flag, and opens their room list. */
export function MedicalFlagsBanner({
  attendances,
  participantsById,
}: DashboardProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const flagged = useMemo(
    () =>
      attendances.filter(
        ({ status, participantId }) =>
          status === 'checked_in' && participantsById[participantId]?.hasMedicalFlag,
      ),
    [attendances, participantsById],
  );
  const menuItems = [...groupByKey(flagged, ({ eventId }) => eventId)].map(
    ([eventId, eventAttendances]): MenuItem => ({
      icon: HeartPulse,
      label: eventAttendances[0]?.eventName ?? '',
      subtitle: t('home.medical.title', { count: eventAttendances.length }),
      onPress: () => navigate('RoomList', { eventId, showsMedicalOnly: true }),
    }),
  );
  const [firstItem] = menuItems;
  if (!firstItem) {
    return null;
  }
  const title = t('home.medical.title', {
    count: new Set(flagged.map(({ participantId }) => participantId)).size,
  });

  return (
    <>
      <Banner
        tone="warning"
        icon={HeartPulse}
        title={title}
        message={t('home.medical.message')}
        onPress={menuItems.length === 1 ? firstItem.onPress : () => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title={title} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
