import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { combineQueryStates } from '../../hooks/query-state';
import { useCurrentEvents } from '../../hooks/useCurrentEvents';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { QueueBanner } from '../check-in/QueueBanner';
import { NotificationPermissionBanner } from '../inbox/NotificationPermissionBanner';
import { UrgentMessageBanner } from '../inbox/UrgentMessageBanner';
import { AttendanceTrend } from '../reports/AttendanceTrend';
import { QueryView } from '../shared/QueryView';
import { DutyReminders } from '../volunteers/DutyReminders';
import { HomeAlerts } from './HomeAlerts';
import { HomeSkeleton } from './HomeSkeleton';
import { HomeTitleBar } from './HomeTitleBar';
import { MedicalFlagsBanner } from './MedicalFlagsBanner';
import { RecentActivity } from './RecentActivity';
import { SetupChecklist } from './SetupChecklist';
import { TodayEvents } from './TodayEvents';

export function HomeScreen(): ReactElement {
  const { isAdmin } = useSession();
  const query = combineQueryStates({ roster: useRoster(), events: useCurrentEvents() });
  const localAttendances = useLocalAttendances();

  return (
    <Screen header={<HomeTitleBar />}>
      <UrgentMessageBanner />
      <QueueBanner />
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {({ roster: { participants, participantsById }, events }) => {
          const dashboard = { participants, participantsById, ...localAttendances };
          return (
            <>
              <HomeAlerts {...dashboard} />
              <MedicalFlagsBanner {...dashboard} />
              <TodayEvents {...dashboard} events={events} />
              {isAdmin && <SetupChecklist {...dashboard} />}
              <NotificationPermissionBanner />
              <DutyReminders />
              <RecentActivity {...dashboard} />
              {isAdmin && <AttendanceTrend />}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
