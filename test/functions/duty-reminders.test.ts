import { DAY_MS, HOUR_MS } from '@kinlatch/domain/time';
import { sendDutyReminders } from '../../functions/src/volunteers/send-duty-reminders';
import { backend } from '../support/backend';
import { createDutyFixture, listNotificationsByTitle } from '../support/duties';

async function runRemindersAt(instant) {
  backend.clock.setTime(instant);
  await sendDutyReminders(backend, instant);
  expect(backend.loggedErrors).toEqual([]);
}

const listReminders = (org, member) => listNotificationsByTitle(org, member, /^Duty reminder/);

function moveEvent(admin, { id, name, groupIds, startsAt, endsAt }, offsetMs) {
  return admin.call('saveEvent', {
    id,
    name,
    groupIds,
    startsAt: startsAt + offsetMs,
    endsAt: endsAt + offsetMs,
  });
}

describe('sendDutyReminders', () => {
  it('sends nothing earlier than one day before', async () => {
    const { org, volunteer, event } = await createDutyFixture();
    await runRemindersAt(event.startsAt - DAY_MS - 1);
    expect(await listReminders(org, volunteer)).toEqual([]);
  });

  it('sends one reminder however often it runs', async () => {
    const { org, volunteer, event } = await createDutyFixture();

    await runRemindersAt(event.startsAt - DAY_MS);
    await runRemindersAt(event.startsAt - HOUR_MS);

    expect(await listReminders(org, volunteer)).toMatchObject([
      { sentAt: event.startsAt - DAY_MS },
    ]);
  });

  it('sends no second reminder after the event moves within its day', async () => {
    const { org, admin, volunteer, event } = await createDutyFixture();
    await runRemindersAt(event.startsAt - DAY_MS);
    await moveEvent(admin, event, HOUR_MS);

    await runRemindersAt(event.startsAt - HOUR_MS);

    expect(await listReminders(org, volunteer)).toMatchObject([
      { sentAt: event.startsAt - DAY_MS },
    ]);
  });

  it('sends nothing for a cancelled event', async () => {
    const { org, admin, volunteer, event } = await createDutyFixture();
    await admin.call('cancelEvent', { eventId: event.id });
    await runRemindersAt(event.startsAt - DAY_MS);
    expect(await listReminders(org, volunteer)).toEqual([]);
  });

  it('sends nothing after a decline and a later cancellation', async () => {
    const { org, admin, volunteer, event, dutyId } = await createDutyFixture();
    await volunteer.call('declineDuty', { dutyId });
    await admin.call('cancelEvent', { eventId: event.id });

    await runRemindersAt(event.startsAt - DAY_MS);

    expect(await listReminders(org, volunteer)).toEqual([]);
  });
});

describe('a change of the event', () => {
  it('tells the assignee of a cancellation', async () => {
    const { org, admin, volunteer, event, dutyId } = await createDutyFixture();
    await admin.call('cancelEvent', { eventId: event.id });
    expect(await listNotificationsByTitle(org, volunteer, /is cancelled/)).toMatchObject([
      { refId: dutyId },
    ]);
  });

  it('tells the assignee of a new time', async () => {
    const { org, admin, volunteer, event } = await createDutyFixture();
    await moveEvent(admin, event, HOUR_MS);
    expect(await listNotificationsByTitle(org, volunteer, /has changed/)).toMatchObject([
      { body: expect.stringContaining('10:20') },
    ]);
  });

  it('asks for a new confirmation on another day', async () => {
    const { admin, volunteer, event, dutyId, readDuty } = await createDutyFixture();
    await volunteer.call('updateDutyStatus', { dutyId, status: 'confirmed' });

    await moveEvent(admin, event, DAY_MS);

    expect(await readDuty()).toMatchObject({ status: 'assigned', remindAt: event.startsAt });
  });

  it("reopens a duty that moves past the end of its assignee's background check", async () => {
    const { admin, volunteer, event, readDuty } = await createDutyFixture();
    await admin.call('saveBackgroundCheck', { userId: volunteer.userId, expiresOn: '2027-01-17' });

    await moveEvent(admin, event, DAY_MS);

    expect(await readDuty()).toMatchObject({ status: 'open', userId: null });
  });
});
