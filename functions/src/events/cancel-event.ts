import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { applyEventChanges, type EventChange } from './apply-event-changes';
import { auditEvent } from './audit-event';
import { notifyCancellation } from './notify-cancellation';
import { listEventsInScope, listSeriesEvents } from './series';

/** Check-ins and pickup codes stay as they are, so that every participant who is present can be released. */
export async function cancelEvent(
  context: ActionContext,
  { eventId, scope }: ParsedInput<'cancelEvent'>,
): Promise<void> {
  const { store, now } = context;
  const event = await store.getOrRefuse('events', eventId);
  const events = listEventsInScope(await listSeriesEvents(store, event), event, scope);
  const changes = events.map((before): EventChange => ({
    before,
    after: { ...before, status: 'cancelled', cancelledAt: now },
  }));
  const [firstChange] = changes;
  if (!firstChange) {
    return;
  }
  await applyEventChanges(context, changes);
  await notifyCancellation(context, events);
  auditEvent(context, firstChange, events.length > 1 ? { eventCount: events.length } : {});
}
