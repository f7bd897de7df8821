import { getFullName, type Group, type Participant } from '@kinlatch/domain/entities/participant';
import type {
  ChildDetails,
  ImportedAdult,
  ImportedChild,
} from '@kinlatch/domain/entities/roster-import';
import { groupByKey, isPresent } from '@kinlatch/domain/lists';
import { listActiveRestrictions } from '@kinlatch/domain/rules/collectors';
import { getNameKey } from '@kinlatch/domain/text';
import type { ActionContext } from '../actions/context';
import { hasParticipantAccess, type ParticipantRecord } from '../contacts/participant-access';
import { computeHmac } from '../crypto';
import { readMedicalNotes } from '../participants/medical-notes';
import { getStoredDetails } from './child-details';
import { createRestrictionMatcher, type MembersByEmail } from './restriction-matcher';

/** A participant on the roster, or one that an earlier row of the file creates. */
export interface KnownChild {
  id: string;
  childKey: string;
  rowNumber: number | null;
  blocker: 'archived' | 'unavailable' | null;
  details: ChildDetails;
}

export interface RosterIndex {
  childrenById: Map<string, KnownChild>;
  childrenByKey: Map<string, KnownChild[]>;
  members: MembersByEmail;
  /** Matches the restrictions of every participant, so that one also protects a new sibling. */
  isRestricted: (adult: ImportedAdult) => boolean;
  deriveParticipantId: (child: ImportedChild) => string;
}

export function getChildKey(
  child: Pick<Participant, 'firstName' | 'lastName' | 'birthDate'>,
): string {
  return `${child.birthDate} ${getNameKey(getFullName(child))}`;
}

/** Why the caller's import may not change this participant. */
export function getImportBlocker(
  context: ActionContext,
  { participant, contacts }: ParticipantRecord,
): KnownChild['blocker'] {
  if (!hasParticipantAccess(context, contacts, ['admin'])) {
    return 'unavailable';
  }
  return participant.archived ? 'archived' : null;
}

export async function loadRosterIndex(
  context: ActionContext,
  groups: readonly Group[],
): Promise<RosterIndex> {
  const { store, orgId, today, dependencies } = context;
  const [participants, contactsList, memberships] = await Promise.all([
    store.query('participants'),
    store.query('participantContacts'),
    store.query('memberships', { where: [['orgId', '==', orgId]] }),
  ]);
  const contactsById = new Map(contactsList.map(contacts => [contacts.id, contacts]));
  const members = new Map(memberships.map(member => [member.email, member]));

  async function loadKnownChild(participant: Participant): Promise<KnownChild | undefined> {
    const contacts = contactsById.get(participant.id);
    const notes = participant.hasMedicalNotes
      ? await readMedicalNotes(context, participant.id)
      : '';
    return (
      contacts && {
        id: participant.id,
        childKey: getChildKey(participant),
        rowNumber: null,
        blocker: getImportBlocker(context, { participant, contacts }),
        details: getStoredDetails({ participant, contacts }, groups, notes),
      }
    );
  }
  const children = (await Promise.all(participants.map(loadKnownChild))).filter(isPresent);

  return {
    childrenById: new Map(children.map(child => [child.id, child])),
    childrenByKey: groupByKey(children, ({ childKey }) => childKey),
    members,
    isRestricted: createRestrictionMatcher(
      contactsList.flatMap(contacts => listActiveRestrictions(contacts, today)),
      members,
    ),
    deriveParticipantId(child) {
      const identity = [orgId, getChildKey(child), child.guardians[0]?.phone].join();
      return computeHmac(dependencies.secrets, 'import', identity).toString('hex', 0, 16);
    },
  };
}
