import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { hasParticipantAccess } from '../contacts/participant-access';
import { isAuthorisedCaller } from './collector-access';

/** Serves what firestore.rules cannot: a child's photo to a valid pickup contact, and a joined contact's photo to a guardian. */
export async function getFamilyPhoto(
  context: ActionContext,
  { participantId, photoId }: ParsedInput<'getFamilyPhoto'>,
): Promise<ActionOutput<'getFamilyPhoto'>> {
  const [participant, contacts] = await Promise.all([
    context.store.getOrRefuse('participants', participantId),
    context.store.getOrRefuse('participantContacts', participantId),
  ]);
  const isAllowed =
    participant.photoId === photoId
      ? isAuthorisedCaller(context, contacts)
      : hasParticipantAccess(context, contacts, ['guardian']) &&
        contacts.pickupContacts.some(contact => contact.photoId === photoId);
  if (!isAllowed) {
    throw new RefusalError('forbidden', `user ${context.userId} may not read photo ${photoId}`);
  }
  const { jpegBase64 } = await context.store.getOrRefuse('photos', photoId);
  return { jpegBase64 };
}
