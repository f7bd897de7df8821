import type { ParsedInput } from '@kinlatch/domain/actions';
import type { PickupVerification } from '@kinlatch/domain/contracts/pickup-verification';
import { isPickupContact } from '@kinlatch/domain/rules/collectors';
import { summariseRestrictions } from '@kinlatch/domain/rules/restrictions';
import type { ActionContext } from '../actions/context';
import type { DocumentStore } from '../store/document-store';
import { authorisePickup, prefetchCredential } from './authorise-pickup';
import { toParticipantReference } from './pickup-refusal';

type Input = ParsedInput<'verifyPickup'>;

export async function verifyPickup(
  context: ActionContext,
  { credential }: Input,
): Promise<PickupVerification> {
  const { allowed, denied } = await authorisePickup(context, credential);
  // Each sibling has their own record of the collector, and only some may have a photo.
  const { collector } = allowed.find(record => record.collector.photoId !== null) ?? allowed[0];
  return {
    collector: {
      name: collector.name,
      relation: collector.relation,
      photoId: collector.photoId,
      validTo: isPickupContact(collector) ? collector.validTo : null,
    },
    participants: allowed.map(record => ({
      ...toParticipantReference(record),
      lastName: record.participant.lastName,
      photoId: record.participant.photoId,
      groupIds: record.attendance.groupIds,
      checkedInAt: record.attendance.checkedInAt,
      restrictions: summariseRestrictions(record.contacts, context.today),
    })),
    deniedParticipants: denied.map(toParticipantReference),
  };
}

verifyPickup.prefetch = (store: DocumentStore, { credential }: Input): Promise<unknown> =>
  prefetchCredential(store, credential);
