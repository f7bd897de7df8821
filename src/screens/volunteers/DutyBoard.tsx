import type { Duty, Team } from '@kinlatch/domain/entities/volunteers';
import { groupByKey } from '@kinlatch/domain/lists';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Stack } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { BoardDutyRow } from './BoardDutyRow';
import { CopyDutiesSheet } from './CopyDutiesSheet';
import { EventPager } from './EventPager';
import type { BoardPage } from './useDutyBoard';
import { useStaffLookup } from './useStaffLookup';

interface BoardSection {
  id: string;
  /** Null for the duties that have no team. */
  team: Team | null;
  duties: Duty[];
}

function listSections({ duties, staffing }: BoardPage): BoardSection[] {
  const dutiesByTeamId = groupByKey(duties, ({ teamId }) => teamId);
  return [...staffing.teams, null]
    .map(team => ({
      id: team?.id ?? 'no-team',
      team,
      duties: dutiesByTeamId.get(team?.id ?? null) ?? [],
    }))
    .filter(section => section.duties.length > 0);
}

interface DutyBoardProps {
  page: BoardPage;
  onSelectEvent: (eventId: string) => void;
}

export function DutyBoard({ page, onSelectEvent }: DutyBoardProps): ReactElement {
  const { event, staffing, duties } = page;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const findStaff = useStaffLookup();
  const [isCopyOpen, setIsCopyOpen] = useState(false);
  const isCancelled = event.cancelledAt !== null;

  function getAddAction(team: Team | null): ButtonProps | undefined {
    if (isCancelled) {
      return undefined;
    }
    return {
      icon: Plus,
      label: t('volunteers.board.addDuty'),
      accessibilityLabel: team ? t('volunteers.board.addTeamDuty', { name: team.name }) : undefined,
      onPress: () => navigate('DutyEdit', { eventId: event.id, teamId: team?.id }),
    };
  }

  return (
    <>
      <VirtualList
        appearance="separate"
        items={listSections(page)}
        header={
          <>
            <OfflineBanner />
            <EventPager page={page} onSelect={onSelectEvent} />
            {isCancelled && (
              <Banner tone="neutral" icon={Ban} message={t('volunteers.reasons.duty_cancelled')} />
            )}
          </>
        }
        renderItem={section => (
          <Stack>
            <SectionHeader
              title={section.team?.name ?? t('volunteers.board.noTeam')}
              action={getAddAction(section.team)}
            />
            <ListGroup>
              {section.duties.map(duty => (
                <BoardDutyRow key={duty.id} duty={duty} staffing={staffing} findStaff={findStaff} />
              ))}
            </ListGroup>
          </Stack>
        )}
        footer={
          event.seriesId !== null &&
          duties.length > 0 && (
            <Button
              isCompact
              variant="neutral"
              icon={CopyPlus}
              label={t('volunteers.copy.action')}
              onPress={() => setIsCopyOpen(true)}
            />
          )
        }
        empty={
          <EmptyState
            illustration="clipboard"
            title={t('volunteers.board.emptyTitle')}
            message={t('volunteers.board.emptyMessage')}
            action={getAddAction(null)}
          />
        }
      />
      {isCopyOpen && (
        <CopyDutiesSheet
          event={event}
          dutyCount={duties.length}
          onClose={() => setIsCopyOpen(false)}
        />
      )}
    </>
  );
}
