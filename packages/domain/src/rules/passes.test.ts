import { findRenewableAttendanceId, formatPin, getCurrentVisit, getPassState } from './passes';

describe('getPassState', () => {
  it.each([
    ['active', 999, 'active'],
    ['active', 1000, 'expired'],
    ['locked', 1000, 'locked'],
  ])('for a stored %s pass that expires at 1000 gives, at %i, %s', (state, now, expectedState) => {
    expect(getPassState({ state, expiresAt: 1000 }, now)).toBe(expectedState);
  });
});

describe('formatPin', () => {
  it('keeps leading zeros', () => {
    expect(formatPin('004017')).toBe('004 017');
  });
});

describe('getCurrentVisit', () => {
  it('prefers an open visit to a finished one', () => {
    const visits = [{ checkedOutAt: null }, { checkedOutAt: 2000 }];
    expect(getCurrentVisit({ visits })).toBe(visits[0]);
  });
});

describe('findRenewableAttendanceId', () => {
  it('skips released children and those of whom the user is no guardian', () => {
    const children = [
      { id: 'mia', attendanceId: 'event_mia', checkedOutAt: 1000, isGuardian: true },
      { id: 'ben', attendanceId: 'event_ben', checkedOutAt: null, isGuardian: false },
      { id: 'leo', attendanceId: 'event_leo', checkedOutAt: null, isGuardian: true },
    ];
    expect(findRenewableAttendanceId({ children }, children)).toBe('event_leo');
  });
});
