import type { ParsedInput } from '@kinlatch/domain/actions';
import { getAttendanceEvent } from '@kinlatch/domain/entities/attendance';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { OVERRIDE_REQUEST_LIFETIME_MS } from '@kinlatch/domain/entities/pickup';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { alertAdministrators } from '../alerts/alert-administrators';
import { getRequestedVisit } from './apply-override';
import { closeExpiredRequest, findPendingRequest, saveOverrideRequest } from './override-requests';

export async function requestOverride(
  context: ActionContext,
  input: ParsedInput<'requestOverride'>,
): Promise<void> {
  const { store, now } = context;
  const [record, existing] = await Promise.all([
    getRequestedVisit(context, input, now),
    store.get('overrideRequests', input.id),
  ]);
  await closeExpiredRequest(context, input.participantId);
  const pending = await findPendingRequest(context, input.participantId);
  if (pending) {
    throw new RefusalError('override_pending', `override request ${pending.id} is pending`);
  }
  // A request never changes, so an administrator approves exactly what they read.
  if (existing) {
    throw new RefusalError('override_request_closed', `id ${input.id} is of a closed request`);
  }

  const name = getFullName(record.participant);
  saveOverrideRequest(context, undefined, {
    ...input,
    orgId: context.orgId,
    participantName: name,
    requestedBy: context.userId,
    requestedByName: context.actorName,
    requestedAt: now,
    expiresAt: now + OVERRIDE_REQUEST_LIFETIME_MS,
    status: 'pending',
    closedAt: null,
    closedByName: null,
  });
  const parameters = { name, collectorName: input.collectorName, staffName: context.actorName };
  await alertAdministrators(context, record, {
    kind: 'override_request',
    event: getAttendanceEvent(record.attendance),
    subjectId: input.id,
    getText: ({ t }) => ({
      title: t('pickup.overrideRequested.title', parameters),
      body: t('pickup.overrideRequested.body', parameters),
    }),
  });
}
