import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useCollection } from '../../hooks/useFirestore';
import { useInbox } from '../../hooks/useInbox';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { RADII } from '../../themes/tokens';
import type { ScreenProps } from '../../types/navigation';
import { QueryView } from '../shared/QueryView';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>): ReactElement {
  const { announcementId } = route.params;
  const { t } = useTranslation();
  const { userId, organisation } = useSession();
  const query = useCollection('notifications', {
    where: [
      ['userId', '==', userId],
      ['refType', '==', 'announcement'],
      ['refId', '==', announcementId],
    ],
  });
  // The inbox is stored on the phone, so a recent announcement opens at once, also offline.
  const storedCopy = useInbox().data?.find(
    ({ refType, refId }) => refType === 'announcement' && refId === announcementId,
  );
  const matches = query.data ?? (storedCopy && [storedCopy]);

  return (
    <Screen title={t('inbox.announcement.title')} subtitle={organisation.name}>
      <QueryView
        query={{ ...query, data: matches?.length === 0 ? null : matches }}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={220} radius={RADII.card} />
          </Skeleton>
        }
      >
        {notifications =>
          notifications.map(item => <AnnouncementCard key={item.id} notification={item} />)
        }
      </QueryView>
    </Screen>
  );
}
