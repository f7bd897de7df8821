import type { OrgAlert } from '@kinlatch/domain/entities/alert';
import { isCheckInConflict } from '@kinlatch/domain/entities/check-in-conflict';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useDocument } from '../../hooks/useFirestore';
import { useFormatters } from '../../hooks/useFormatters';
import { useRoster } from '../../hooks/useRoster';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PersonAvatar } from '../shared/PersonAvatar';
import { QueryScreen } from '../shared/QueryScreen';
import { ContactList } from './ContactList';
import { SyncConflictActions } from './SyncConflictActions';
import { SyncConflictCause } from './SyncConflictCause';
import { VisitBanner } from './VisitBanner';

export function SyncConflictScreen({
  route,
  navigation,
}: ScreenProps<'SyncConflict'>): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { data: roster } = useRoster();
  const alertQuery = useDocument('alerts', route.params.alertId);
  const title = t('checkIn.conflict.title');

  function renderResolvedAlert({ resolution, participantName }: OrgAlert): ReactElement {
    const outcome = resolution === 'synced' ? 'synced' : 'dismissed';
    return (
      <Screen title={title}>
        <EmptyState
          illustration="shield"
          title={t('checkIn.conflict.resolved.title')}
          message={t(`checkIn.conflict.resolved.${outcome}`, { name: participantName })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  function renderOpenAlert(alert: OrgAlert): ReactElement {
    const participant = roster?.participantsById[alert.participantId];
    const subject = isCheckInConflict(alert) ? 'checkIn' : 'override';
    const name = participant?.firstName ?? alert.participantName;
    return (
      <Screen
        title={title}
        subtitle={alert.eventName}
        footer={<SyncConflictActions alert={alert} />}
      >
        <OfflineBanner />
        <Stack gap={6} align="center">
          <PersonAvatar
            name={alert.participantName}
            photoId={participant?.photoId ?? null}
            size={80}
          />
          <Text role="heading" variant="title" align="center">
            {alert.participantName}
          </Text>
          <Text variant="secondary" color="muted" align="center">
            {t(`checkIn.conflict.${subject}.consequence`, { name })}
          </Text>
        </Stack>
        <SyncConflictCause alert={alert} />
        {subject === 'override' && (
          <VisitBanner attendance={roster?.attendancesById[alert.subjectId]} />
        )}
        <ListGroup>
          {isCheckInConflict(alert) && (
            <ListRow
              title={t('checkIn.conflict.checkedIn', { name: alert.queuedCheckIn.checkedInByName })}
              subtitle={formatInstant(alert.queuedCheckIn.checkedInAt, 'dateTime')}
              leading={<IconTile icon={ClipboardCheck} size={36} />}
            />
          )}
          <ListRow
            title={t('checkIn.conflict.synced')}
            subtitle={formatInstant(alert.createdAt, 'dateTime')}
            leading={<IconTile icon={CloudUpload} tone="info" size={36} />}
          />
        </ListGroup>
        <SectionHeader title={t('checkIn.child.contacts')} />
        <ContactList contacts={roster?.contactsById[alert.participantId]} />
      </Screen>
    );
  }

  return (
    <QueryScreen title={title} query={alertQuery}>
      {alert => (alert.status === 'open' ? renderOpenAlert(alert) : renderResolvedAlert(alert))}
    </QueryScreen>
  );
}
