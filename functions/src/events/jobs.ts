import { SETTING_LIMITS } from '@kinlatch/domain/contracts/organisations';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { EVENT_CLOSE_DELAY_MS } from '@kinlatch/domain/rules/event-schedule';
import { MINUTE_MS } from '@kinlatch/domain/time';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/process-documents';
import type { JobTable } from '../jobs/scheduled-job';
import { sendUnsentCancellations } from './notify-cancellation';
import { raiseOverdueAlerts } from './raise-overdue-alerts';
import { refreshStaleAttendances } from './refresh-attendances';
import { updateEventStatus } from './update-event-status';

async function updateEventStatuses(dependencies: Dependencies, now: number): Promise<void> {
  const updateStatus = (event: OrgEvent): Promise<void> =>
    updateEventStatus(dependencies, event, now);
  await processDocuments(
    dependencies,
    'events',
    {
      where: [
        ['status', '==', 'scheduled'],
        ['startsAt', '<=', now + SETTING_LIMITS.checkInOpensMin.max * MINUTE_MS],
      ],
    },
    updateStatus,
  );
  await processDocuments(
    dependencies,
    'events',
    {
      where: [
        ['status', '==', 'open'],
        ['endsAt', '<=', now - EVENT_CLOSE_DELAY_MS],
      ],
    },
    updateStatus,
  );
}

/** Covers what closing an event cannot: a cancelled event, and a check-in that synced after the close. */
async function detectOverduePickups(dependencies: Dependencies, now: number): Promise<void> {
  const processedEventKeys = new Set<string>();
  await processDocuments(
    dependencies,
    'attendances',
    {
      where: [
        ['status', '==', 'checked_in'],
        ['deletedAt', '==', null],
        ['eventEndsAt', '<=', now - EVENT_CLOSE_DELAY_MS],
      ],
    },
    async ({ orgId, eventId }) => {
      const eventKey = `${orgId}/${eventId}`;
      if (!processedEventKeys.has(eventKey)) {
        processedEventKeys.add(eventKey);
        await raiseOverdueAlerts(dependencies, { id: eventId, orgId }, now);
      }
    },
  );
}

/** Finishes the edits and cancellations that were too large for the transaction of their action. */
async function completeEventChanges(dependencies: Dependencies, now: number): Promise<void> {
  await processDocuments(
    dependencies,
    'events',
    { where: [['hasUnsentCancellations', '==', true]] },
    event => sendUnsentCancellations(dependencies, event, now),
  );
  await processDocuments(
    dependencies,
    'events',
    { where: [['hasStaleAttendances', '==', true]] },
    event => refreshStaleAttendances(dependencies, event, now),
  );
}

export const eventJobs = {
  updateEventStatuses: { intervalMinutes: 1, run: updateEventStatuses },
  detectOverduePickups: { intervalMinutes: 5, run: detectOverduePickups },
  completeEventChanges: { intervalMinutes: 1, run: completeEventChanges },
} satisfies JobTable;
