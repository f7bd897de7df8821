import { isPresent, removeDuplicates, sortByKey } from '@kinlatch/domain/lists';
import { listCollectors } from '@kinlatch/domain/rules/collectors';
import { getRestrictionPhotoId } from '@kinlatch/domain/rules/restrictions';
import { useEffect } from 'react';
import { prefetchPhotos } from '../services/photos/photo-cache';
import { useGroupFilter } from './useGroupFilter';
import { useIsOnline } from './useIsOnline';
import { type Roster, useRoster } from './useRoster';
import { useScope } from './useScope';
import { useServices } from './useServices';

/** In order of priority: every restricted person, then each participant of `groupId` with their collectors. */
function listPickupPhotoIds(
  { attendances, participantsById, contactsById }: Roster,
  groupId: string | null,
): string[] {
  const visits = sortByKey(
    attendances.filter(({ status }) => status === 'checked_in'),
    ({ checkedInAt }) => checkedInAt ?? 0,
  );
  const restrictionPhotoIds = visits
    .map(({ participantId }) => contactsById[participantId])
    .filter(isPresent)
    .flatMap(contacts => contacts.restrictions.map(item => getRestrictionPhotoId(contacts, item)));
  const familyPhotoIds = visits
    .filter(({ groupIds }) => groupId === null || groupIds.includes(groupId))
    .flatMap(({ participantId }) => {
      const contacts = contactsById[participantId];
      return [participantsById[participantId], ...(contacts ? listCollectors(contacts) : [])];
    })
    .map(person => person?.photoId);
  return removeDuplicates([...restrictionPhotoIds, ...familyPhotoIds].filter(isPresent));
}

/** Keeps the photos that an offline override or roll call needs on a staff phone. */
export function usePickupPhotoSync(): void {
  const services = useServices();
  const scope = useScope();
  const isOnline = useIsOnline();
  const { data: roster } = useRoster();
  const [groupId] = useGroupFilter();

  useEffect(() => {
    if (!roster || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    void prefetchPhotos(services, scope, listPickupPhotoIds(roster, groupId), controller.signal);
    return () => controller.abort();
  }, [services, scope, isOnline, roster, groupId]);
}
