import type { Guardianship } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { haveCommonGuardian } from '@kinlatch/domain/rules/participant-contacts';
import { useMemo } from 'react';
import { useRoster } from './useRoster';

/** The unarchived participants who share a guardian with `participantId`. For staff only. */
export function useSiblings(participantId: string): Participant[] {
  const { participants, contactsById } = useRoster().data ?? {};
  return useMemo(() => {
    const getGuardians = (id: string): Guardianship[] => contactsById?.[id]?.guardians ?? [];
    return (participants ?? []).filter(
      ({ id, archived }) =>
        id !== participantId &&
        !archived &&
        haveCommonGuardian(getGuardians(participantId), getGuardians(id)),
    );
  }, [participants, contactsById, participantId]);
}
