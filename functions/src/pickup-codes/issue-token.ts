import type { CollectorRecord } from '@kinlatch/domain/entities/contacts';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import {
  getPickupCodeId,
  type PickupCode,
  type TokenEndReason,
} from '@kinlatch/domain/entities/pickup';
import { getCodeExpiresAt } from '@kinlatch/domain/rules/event-schedule';
import type { OrgContext } from '../actions/context';
import { computeHash } from '../crypto';
import { createNotifications } from '../notifications/create-notifications';
import { derivePin, generateToken, hashPin } from './code-secrets';

export interface TokenRequest {
  event: OrgEvent;
  collector: CollectorRecord;
  collectorId: string;
  attendanceIds: string[];
  /** The collector's existing code for the event, whose token ends. */
  previous: PickupCode | undefined;
}

function getEndReason(code: PickupCode): TokenEndReason {
  if (code.usedAt !== null) {
    return 'used';
  }
  return code.attendanceIds.length === 0 ? 'revoked' : 'replaced';
}

/** Stores the collector's code with a new token and PIN. A collector who is invited but has not joined gets it by email. */
export function issueToken(
  context: OrgContext,
  { event, collector, collectorId, attendanceIds, previous }: TokenRequest,
): PickupCode {
  const { organisation, now } = context;
  const { secrets } = context.dependencies;
  const id = getPickupCodeId(event.id, collectorId);
  const qrToken = generateToken(secrets);
  const code: PickupCode = {
    id,
    orgId: context.orgId,
    eventId: event.id,
    collectorId,
    collectorUserId: collector.userId,
    collectorName: collector.name,
    attendanceIds,
    revokedAttendanceIds: [],
    qrToken,
    pinHash: hashPin(secrets, id, derivePin(secrets, qrToken)),
    tokenHashes: [...(previous?.tokenHashes ?? []), computeHash(qrToken)],
    tokenEndReasons: previous
      ? { ...previous.tokenEndReasons, [computeHash(previous.qrToken)]: getEndReason(previous) }
      : {},
    failedTries: 0,
    releaseCount: 0,
    lockedAt: null,
    issuedAt: now,
    expiresAt: getCodeExpiresAt(now, event, organisation.settings),
    usedAt: null,
  };
  context.store.set('pickupCodes', code);

  if (collector.userId !== null && collector.memberStatus === 'invited') {
    const parameters = { eventName: event.name, organisationName: organisation.name };
    createNotifications(context, {
      userIds: [collector.userId],
      kind: 'pickup',
      refType: 'pickupCode',
      refId: id,
      isUrgent: true,
      // One email for each transaction, however many siblings cause a new token in it.
      idPrefix: `pass_${event.id}_${now}`,
      getText: ({ t }) => ({
        title: t('pickup.passIssued.title', parameters),
        body: t('pickup.passIssued.body', parameters),
      }),
    });
  }
  return code;
}
