import { getNotificationId } from '@kinlatch/domain/entities/notification';
import { getArrivalIdPrefix } from '@kinlatch/domain/rules/arrival';
import { getStartOfDay } from '@kinlatch/domain/time';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../redux/base-api';
import { useAction } from './useAction';
import { useFamilyPolling, useIsCollector } from './useFamily';
import { useCollection } from './useFirestore';
import { useArrivedEventIds } from './useGeofence';
import { useInbox } from './useInbox';
import { useIsOnline } from './useIsOnline';
import { useToday } from './useNow';
import { useOwnChildren } from './useOwnChildren';
import { usePermission } from './usePermission';
import { usePreferences } from './usePreferences';
import { useSession } from './useSession';

/** The rules read one document for each id in the query and one for the membership, and may read 10. */
const MAX_OBSERVED_CHILDREN = 9;

/**
 * Reloads, and thereby stores, the passes when a child, an attendance or the inbox changes.
 * Every check-in and release also notifies the guardians, which covers any further children.
 */
function usePassSync(): void {
  const dispatch = useDispatch();
  const { timezone } = useSession().organisation;
  const isCollector = useIsCollector();
  const today = useToday();
  const ownChildren = useOwnChildren().data;
  const childIds = (ownChildren ?? []).slice(0, MAX_OBSERVED_CHILDREN).map(({ id }) => id);
  const attendances = useCollection(
    'attendances',
    childIds.length === 0
      ? null
      : {
          where: [
            ['participantId', 'in', childIds],
            ['eventEndsAt', '>=', getStartOfDay(today, timezone)],
          ],
        },
  ).data;
  const notificationIds = useInbox().data?.map(({ id }) => id);
  useFamilyPolling();

  const sourceKey = JSON.stringify([today, ownChildren, attendances, notificationIds]);
  useEffect(() => {
    // Unlike a refetch, an invalidation is not dropped while an earlier request is in flight.
    if (isCollector) {
      dispatch(baseApi.util.invalidateTags(['ActionQuery']));
    }
  }, [dispatch, isCollector, sourceKey]);
}

/** Tells the server, which creates the one reminder, that the phone is inside an event's radius. */
function useArrivalReport(): void {
  const { userId } = useSession();
  const { notifyArrival } = usePreferences().preferences;
  const { run } = useAction('reportArrival');
  const isOnline = useIsOnline();
  const notifications = useInbox().data;
  const eventId = useArrivedEventIds().find(arrivedId =>
    notifications?.every(
      ({ id }) => id !== getNotificationId(getArrivalIdPrefix(arrivedId), userId),
    ),
  );

  useEffect(() => {
    if (eventId !== undefined && notifyArrival && isOnline) {
      void run({ eventId });
    }
  }, [run, eventId, notifyArrival, isOnline]);
}

/** Clears `usesGeofence` once the permission is gone, so that the server reminds the parent when check-in opens. */
function useGeofencePreferenceSync(): void {
  const { preferences, updatePreferences } = usePreferences();
  const { status } = usePermission('location');
  const hasLostPermission = preferences.usesGeofence && status !== null && status !== 'granted';
  useEffect(() => {
    if (hasLostPermission) {
      void updatePreferences({ usesGeofence: false });
    }
  }, [updatePreferences, hasLostPermission]);
}

export function useFamilySync(): void {
  usePassSync();
  useArrivalReport();
  useGeofencePreferenceSync();
}
