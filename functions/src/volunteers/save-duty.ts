import { isDeepStrictEqual } from 'node:util';
import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { MAX_DUTIES_PER_EVENT } from '@kinlatch/domain/contracts/volunteers';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { buildDuty, type Duty } from '@kinlatch/domain/entities/volunteers';
import { assignDuty, getNextSortIndex, reopenDuty } from '@kinlatch/domain/rules/duties';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { checkAssignments } from './check-assignments';
import { notifyAssignees } from './duty-notifications';
import { writeDuty } from './write-duty';

export function assertDutyCount(eventId: string, dutyCount: number): void {
  if (dutyCount > MAX_DUTIES_PER_EVENT) {
    throw new RefusalError(
      'too_many_duties',
      `event ${eventId} may have ${MAX_DUTIES_PER_EVENT} duties, received ${dutyCount}`,
    );
  }
}

async function buildNextDuty(
  { store }: ActionContext,
  event: OrgEvent,
  fields: Pick<Duty, 'id' | 'title' | 'teamId'>,
): Promise<Duty> {
  const siblings = await store.queryWithoutLock('duties', { where: [['eventId', '==', event.id]] });
  assertDutyCount(event.id, siblings.length + 1);
  return buildDuty(event, { ...fields, sortIndex: getNextSortIndex(siblings) });
}

export async function saveDuty(
  context: ActionContext,
  { eventId, userId, ...fields }: ParsedInput<'saveDuty'>,
): Promise<ActionOutput<'saveDuty'>> {
  const { store, now } = context;
  const [event, existing] = await Promise.all([
    store.getOrRefuse('events', eventId),
    store.get('duties', fields.id),
    fields.teamId !== null && store.getOrRefuse('teams', fields.teamId),
  ]);
  if (event.cancelledAt !== null) {
    throw new RefusalError('duty_cancelled', `event ${eventId} is cancelled`);
  }
  if (existing && existing.eventId !== eventId) {
    throw new RefusalError(
      'invalid_input',
      `duty ${existing.id} belongs to event ${existing.eventId}, received eventId ${eventId}`,
    );
  }
  const edited = existing
    ? { ...existing, ...fields }
    : await buildNextDuty(context, event, fields);

  if (userId === edited.userId) {
    if (!isDeepStrictEqual(existing, edited)) {
      writeDuty(context, existing, edited);
      notifyAssignees(context, 'changed', [edited]);
    }
    return { warnings: [] };
  }

  const reassigned = userId === null ? reopenDuty(edited) : assignDuty(edited, userId, now);
  const warnings = await checkAssignments(context, [reassigned]);
  writeDuty(context, existing, reassigned);
  notifyAssignees(context, 'removed', existing ? [existing] : []);
  notifyAssignees(context, 'assigned', [reassigned]);
  return { warnings };
}
