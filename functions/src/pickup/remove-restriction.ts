import type { ParsedInput } from '@kinlatch/domain/actions';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { applyPhotoChange } from '../photos/apply-photo-change';
import { saveRestrictedContacts } from './save-restricted-contacts';

/** The pickup contacts that the restriction deactivated stay inactive. */
export async function removeRestriction(
  context: ActionContext,
  { id, participantId }: ParsedInput<'removeRestriction'>,
): Promise<void> {
  const { participant, contacts } = await getAccessibleParticipant(context, participantId, [
    'admin',
  ]);
  const before = contacts.restrictions.find(restriction => restriction.id === id);
  if (!before) {
    throw new RefusalError('not_found', `participant ${participantId} has no restriction ${id}`);
  }
  const subject = { subjectType: 'restriction', subjectId: participantId } as const;
  await applyPhotoChange(context, subject, before.photoId, { kind: 'remove' });
  await saveRestrictedContacts(context, {
    ...contacts,
    restrictions: contacts.restrictions.filter(restriction => restriction !== before),
  });
  recordAudit(context, {
    entityType: 'restriction',
    entityId: id,
    entityName: getFullName(participant),
    participantIds: [participantId],
    before,
  });
}
