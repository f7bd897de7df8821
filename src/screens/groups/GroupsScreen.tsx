import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { combineQueryStates } from '../../hooks/query-state';
import { useGroups } from '../../hooks/useGroups';
import { useRoster } from '../../hooks/useRoster';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { NO_GROUP_ID } from '../participants/list/filter-participants';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { GroupCard } from './GroupCard';
import { useGroupCounts } from './useGroupCounts';
import { useParticipantsLink } from './useParticipantsLink';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const query = combineQueryStates({ groups: useGroups(), roster: useRoster() });
  const openParticipants = useParticipantsLink();
  const counts = useGroupCounts();
  const ungroupedCount = counts.get(null)?.memberCount ?? 0;
  const createAction = {
    icon: Plus,
    label: t('groups.create'),
    onPress: () => navigation.navigate('GroupEdit'),
  };

  return (
    <Screen title={t('groups.title')} layout="fixed" headerRight={<IconButton {...createAction} />}>
      <OfflineBanner />
      <QueryView query={query}>
        {({ groups }) => (
          <VirtualList
            appearance="separate"
            items={groups}
            renderItem={group => (
              <GroupCard
                {...counts.get(group.id)}
                group={group}
                onPress={() => navigation.navigate('GroupEdit', { group })}
              />
            )}
            footer={
              groups.length > 0 &&
              ungroupedCount > 0 && (
                <Banner
                  tone="neutral"
                  icon={Info}
                  message={t('groups.ungrouped', { count: ungroupedCount })}
                  onPress={() => openParticipants(NO_GROUP_ID)}
                />
              )
            }
            empty={
              <EmptyState
                illustration="blocks"
                title={t('groups.emptyTitle')}
                message={t('groups.emptyMessage')}
                action={createAction}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
