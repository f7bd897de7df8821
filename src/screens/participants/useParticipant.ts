import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { isRestricted } from '@kinlatch/domain/rules/collectors';
import type { ContactsView } from '@kinlatch/domain/rules/participant-contacts';
import type { QueryState } from '../../hooks/query-state';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useDocument } from '../../hooks/useFirestore';
import { useToday } from '../../hooks/useNow';
import { useOwnChildren } from '../../hooks/useOwnChildren';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';

/** A participant whom the user may see, or null. Available offline. A null `participantId` skips it. */
export function useParticipant(participantId: string | null): QueryState<Participant | null> {
  const { isStaff } = useSession();
  const roster = useRoster();
  const ownChildren = useOwnChildren();
  const cached = participantId === null ? undefined : roster.data?.participantsById[participantId];
  // A participant who was created a moment ago may not have reached the roster.
  const document = useDocument('participants', isStaff && !cached ? participantId : null);

  if (isStaff) {
    return cached ? { ...roster, data: cached } : document;
  }
  const children = ownChildren.data;
  return {
    ...ownChildren,
    data: children && (children.find(({ id }) => id === participantId) ?? null),
  };
}

/** Every contact and restriction of a participant. Undefined for a user who is not staff. */
export function useRosterContacts(participantId: string): ParticipantContacts | undefined {
  const { isStaff } = useSession();
  const contacts = useRoster().data?.contactsById[participantId];
  return isStaff ? contacts : undefined;
}

/** The guardians and emergency contacts that the user may see. Available offline. */
export function useContactsView(participantId: string): QueryState<ContactsView> {
  const { isStaff } = useSession();
  const roster = useRoster();
  const guardianView = useActionQuery(
    'getParticipantContacts',
    isStaff ? null : { participantId },
    { storageName: `participantContacts/${participantId}` },
  );
  return isStaff ? { ...roster, data: roster.data?.contactsById[participantId] } : guardianView;
}

export interface ParticipantRights {
  /** May edit every field, change guardians and archive. */
  canManage: boolean;
  /** May read medical notes, and edit the photo, health details and emergency contacts. */
  canEditCare: boolean;
}

/** Decides which controls to show. The server applies the same rules to each action. */
export function useParticipantRights({ id, guardianUserIds }: Participant): ParticipantRights {
  const { membership, userId, isAdmin } = useSession();
  const contacts = useRosterContacts(id);
  const today = useToday();
  if (contacts && isRestricted(contacts, { ...membership, name: membership.displayName }, today)) {
    return { canManage: false, canEditCare: false };
  }
  return { canManage: isAdmin, canEditCare: isAdmin || guardianUserIds.includes(userId) };
}
