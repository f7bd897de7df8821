import type { UserNotification } from '@kinlatch/domain/entities/notification';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useMemo } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useInbox } from '../../hooks/useInbox';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { MAX_UNREAD_COUNT, useUnreadCount } from '../../hooks/useUnreadCount';
import { useTranslation } from '../../i18n/use-translation';
import { markAsRead } from '../../services/notifications/read-marks';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { MarkAllReadButton } from './MarkAllReadButton';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { NotificationRow } from './NotificationRow';
import { useOpenTarget } from './useOpenTarget';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const services = useServices();
  const { orgId, organisation, isAdmin } = useSession();
  const { formatRelativeDay } = useFormatters();
  const isOnline = useIsOnline();
  const canRequestPermission = usePermission('notifications').status === 'undetermined';
  const openTarget = useOpenTarget();
  const query = useInbox();
  const count = useUnreadCount();
  const rows = useMemo(
    () => query.data?.map(item => ({ ...item, day: formatRelativeDay(item.sentAt) })),
    [query.data, formatRelativeDay],
  );
  const unreadKey = count < MAX_UNREAD_COUNT ? 'inbox.unread' : 'inbox.unreadAtLeast';

  function openNotification(notification: UserNotification): void {
    if (notification.readAt === null) {
      void markAsRead(services, orgId, notification.id);
    }
    void openTarget(notification);
  }

  return (
    <Screen
      title={t('common.tabs.inbox')}
      subtitle={count > 0 ? t(unreadKey, { count }) : organisation.name}
      layout="fixed"
      headerRight={count > 0 && <MarkAllReadButton />}
      footer={
        isAdmin && (
          <Button
            label={t('inbox.announcement.create')}
            icon={Megaphone}
            onPress={() => navigate('NewAnnouncement')}
          />
        )
      }
    >
      <OfflineBanner />
      <QueryView query={{ ...query, data: rows }}>
        {items => (
          <VirtualList
            items={items}
            getSectionTitle={({ day }) => day}
            renderItem={item => (
              <NotificationRow notification={item} onPress={() => openNotification(item)} />
            )}
            header={canRequestPermission && <NotificationPermissionBanner />}
            onEndReached={query.loadMore}
            footer={query.hasMore && isOnline && items.length > 0 && <ListSkeleton rowCount={1} />}
            empty={
              <EmptyState
                illustration="bell"
                title={t('inbox.emptyTitle')}
                message={t('inbox.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
