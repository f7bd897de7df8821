import type { AlertResolution } from '@kinlatch/domain/entities/alert';
import {
  getOverrideRequestStatus,
  type OverrideRequest,
  type OverrideRequestStatus,
} from '@kinlatch/domain/entities/pickup';
import type { OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { resolveAlert } from '../alerts/alerts';
import { recordAudit } from '../audit/record-audit';

type ClosedStatus = Exclude<OverrideRequestStatus, 'pending'>;

const ALERT_RESOLUTIONS: Record<ClosedStatus, AlertResolution> = {
  approved: 'approved',
  declined: 'declined',
  cancelled: 'dismissed',
  expired: 'expired',
  released: 'released',
};

/** Writes a request with its audit entry and its entry in `pendingOverrides`. */
export function saveOverrideRequest(
  context: OrgContext,
  before: OverrideRequest | undefined,
  after: OverrideRequest,
): void {
  const { store, orgId } = context;
  const { id, participantId, participantName, expiresAt } = after;
  store.set('overrideRequests', after);
  if (after.status === 'pending') {
    store.set('pendingOverrides', { id: participantId, orgId, requestId: id, expiresAt });
  } else {
    store.delete('pendingOverrides', participantId);
  }
  recordAudit(context, {
    entityType: 'overrideRequest',
    entityId: id,
    entityName: participantName,
    participantIds: [participantId],
    before,
    after,
  });
}

/** The participant's request whose stored status is `pending`. It may be past `expiresAt`. */
export async function findPendingRequest(
  { store }: OrgContext,
  participantId: string,
): Promise<OverrideRequest | undefined> {
  const entry = await store.get('pendingOverrides', participantId);
  return entry && store.get('overrideRequests', entry.requestId);
}

/** Reads a request, refusing one that is closed or past `expiresAt`. */
export async function getOpenRequest(
  { store, now }: OrgContext,
  id: string,
): Promise<OverrideRequest> {
  const request = await store.getOrRefuse('overrideRequests', id);
  const status = getOverrideRequestStatus(request, now);
  if (status !== 'pending') {
    throw new RefusalError('override_request_closed', `override request ${id} is ${status}`);
  }
  return request;
}

export async function closeOverrideRequest(
  context: OrgContext,
  request: OverrideRequest,
  status: ClosedStatus,
): Promise<void> {
  saveOverrideRequest(context, request, {
    ...request,
    status,
    closedAt: context.now,
    closedByName: status === 'expired' ? null : context.actorName,
  });
  await resolveAlert(context, 'override_request', request.id, ALERT_RESOLUTIONS[status]);
}

/** Closes the participant's pending request if it is past `expiresAt`. */
export async function closeExpiredRequest(
  context: OrgContext,
  participantId: string,
): Promise<void> {
  const request = await findPendingRequest(context, participantId);
  if (request && getOverrideRequestStatus(request, context.now) === 'expired') {
    await closeOverrideRequest(context, request, 'expired');
  }
}
