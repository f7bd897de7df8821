import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { IconTile } from '../../components/media/IconTile';
import { useGroups } from '../../hooks/useGroups';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const groupsQuery = useGroups();
  const createAction = {
    icon: Plus,
    label: t('groups.create'),
    onPress: () => navigation.navigate('GroupEdit'),
  };

  return (
    <Screen title={t('groups.title')} layout="fixed" headerRight={<IconButton {...createAction} />}>
      <OfflineBanner />
      <QueryView query={groupsQuery}>
        {groups => (
          <VirtualList
            items={groups}
            renderItem={group => (
              <ListRow
                leading={<IconTile icon={Shapes} />}
                title={group.name}
                onPress={() => navigation.navigate('GroupEdit', { group })}
              />
            )}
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
