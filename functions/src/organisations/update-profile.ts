import type { ParsedInput } from '@kinlatch/domain/actions';
import type { CollectorRecord } from '@kinlatch/domain/entities/contacts';
import type { Membership } from '@kinlatch/domain/entities/membership';
import { type Collector, isPickupContact } from '@kinlatch/domain/rules/collectors';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { listLinkedContacts, updateLinkedContacts } from '../contacts/update-linked-contacts';
import { saveMembership } from '../members/ensure-membership';
import { applyPhotoChange } from '../photos/apply-photo-change';
import { linkRestrictionsToCaller } from './preserve-restrictions';

/** A photo that a guardian or an administrator put on the record stays, because staff identify the collector by it. */
function getRecordChanges(
  record: Collector,
  before: Membership,
  after: Membership,
): Partial<CollectorRecord> {
  if (isPickupContact(record) && !record.isAccepted) {
    return {};
  }
  const followsMemberPhoto = record.photoId === null || record.photoId === before.photoId;
  return {
    ...(after.displayName !== before.displayName && { name: after.displayName }),
    ...(after.phone !== before.phone && after.phone !== null && { phone: after.phone }),
    ...(followsMemberPhoto && { photoId: after.photoId }),
  };
}

export async function updateProfile(
  context: ActionContext,
  { displayName, phone, photo }: ParsedInput<'updateProfile'>,
): Promise<void> {
  const { membership: before, userId } = context;
  const removesPhone = phone === null && before.phone !== null;
  if (removesPhone && (await listLinkedContacts(context, userId)).length > 0) {
    throw new RefusalError(
      'own_phone_required',
      `phone must not be null while user ${userId} is a guardian or pickup contact`,
    );
  }
  if (displayName !== before.displayName || phone !== before.phone) {
    await linkRestrictionsToCaller(context);
  }
  const subject = { subjectType: 'member', subjectId: userId } as const;
  const photoId = await applyPhotoChange(context, subject, before.photoId, photo);
  const after = { ...before, displayName, phone, photoId };
  saveMembership(context, before, after);
  await updateLinkedContacts(context, userId, record => getRecordChanges(record, before, after));
}
