import type { Participant } from '@kinlatch/domain/entities/participant';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Screen } from '../../../components/layout/Screen';
import { VirtualList } from '../../../components/lists/VirtualList';
import { useTranslation } from '../../../i18n/use-translation';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { useParticipantRights } from '../useParticipant';
import { AttendanceCard } from './AttendanceCard';
import { HistoryOverview } from './HistoryOverview';
import { ParticipantHero } from './ParticipantHero';
import { PickupTab } from './PickupTab';
import { ProfileTab } from './ProfileTab';
import { useAttendanceHistory } from './useAttendanceHistory';

const TABS = ['profile', 'pickup', 'history'] as const;

/** One list scrolls every tab: the history is its rows, and everything else is its header. */
export function ParticipantDetail({ participant }: { participant: Participant }): ReactElement {
  const participantId = participant.id;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const rights = useParticipantRights(participant);
  const history = useAttendanceHistory(participantId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('profile');
  const isHistoryTab = tab === 'history';

  return (
    <Screen
      layout="fixed"
      headerRight={
        rights.canEditCare && (
          <IconButton
            icon={Pencil}
            label={t('participants.form.editTitle')}
            onPress={() => navigate('ParticipantEdit', { participantId })}
          />
        )
      }
    >
      <VirtualList
        appearance="separate"
        items={isHistoryTab ? history.attendances : []}
        renderItem={attendance => <AttendanceCard attendance={attendance} />}
        header={
          <>
            <ParticipantHero participant={participant} attendances={history.attendances} />
            <SegmentedControl
              options={TABS.map(value => ({ value, label: t(`participants.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <OfflineBanner />
            {tab === 'profile' && (
              <ProfileTab
                participant={participant}
                rights={rights}
                onShowRestrictions={() => setTab('pickup')}
              />
            )}
            {tab === 'pickup' && <PickupTab participant={participant} />}
            {isHistoryTab && (
              <HistoryOverview history={history} firstName={participant.firstName} />
            )}
          </>
        }
        footer={
          isHistoryTab &&
          history.query.hasMore && (
            <Button
              label={t('participants.history.loadMore')}
              variant="tinted"
              onPress={history.query.loadMore}
            />
          )
        }
      />
    </Screen>
  );
}
