import { buildEvent } from '../entities/event';
import { DEFAULT_SETTINGS } from '../entities/organisation';
import { HOUR_MS } from '../time';
import { getDefaultStationEvent, listArrivingEntries, listOverfullGroups } from './station';

const buildEntry = (id, groupId, status) => ({
  id,
  participant: { id, archived: false, groupIds: [groupId] },
  attendance: status && { status },
});

describe('getDefaultStationEvent', () => {
  const events = [
    buildEvent({ id: 'first', startsAt: 9 * HOUR_MS, endsAt: 11 * HOUR_MS }),
    buildEvent({ id: 'second', startsAt: 11 * HOUR_MS, endsAt: 12 * HOUR_MS }),
  ];

  it.each([
    ['the next event before any opens', 7, 'first'],
    ['the only open event', 11.5, 'second'],
    ['undefined while two are open', 10.75, undefined],
    ['the last event after all have ended', 13, 'second'],
  ])('returns %s', (_case, hour, expectedId) => {
    expect(getDefaultStationEvent(events, DEFAULT_SETTINGS, hour * HOUR_MS)?.id).toBe(expectedId);
  });
});

describe('listArrivingEntries', () => {
  const event = buildEvent({ groupIds: ['juniors'] });
  const leo = buildEntry('leo', 'juniors');
  const ava = buildEntry('ava', 'nursery');

  it("leaves out a sibling outside the event's groups", () => {
    expect(listArrivingEntries([ava, leo], event)).toEqual([leo]);
  });

  it("includes a family that is wholly outside the event's groups", () => {
    expect(listArrivingEntries([ava], event)).toEqual([ava]);
  });

  it.each(['checked_in', 'checked_out'])('leaves out a sibling who is %s', status => {
    expect(listArrivingEntries([buildEntry('mia', 'juniors', status), leo], event)).toEqual([leo]);
  });
});

describe('listOverfullGroups', () => {
  const group = { id: 'nursery', capacity: 2 };
  const arrival = { groupIds: ['nursery'] };
  const room = {
    event: buildEvent({ id: 'event' }),
    groups: [group],
    attendances: [
      { ...arrival, eventId: 'event', status: 'checked_in' },
      { ...arrival, eventId: 'event', status: 'checked_out' },
      { ...arrival, eventId: 'other', status: 'checked_in' },
    ],
  };

  it('allows an arrival that reaches the capacity', () => {
    expect(listOverfullGroups([arrival], room)).toEqual([]);
  });

  it('counts siblings who arrive together', () => {
    expect(listOverfullGroups([arrival, arrival], room)).toEqual([{ group, count: 3 }]);
  });
});
