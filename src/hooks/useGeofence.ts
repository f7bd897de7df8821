import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { hasGeofence, isInsideGeofence, listAwaitedChildren } from '@kinlatch/domain/rules/arrival';
import { isCheckInOpen } from '@kinlatch/domain/rules/event-schedule';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Position } from '../services/device/device-services';
import { useTodayEvents } from './useCurrentEvents';
import { useFamily } from './useFamily';
import { useIsAppActive } from './useIsAppActive';
import { useNow } from './useNow';
import { usePermission } from './usePermission';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';
import { useSession } from './useSession';

const NO_EVENT_IDS: string[] = [];

export function useIsGeofenceEnabled(): boolean {
  const { usesGeofence } = usePreferences().preferences;
  return usePermission('location').status === 'granted' && usesGeofence;
}

/** The events whose check-in is open now. */
export function useCheckInEvents(): OrgEvent[] {
  const { settings } = useSession().organisation;
  const now = useNow();
  return (useTodayEvents().data ?? []).filter(event => isCheckInOpen(event, settings, now));
}

/**
 * The ids of the events whose radius the phone is inside. The position is watched only in the
 * foreground while an open event awaits one of the user's children, and is never stored or sent.
 */
export function useArrivedEventIds(): string[] {
  const { location } = useServices();
  const isEnabled = useIsGeofenceEnabled();
  const isAppActive = useIsAppActive();
  const children = useFamily().data?.children ?? [];
  const watchedEvents = useCheckInEvents().filter(
    event => hasGeofence(event) && listAwaitedChildren(children, event).length > 0,
  );
  const [arrivedIds, setArrivedIds] = useState(NO_EVENT_IDS);

  const handlePosition = useEffectEvent((position: Position) =>
    setArrivedIds(previousIds => {
      const nextIds = watchedEvents
        .filter(event => isInsideGeofence(event, position, previousIds.includes(event.id)))
        .map(({ id }) => id);
      return shallowEqual(previousIds, nextIds) ? previousIds : nextIds;
    }),
  );

  // A new watch reports the current position, so a phone that is already inside a new geofence counts.
  const geofenceKey = watchedEvents
    .map(({ id, lat, lng, radiusM }) => [id, lat, lng, radiusM])
    .join();
  useEffect(() => {
    if (!isEnabled || !isAppActive || geofenceKey === '') {
      return undefined;
    }
    const stopWatching = location.watchPosition(position => handlePosition(position));
    return () => {
      stopWatching();
      setArrivedIds(NO_EVENT_IDS);
    };
  }, [location, isEnabled, isAppActive, geofenceKey]);

  return arrivedIds;
}
