import { DEFAULT_PREFERENCES } from '../entities/user';
import { MINUTE_MS } from '../time';
import { getNextDeliveryAt, isDeliverable } from './notifications';

const MUTED_PREFERENCES = {
  ...DEFAULT_PREFERENCES,
  notifyArrival: false,
  notifyDuty: false,
  notifyPickup: false,
  notifyGeneral: false,
};

describe('isDeliverable', () => {
  it.each([
    ['alert', 'participant', 'active'],
    ['general', 'invitation', 'invited'],
    ['pickup', 'pickupCode', 'invited'],
  ])('ignores preferences for kind %s with refType %s', (kind, refType, status) => {
    expect(isDeliverable({ kind, refType }, status, MUTED_PREFERENCES)).toBe(true);
  });

  it('is false for an invitation that was accepted meanwhile', () => {
    const invitation = { kind: 'general', refType: 'invitation' };
    expect(isDeliverable(invitation, 'active', DEFAULT_PREFERENCES)).toBe(false);
  });
});

describe('getNextDeliveryAt', () => {
  it('backs off, then returns null', () => {
    const delaysMs = [1, 2, 3, 4, 5, 6, 7].map(attemptCount => getNextDeliveryAt(attemptCount, 0));
    expect(delaysMs).toEqual([...[2, 5, 15, 60, 240, 720].map(count => count * MINUTE_MS), null]);
  });
});
