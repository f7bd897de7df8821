import { buildAttendance } from '../entities/attendance';
import { HOUR_MS, MINUTE_MS } from '../time';
import {
  countAttendances,
  countExpected,
  getPickupDelay,
  listDelayedPickups,
  listRecentActivity,
} from './dashboard';

const ENDS_AT = 10 * HOUR_MS;
const event = { id: 'first', orgId: 'org', name: 'Early Club', startsAt: 0, endsAt: ENDS_AT };
const laterEvent = { ...event, id: 'second', endsAt: ENDS_AT + HOUR_MS };

const buildRecord = (id, fields = {}, atEvent = event) =>
  buildAttendance(atEvent, { id, groupIds: [] }, { status: 'checked_in', ...fields });

describe('countAttendances', () => {
  it('counts each status of one event', () => {
    const attendances = [
      buildRecord('a'),
      buildRecord('b'),
      buildRecord('c', { status: 'checked_out' }),
      buildRecord('d', { status: 'no_show' }),
      buildRecord('e', {}, laterEvent),
    ];
    expect(countAttendances(attendances, event.id)).toEqual({
      checkedInCount: 2,
      checkedOutCount: 1,
      noShowCount: 1,
    });
  });
});

describe('countExpected', () => {
  const participants = [
    { archived: false, groupIds: ['nursery', 'choir'] },
    { archived: false, groupIds: [] },
    { archived: true, groupIds: ['nursery'] },
  ];

  it('counts an unarchived member of several groups once', () => {
    expect(countExpected(participants, { groupIds: ['nursery', 'choir'] })).toBe(1);
  });

  it('counts every unarchived participant when groupIds is empty', () => {
    expect(countExpected(participants, { groupIds: [] })).toBe(2);
  });
});

describe('getPickupDelay', () => {
  it.each([
    [14, null],
    [15, 'late'],
    [119, 'late'],
    [120, 'overdue'],
  ])('%i minutes after the end returns %s', (minuteCount, expectedDelay) => {
    expect(getPickupDelay(buildRecord('a'), ENDS_AT + minuteCount * MINUTE_MS)).toBe(expectedDelay);
  });

  it('returns null after the release', () => {
    expect(
      getPickupDelay(buildRecord('a', { status: 'checked_out' }), ENDS_AT + HOUR_MS),
    ).toBeNull();
  });
});

describe('listDelayedPickups', () => {
  it('omits a participant who has stayed on for a later event', () => {
    const attendances = [buildRecord('a'), buildRecord('b'), buildRecord('b', {}, laterEvent)];
    expect(listDelayedPickups(attendances, ENDS_AT + 30 * MINUTE_MS)).toEqual([attendances[0]]);
  });
});

describe('listRecentActivity', () => {
  it('returns the latest check-ins and releases, newest first', () => {
    const attendances = [
      buildRecord('a', { checkedInAt: 2 }),
      buildRecord('b', { checkedInAt: 3 }),
      buildRecord('c', { checkedInAt: 1, checkedOutAt: 4, status: 'checked_out' }),
    ];
    expect(listRecentActivity(attendances, { since: 0, limit: 2 })).toEqual([
      attendances[2],
      attendances[1],
    ]);
  });

  it('omits no_show attendances and activity before since', () => {
    const attendances = [
      buildRecord('a', { status: 'no_show' }),
      buildRecord('b', { checkedInAt: 4 }),
    ];
    expect(listRecentActivity(attendances, { since: 5, limit: 2 })).toEqual([]);
  });
});
