import { randomUUID } from 'node:crypto';
import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { MAX_COPIED_DUTIES } from '@kinlatch/domain/contracts/volunteers';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { buildDuty, type Duty } from '@kinlatch/domain/entities/volunteers';
import {
  assignDuty,
  getNextSortIndex,
  listCopyTargets,
  listMissingDuties,
  reopenDuty,
  sortDuties,
} from '@kinlatch/domain/rules/duties';
import {
  getDutyDates,
  isFreeToServe,
  listAssignmentIssues,
} from '@kinlatch/domain/rules/duty-assignment';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { loadAssigneeSchedules } from './check-assignments';
import { notifyAssignees } from './duty-notifications';
import { loadDutiesByEvent } from './load-duties-by-event';
import { assertDutyCount } from './save-duty';
import { writeDuty } from './write-duty';

/** Builds the duties that each target lacks, so that a repeated copy adds nothing. */
async function buildCopies(
  context: ActionContext,
  sourceDuties: Duty[],
  targets: OrgEvent[],
): Promise<Duty[]> {
  const dutiesByEventId = await loadDutiesByEvent(context, targets);
  return targets.flatMap(event => {
    const existing = dutiesByEventId.get(event.id) ?? [];
    const missing = listMissingDuties(sourceDuties, existing);
    assertDutyCount(event.id, existing.length + missing.length);
    return missing.map(({ title, teamId, userId }, index) => {
      const sortIndex = getNextSortIndex(existing) + index;
      const copy = buildDuty(event, { id: randomUUID(), title, teamId, sortIndex });
      return userId === null ? copy : assignDuty(copy, userId, context.now);
    });
  });
}

async function reopenConflictingCopies(context: ActionContext, copies: Duty[]): Promise<Duty[]> {
  const schedules = await loadAssigneeSchedules(context, copies);
  return copies.map(copy => {
    const schedule = copy.userId === null ? undefined : schedules.get(copy.userId);
    const dates = getDutyDates(copy, context.organisation.timezone);
    return schedule && isFreeToServe(listAssignmentIssues(schedule, copy, dates))
      ? copy
      : reopenDuty(copy);
  });
}

export async function copyDuties(
  context: ActionContext,
  { eventId, eventCount, keepsAssignees }: ParsedInput<'copyDuties'>,
): Promise<ActionOutput<'copyDuties'>> {
  const { store, now } = context;
  const [source, duties] = await Promise.all([
    store.getOrRefuse('events', eventId),
    store.query('duties', { where: [['eventId', '==', eventId]] }).then(sortDuties),
  ]);
  if (source.seriesId === null) {
    throw new RefusalError('invalid_input', `event ${eventId} has no seriesId`);
  }
  const seriesEvents = await store.query('events', {
    where: [['seriesId', '==', source.seriesId]],
  });
  const targets = listCopyTargets(source, seriesEvents, now).slice(0, eventCount ?? Infinity);
  if (targets.length * duties.length > MAX_COPIED_DUTIES) {
    throw new RefusalError(
      'copy_too_large',
      `${duties.length} duties for ${targets.length} events exceed ${MAX_COPIED_DUTIES} copies`,
    );
  }

  const sourceDuties = keepsAssignees ? duties : duties.map(reopenDuty);
  const copies = await reopenConflictingCopies(
    context,
    await buildCopies(context, sourceDuties, targets),
  );
  copies.forEach(copy => writeDuty(context, undefined, copy));
  notifyAssignees(context, 'assigned', copies);
  return { dutyCount: copies.length };
}
