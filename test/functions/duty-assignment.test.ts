import { getInstant } from '@kinlatch/domain/time';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { createEvent } from '../../dev/factories/roster';
import { createDuty } from '../../dev/factories/volunteers';
import { backend, createTestOrganisation, expectRefusal } from '../support/backend';
import {
  createDutyFixture,
  createFollowingEvent,
  createTeamFixture,
  listNotificationsByTitle,
} from '../support/duties';

const listEventDuties = (org, event) =>
  listDocuments(org, 'duties', { where: [['eventId', '==', event.id]] });

describe('a background check that ends on 31 March', () => {
  async function assignOnDate(date) {
    const org = await createTestOrganisation();
    const { userId } = await createMember(org, 'volunteer');
    const event = await createEvent(org, {
      startsAt: getInstant(date, '09:30', 'America/Chicago'),
    });
    await org.admin.call('saveBackgroundCheck', { userId, expiresOn: '2027-03-31' });
    return org.admin.call('saveDuty', { id: 'duty', eventId: event.id, title: 'Helper', userId });
  }

  it('warns for a duty on 7 March', async () => {
    expect(await assignOnDate('2027-03-07')).toEqual({ warnings: ['check_expiring'] });
  });

  it('refuses a duty on 4 April', async () => {
    await expectRefusal(assignOnDate('2027-04-04'), 'background_check_expired');
  });
});

describe('saveDuty', () => {
  it('tells the assignee', async () => {
    const { org, volunteer, dutyId } = await createDutyFixture();
    expect(await listNotificationsByTitle(org, volunteer, /^New duty: Helper$/)).toMatchObject([
      { kind: 'duty', refId: dutyId },
    ]);
  });

  it('warns of an overlapping duty', async () => {
    const { admin, event, volunteer } = await createDutyFixture();
    const input = { id: 'second', eventId: event.id, title: 'Greeter', userId: volunteer.userId };
    expect(await admin.call('saveDuty', input)).toEqual({ warnings: ['overlap'] });
  });

  it('keeps the confirmation when only the title changes', async () => {
    const { admin, event, volunteer, dutyId, readDuty } = await createDutyFixture();
    await volunteer.call('updateDutyStatus', { dutyId, status: 'confirmed' });

    await admin.call('saveDuty', {
      id: dutyId,
      eventId: event.id,
      title: 'Greeter',
      userId: volunteer.userId,
    });

    expect(await readDuty()).toMatchObject({ title: 'Greeter', status: 'confirmed' });
  });

  it('tells the previous assignee of a replacement', async () => {
    const { org, admin, event, lead, volunteer, dutyId } = await createDutyFixture();
    await admin.call('saveDuty', {
      id: dutyId,
      eventId: event.id,
      title: 'Helper',
      userId: lead.userId,
    });
    expect(await listNotificationsByTitle(org, volunteer, /no longer needed/)).toHaveLength(1);
  });

  it('refuses an assignee who is not staff', async () => {
    const { org, event } = await createTeamFixture();
    const { userId } = await createMember(org, 'parent');
    await expectRefusal(createDuty(org, event, { userId }), 'not_a_volunteer');
  });

  it('refuses a cancelled event', async () => {
    const org = await createTestOrganisation();
    const event = await createEvent(org, { cancelledAt: backend.clock.now() });
    await expectRefusal(createDuty(org, event), 'duty_cancelled');
  });
});

describe('deleteDuty', () => {
  it('tells the assignee', async () => {
    const { org, admin, volunteer, dutyId } = await createDutyFixture();
    await admin.call('deleteDuty', { dutyId });
    expect(await listNotificationsByTitle(org, volunteer, /no longer needed/)).toHaveLength(1);
  });
});

describe('assignDuties', () => {
  const assignAll = (admin, dutyIds, { userId }) =>
    admin.call('assignDuties', { assignments: dutyIds.map(dutyId => ({ dutyId, userId })) });

  it('sends one notification for several duties', async () => {
    const { org, admin, event, volunteer, dutyId } = await createDutyFixture({ isOpen: true });
    const laterDutyId = await createDuty(org, await createFollowingEvent(org, event, 1));

    await assignAll(admin, [dutyId, laterDutyId], volunteer);

    expect(await listNotificationsByTitle(org, volunteer, /dut/)).toMatchObject([
      { title: 'You have 2 new duties' },
    ]);
  });

  it('assigns nothing when one duty is already taken', async () => {
    const { org, admin, event, lead, volunteer, dutyId, readDuty } = await createDutyFixture({
      isOpen: true,
    });
    const takenDutyId = await createDuty(org, event, { userId: lead.userId });

    await expectRefusal(assignAll(admin, [dutyId, takenDutyId], volunteer), 'duty_taken');

    expect(await readDuty()).toMatchObject({ status: 'open' });
  });
});

describe('copyDuties', () => {
  it('adds open copies to a following event', async () => {
    const { org, admin, event, teamId } = await createDutyFixture();
    const nextEvent = await createFollowingEvent(org, event, 1);

    await admin.call('copyDuties', { eventId: event.id });

    expect(await listEventDuties(org, nextEvent)).toMatchObject([
      { title: 'Helper', teamId, status: 'open', eventStartsAt: nextEvent.startsAt },
    ]);
  });

  it('skips earlier events, cancelled events and other series', async () => {
    const { org, admin, event } = await createDutyFixture();
    await createFollowingEvent(org, event, -1);
    await createFollowingEvent(org, event, 1, { cancelledAt: backend.clock.now() });
    await createFollowingEvent(org, event, 2, { seriesId: 'wednesdays' });

    expect(await admin.call('copyDuties', { eventId: event.id })).toEqual({ dutyCount: 0 });
  });

  it('adds only the duties that an event lacks', async () => {
    const { org, admin, event, teamId } = await createDutyFixture();
    await createDuty(org, event, { teamId });
    await createDuty(org, await createFollowingEvent(org, event, 1), { teamId });

    expect(await admin.call('copyDuties', { eventId: event.id })).toEqual({ dutyCount: 1 });
  });

  it('keeps an assignee only until their background check ends', async () => {
    const { org, admin, event, volunteer } = await createDutyFixture();
    const coveredEvent = await createFollowingEvent(org, event, 1);
    const uncoveredEvent = await createFollowingEvent(org, event, 2);
    await admin.call('saveBackgroundCheck', { userId: volunteer.userId, expiresOn: '2027-01-25' });

    await admin.call('copyDuties', { eventId: event.id, keepsAssignees: true });

    expect(await listEventDuties(org, coveredEvent)).toMatchObject([{ userId: volunteer.userId }]);
    expect(await listEventDuties(org, uncoveredEvent)).toMatchObject([{ userId: null }]);
  });
});
