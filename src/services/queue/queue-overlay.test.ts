import { buildAttendance } from '@kinlatch/domain/entities/attendance';
import { DAY_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { applyQueue, listSettledItems } from './queue-overlay';

const event = { id: 'event', orgId: 'org', name: 'Sunday School', startsAt: 0, endsAt: DAY_MS };
const participant = { id: 'mia', groupIds: [] };
const target = { eventId: 'event', participantIds: ['mia'] };

const checkInItem = {
  action: 'checkInParticipants',
  input: { ...target, deviceCheckedInAt: 100 },
  queuedAt: 100,
  status: 'pending',
};
const undoItem = { action: 'undoCheckIn', input: target, queuedAt: 200, status: 'pending' };
const overrideItem = {
  action: 'overrideRelease',
  input: { eventId: 'event', participantId: 'mia', collectorName: 'Rosa', deviceReleasedAt: 300 },
  status: 'pending',
};
const markAccepted = item => ({ ...item, status: 'accepted', acceptedAt: 400 });

function buildSource(attendanceFields) {
  return {
    attendancesById: attendanceFields
      ? { event_mia: buildAttendance(event, participant, attendanceFields) }
      : {},
    participantsById: { mia: participant },
    events: [event],
    member: { userId: 'sam', displayName: 'Sam' },
  };
}

const getLocalAttendance = (items, attendanceFields) =>
  applyQueue(items, buildSource(attendanceFields)).event_mia;

describe('applyQueue', () => {
  it('shows a pending check-in as checked in and unsynced', () => {
    expect(getLocalAttendance([checkInItem])).toMatchObject({
      status: 'checked_in',
      checkedInAt: 100,
      syncedAt: null,
    });
  });

  it('shows an accepted check-in before the roster has it', () => {
    expect(getLocalAttendance([markAccepted(checkInItem)])).toMatchObject({
      status: 'checked_in',
      syncedAt: 400,
    });
  });

  it('omits a refused check-in', () => {
    expect(getLocalAttendance([{ ...checkInItem, status: 'refused' }])).toBeUndefined();
  });

  it('does not reopen a visit that was released after the check-in', () => {
    const released = { status: 'checked_out', checkedInAt: 90, checkedOutAt: 500 };
    expect(getLocalAttendance([checkInItem], released)).toMatchObject(released);
  });

  it('removes a check-in that has a queued undo', () => {
    const stored = { status: 'checked_in', checkedInAt: 100, checkedInBy: 'sam' };
    expect(getLocalAttendance([undoItem], stored)).toBeUndefined();
  });

  it("keeps another user's check-in despite a queued undo", () => {
    const stored = { status: 'checked_in', checkedInAt: 100, checkedInBy: 'grace' };
    expect(getLocalAttendance([undoItem], stored)).toMatchObject(stored);
  });

  it('releases a participant with a queued override', () => {
    expect(getLocalAttendance([checkInItem, overrideItem])).toMatchObject({
      status: 'checked_out',
      checkedOutAt: 300,
      releasedToName: 'Rosa',
    });
  });

  it('does not let an override close a visit that began after it', () => {
    const stored = { status: 'checked_in', checkedInAt: 350 };
    expect(getLocalAttendance([overrideItem], stored)).toMatchObject(stored);
  });
});

describe('listSettledItems', () => {
  const items = [markAccepted(checkInItem)];

  it('omits an accepted item until the roster shows it', () => {
    expect(listSettledItems(items, buildSource(), MINUTE_MS)).toEqual([]);
  });

  it('lists an accepted item that the roster shows', () => {
    const source = buildSource({ status: 'checked_in', checkedInAt: 100 });
    expect(listSettledItems(items, source, MINUTE_MS)).toEqual(items);
  });

  it('lists a check-in together with its undo', () => {
    const pair = [...items, markAccepted(undoItem)];
    expect(listSettledItems(pair, buildSource(), MINUTE_MS)).toEqual(pair);
  });

  it('never lists a pending item', () => {
    expect(listSettledItems([checkInItem], buildSource(), 30 * DAY_MS)).toEqual([]);
  });
});
