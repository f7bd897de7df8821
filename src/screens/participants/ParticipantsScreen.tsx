import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenVisits } from '../../hooks/useOpenVisits';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { ParticipantList } from './list/ParticipantList';

export function ParticipantsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isAdmin } = useSession();
  const rosterQuery = useRoster();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const presentCount = useOpenVisits().size;
  const participants = rosterQuery.data?.participants;
  const isEmpty = participants?.length === 0;
  const activeCount = useMemo(
    () => participants?.filter(({ archived }) => !archived).length ?? 0,
    [participants],
  );
  const addAction = {
    icon: Plus,
    label: t('participants.list.add'),
    onPress: () => navigate('ParticipantEdit'),
  };
  const importAction = {
    icon: FileUp,
    label: t('participants.list.import'),
    onPress: () => navigate('RosterImport'),
  };

  return (
    <Screen
      title={t('common.tabs.participants')}
      subtitle={
        activeCount > 0 &&
        joinDetails(
          t('participants.list.childCount', { count: activeCount }),
          presentCount > 0 && t('participants.list.presentCount', { count: presentCount }),
        )
      }
      layout={isEmpty ? 'scroll' : 'fixed'}
      headerRight={
        isAdmin && (
          <IconButton
            icon={Plus}
            label={t('participants.list.addMenu')}
            variant="primary"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      {participants && <OfflineBanner />}
      <QueryView query={rosterQuery}>
        {roster =>
          isEmpty ? (
            <EmptyState
              illustration="children"
              title={t('participants.list.emptyTitle')}
              message={t(`participants.list.${isAdmin ? 'emptyMessage' : 'emptyVolunteerMessage'}`)}
              action={isAdmin ? addAction : undefined}
            >
              {isAdmin && <Button {...importAction} variant="tinted" />}
            </EmptyState>
          ) : (
            <ParticipantList roster={roster} />
          )
        }
      </QueryView>
      {isMenuOpen && (
        <MenuSheet
          title={t('participants.list.addMenu')}
          items={[
            { ...addAction, subtitle: t('participants.list.addHint') },
            { ...importAction, subtitle: t('participants.list.importHint') },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
