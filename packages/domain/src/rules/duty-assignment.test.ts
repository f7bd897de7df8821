import { buildEvent } from '../entities/event';
import { buildDuty } from '../entities/volunteers';
import { getInstant, HOUR_MS } from '../time';
import { getBackgroundCheckStatus, getDutyDates, listAssignmentIssues } from './duty-assignment';

const TIMEZONE = 'America/Chicago';

function buildDutyAt(date, time = '09:30', hourCount = 2) {
  const id = `${date} ${time}`;
  const startsAt = getInstant(date, time, TIMEZONE);
  const endsAt = startsAt + hourCount * HOUR_MS;
  return buildDuty(buildEvent({ id, orgId: 'org', name: 'Club', startsAt, endsAt }), {
    id,
    title: 'Helper',
  });
}

function listIssueKinds(duty, fields) {
  const schedule = {
    membership: { userId: 'sam' },
    unavailablePeriods: [],
    checkExpiresOn: null,
    duties: [],
    ...fields,
  };
  return listAssignmentIssues(schedule, duty, getDutyDates(duty, TIMEZONE)).map(({ kind }) => kind);
}

describe('getBackgroundCheckStatus', () => {
  it.each([
    ['2027-02-28', 'valid'],
    ['2027-03-01', 'expiring'],
    ['2027-03-31', 'expiring'],
    ['2027-04-01', 'expired'],
  ])('on %s, returns %s for a check that ends on 2027-03-31', (date, expectedStatus) => {
    expect(getBackgroundCheckStatus('2027-03-31', date)).toBe(expectedStatus);
  });
});

describe('listAssignmentIssues', () => {
  const unavailablePeriods = [{ fromDate: '2027-06-17', toDate: '2027-06-20' }];

  it('includes the last day of an unavailable period', () => {
    expect(listIssueKinds(buildDutyAt('2027-06-20'), { unavailablePeriods })).toEqual([
      'unavailable',
    ]);
  });

  it("compares dates in the organisation's time zone", () => {
    expect(listIssueKinds(buildDutyAt('2027-06-16', '19:30'), { unavailablePeriods })).toEqual([]);
  });

  it('excludes the next day from a duty that ends at midnight', () => {
    expect(listIssueKinds(buildDutyAt('2027-06-16', '22:00'), { unavailablePeriods })).toEqual([]);
  });

  it('requires the background check to cover the last day of an overnight duty', () => {
    const duty = buildDutyAt('2027-03-31', '20:00', 12);
    expect(listIssueKinds(duty, { checkExpiresOn: '2027-03-31' })).toEqual(['check_expired']);
  });

  it('reports an overlapping duty', () => {
    const duties = [buildDutyAt('2027-01-17', '11:00')];
    expect(listIssueKinds(buildDutyAt('2027-01-17'), { duties })).toEqual(['overlap']);
  });

  it('allows a duty that starts when another ends', () => {
    const duties = [buildDutyAt('2027-01-17', '11:30')];
    expect(listIssueKinds(buildDutyAt('2027-01-17'), { duties })).toEqual([]);
  });

  it('does not report a duty as overlapping itself', () => {
    const duty = buildDutyAt('2027-01-17');
    expect(listIssueKinds(duty, { duties: [duty] })).toEqual([]);
  });
});
