import type { PickupContactList } from '@kinlatch/domain/entities/family';
import { haveCommonGuardian } from '@kinlatch/domain/rules/participant-contacts';
import { summarisePickupContacts } from '@kinlatch/domain/rules/pickup-contacts';
import { useCallback, useMemo } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useToday } from '../../hooks/useNow';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';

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
  const today = useToday();

  const isEditable = useCallback(
    (id: string) => isAdmin || (participantsById?.[id]?.guardianUserIds.includes(userId) ?? false),
    [isAdmin, participantsById, userId],
  );
  const data = useMemo(() => {
    if (!participantsById || !contactsById) {
      return undefined;
    }
    const ownContacts = contactsById[participantId];
    const records = Object.values(contactsById).flatMap(contacts => {
      const participant = participantsById[contacts.id];
      const isEditableSibling =
        ownContacts &&
        !participant?.archived &&
        isEditable(contacts.id) &&
        haveCommonGuardian(ownContacts.guardians, contacts.guardians);
      return participant && (contacts === ownContacts || isEditableSibling)
        ? [{ participant, contacts }]
        : [];
    });
    return summarisePickupContacts(records, today);
  }, [participantsById, contactsById, participantId, isEditable, today]);

  return isStaff
    ? { ...rosterQuery, data, canEdit: isEditable(participantId) }
    : { ...ownQuery, canEdit: true };
}
