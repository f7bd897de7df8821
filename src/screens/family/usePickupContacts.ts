import { buildEmptyContacts } from '@kinlatch/domain/entities/contacts';
import type { PickupContactList } from '@kinlatch/domain/entities/family';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { summarisePickupContacts } from '@kinlatch/domain/rules/pickup-contacts';
import type { QueryState } from '../../hooks/query-state';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useToday } from '../../hooks/useNow';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { useSiblings } from '../../hooks/useSiblings';

/** The pickup contacts of the user's own children. Available offline. */
export function useOwnPickupContacts(isEnabled = true): QueryState<PickupContactList> {
  return useActionQuery('getPickupContacts', isEnabled ? {} : null, {
    storageName: 'pickupContacts',
  });
}

/** The pickup contacts of a participant and of the siblings that the user may edit. Staff read them from the roster. */
export function usePickupContacts(
  participantId: string,
): QueryState<PickupContactList> & { canEdit: boolean } {
  const { userId, isAdmin, isStaff } = useSession();
  const ownQuery = useOwnPickupContacts(!isStaff);
  const rosterQuery = useRoster();
  const { participantsById, contactsById } = rosterQuery.data ?? {};
  const siblings = useSiblings(participantId);
  const today = useToday();

  const isEditable = ({ guardianUserIds }: Participant): boolean =>
    isAdmin || guardianUserIds.includes(userId);

  if (!isStaff) {
    return { ...ownQuery, canEdit: true };
  }
  const participant = participantsById?.[participantId];
  if (!participant) {
    return { ...rosterQuery, data: undefined, canEdit: false };
  }
  const records = [participant, ...siblings.filter(isEditable)].map(child => ({
    participant: child,
    contacts: contactsById?.[child.id] ?? buildEmptyContacts(child.orgId, child.id),
  }));
  return {
    ...rosterQuery,
    data: summarisePickupContacts(records, today),
    canEdit: isEditable(participant),
  };
}
