import { DAY_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { planDisplay } from './display-plan';

const NOW = Date.parse('2027-01-10T15:00:00Z');
const notification = { id: 'arrival_event_user', title: 'Title', body: 'Body' };
const reminder = { ...notification, firesAt: NOW + 10 * MINUTE_MS };

function planCandidates(log, candidates, now = NOW) {
  return planDisplay(log, { received: [], reminders: [], ...candidates }, now);
}

describe('planDisplay', () => {
  it('displays a received notification once', () => {
    const first = planCandidates({}, { received: [notification] });
    const second = planCandidates(first.log, { received: [notification] });
    expect([first.toDisplay, second.toDisplay]).toEqual([[notification], []]);
  });

  it('keeps a reminder scheduled until it fires', () => {
    const { log } = planCandidates({}, { reminders: [reminder] });
    expect(planCandidates(log, { reminders: [reminder] }).toSchedule).toEqual([reminder]);
  });

  it('suppresses a notification whose reminder has fired', () => {
    const { log } = planCandidates({}, { reminders: [reminder] });
    const plan = planCandidates(log, { received: [notification] }, reminder.firesAt);
    expect(plan.toDisplay).toEqual([]);
  });

  it('cancels a reminder whose notification arrives first', () => {
    const { log } = planCandidates({}, { reminders: [reminder] });
    const plan = planCandidates(log, { received: [notification], reminders: [reminder] });
    expect(plan).toMatchObject({ toDisplay: [notification], toSchedule: [] });
  });

  it('displays a notification whose reminder was cancelled before it fired', () => {
    const scheduled = planCandidates({}, { reminders: [reminder] });
    const { log } = planCandidates(scheduled.log, {});
    const plan = planCandidates(log, { received: [notification] }, reminder.firesAt);
    expect(plan.toDisplay).toEqual([notification]);
  });

  it('drops log entries after two days', () => {
    expect(planCandidates({ old: NOW - 2 * DAY_MS }, {}).log).toEqual({});
  });
});
