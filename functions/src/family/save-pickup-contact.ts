import { isDeepStrictEqual } from 'node:util';
import type { ParsedInput } from '@kinlatch/domain/actions';
import type { PickupContact } from '@kinlatch/domain/entities/contacts';
import type { Membership } from '@kinlatch/domain/entities/membership';
import { isPresent } from '@kinlatch/domain/lists';
import {
  getMemberIdentity,
  isRestricted,
  type PersonIdentity,
} from '@kinlatch/domain/rules/collectors';
import type { PhotoChange } from '@kinlatch/domain/schemas/fields';
import { isSameName } from '@kinlatch/domain/text';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { listPresentEventIds } from '../attendance/presence';
import type { ParticipantRecord } from '../contacts/participant-access';
import { applyPhotoChange } from '../photos/apply-photo-change';
import { loadCollectorCodes } from '../pickup-codes/code-coverage';
import { issueToken } from '../pickup-codes/issue-token';
import {
  applyContactChanges,
  type ContactChange,
  findPickupContact,
  getEditableRecords,
  listRemovals,
} from './contact-changes';
import { linkMember } from './link-member';

type Input = ParsedInput<'savePickupContact'>;

/** Checks the stored record too, so that editing a restricted contact cannot detach them from the restriction. */
function assertUnrestricted(
  { today }: ActionContext,
  record: ParticipantRecord,
  { id, name, phone }: Input,
  member: Membership | null,
): void {
  const { contacts } = record;
  const identities = [
    { name, phone, userId: null },
    member && getMemberIdentity(member),
    findPickupContact(record, id),
  ];
  if (identities.some(identity => identity && isRestricted(contacts, identity, today))) {
    throw new RefusalError(
      'contact_restricted',
      `pickup contact ${id} cannot be saved for participant ${contacts.id}`,
    );
  }
}

/** A photo belongs to one participant, so a sibling who gains an existing contact gets a copy. */
async function getPhotoCopy(
  { store }: ActionContext,
  storedContacts: readonly PickupContact[],
): Promise<PhotoChange> {
  const photoId = storedContacts.map(contact => contact.photoId).find(isPresent);
  const photo = photoId === undefined ? undefined : await store.get('photos', photoId);
  return photo ? { kind: 'replace', jpegBase64: photo.jpegBase64 } : null;
}

function isSamePerson(first: PersonIdentity, second: PersonIdentity): boolean {
  return (
    first.userId === second.userId &&
    first.phone === second.phone &&
    isSameName(first.name, second.name)
  );
}

/** Whoever changes who may collect, or when, becomes `addedBy`: restricting them later deactivates the contact. */
function getAddedBy(previous: PickupContact | undefined, contact: PickupContact): string {
  const isSameAuthorisation =
    previous?.active &&
    isSamePerson(previous, contact) &&
    previous.validFrom === contact.validFrom &&
    previous.validTo === contact.validTo;
  return isSameAuthorisation ? previous.addedBy : contact.addedBy;
}

/** A linked contact keeps their `collectorId` under a new name or phone, so their token is replaced explicitly. */
async function replaceLinkedTokens(context: ActionContext, change: ContactChange): Promise<void> {
  const { contact, previous, participant } = change;
  if (!previous?.userId || previous.userId !== contact.userId || isSamePerson(previous, contact)) {
    return;
  }
  const contacts = await context.store.getOrRefuse('participantContacts', participant.id);
  const eventIds = await listPresentEventIds(context, participant.id);
  for (const event of await context.store.getMany('events', eventIds)) {
    const codes = await loadCollectorCodes(context, event.id, contacts);
    const held = codes.find(({ collectorId }) => collectorId === contact.userId);
    if (held?.isAuthorised && held.code) {
      const { attendanceIds } = held.code;
      issueToken(context, { ...held, event, attendanceIds, previous: held.code });
    }
  }
}

export async function savePickupContact(context: ActionContext, input: Input): Promise<void> {
  const { participantId, otherParticipantIds, removedParticipantIds, photo, ...details } = input;
  const savedIds = [participantId, ...(otherParticipantIds ?? [])];
  const removedIds = (removedParticipantIds ?? []).filter(id => !savedIds.includes(id));
  const [records, removedRecords] = await Promise.all([
    getEditableRecords(context, savedIds),
    getEditableRecords(context, removedIds),
  ]);
  const storedContacts = [...records, ...removedRecords]
    .map(record => findPickupContact(record, input.id))
    .filter(isPresent);
  const member = await linkMember(context, input, storedContacts);

  const changes: ContactChange[] = [];
  for (const record of records) {
    assertUnrestricted(context, record, input, member);
    const previous = findPickupContact(record, input.id);
    const submitted: PickupContact = {
      ...details,
      userId: member?.userId ?? null,
      memberStatus: member?.status ?? null,
      active: true,
      addedBy: context.userId,
      isAccepted: storedContacts.some(
        stored => stored.isAccepted && stored.userId === member?.userId,
      ),
      photoId: await applyPhotoChange(
        context,
        { subjectType: 'contact', subjectId: record.participant.id },
        previous?.photoId ?? null,
        photo ?? (previous ? null : await getPhotoCopy(context, storedContacts)),
      ),
    };
    const contact = { ...submitted, addedBy: getAddedBy(previous, submitted) };
    if (!isDeepStrictEqual(contact, previous)) {
      changes.push({ ...record, kind: previous ? 'changed' : 'added', contact, previous });
    }
  }

  await applyContactChanges(context, [...changes, ...listRemovals(removedRecords, input.id)]);
  for (const change of changes) {
    await replaceLinkedTokens(context, change);
  }
}
