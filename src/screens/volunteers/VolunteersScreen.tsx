import { isDutyFillable } from '@kinlatch/domain/rules/duties';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryView } from '../shared/QueryView';
import { DutyBoard } from './DutyBoard';
import { PeopleList } from './PeopleList';
import { ScrollingSections } from './ScrollingSections';
import { TeamList } from './TeamList';
import { useDutyBoard } from './useDutyBoard';

const TABS = ['duties', 'teams', 'people'] as const;

export function VolunteersScreen({ navigation, route }: ScreenProps<'Volunteers'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [tab, setTab] = useState<(typeof TABS)[number]>('duties');
  const { query, selectEvent } = useDutyBoard(route.params?.eventId ?? null);
  const { event, duties = [] } = query.data?.page ?? {};
  const fillableCount = duties.filter(duty => isDutyFillable(duty, now)).length;

  const createActions = {
    duties: event?.cancelledAt === null && {
      label: t('volunteers.duty.create'),
      onPress: () => navigation.navigate('DutyEdit', { eventId: event.id }),
    },
    teams: { label: t('volunteers.teams.create'), onPress: () => navigation.navigate('TeamEdit') },
    people: {
      label: t('members.invite.title'),
      onPress: () => navigation.navigate('InviteMember'),
    },
  };
  const createAction = createActions[tab];

  return (
    <Screen
      title={t('volunteers.title')}
      layout="fixed"
      headerRight={createAction && <IconButton icon={Plus} {...createAction} />}
      footer={
        tab === 'duties' &&
        event &&
        fillableCount > 0 && (
          <Button
            label={t('volunteers.board.suggest', { count: fillableCount })}
            onPress={() => navigation.navigate('DutySuggestions', { eventId: event.id })}
          />
        )
      }
    >
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`volunteers.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'duties' && (
        <QueryView query={query}>
          {({ page }) =>
            page ? (
              <DutyBoard page={page} onSelectEvent={selectEvent} />
            ) : (
              <ScrollingSections>
                <View>
                  <EmptyState
                    illustration="calendar"
                    title={t('volunteers.board.noEventsTitle')}
                    message={t('volunteers.board.noEventsMessage')}
                    action={{
                      icon: Plus,
                      label: t('volunteers.board.createEvent'),
                      onPress: () => navigation.navigate('EventEdit'),
                    }}
                  />
                </View>
              </ScrollingSections>
            )
          }
        </QueryView>
      )}
      {tab === 'teams' && <TeamList createAction={{ icon: Plus, ...createActions.teams }} />}
      {tab === 'people' && <PeopleList />}
    </Screen>
  );
}
