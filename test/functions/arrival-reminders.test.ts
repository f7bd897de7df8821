import { MINUTE_MS } from '@kinlatch/domain/time';
import { storePreferences } from '../../dev/factories/notifications';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { buildGuardian, createEvent, createParticipant } from '../../dev/factories/roster';
import { sendArrivalReminders } from '../../functions/src/family/send-arrival-reminders';
import { DocumentStore } from '../../functions/src/store/document-store';
import { backend, checkIn, createTestOrganisation, expectRefusal } from '../support/backend';
import { VENUE } from '../support/family';

/** Check-in is open, and the event starts in 10 minutes. */
async function createArrivalFixture(preferences = {}, eventFields = {}) {
  const org = await createTestOrganisation();
  const parent = await createMember(org, 'parent');
  const [event, mia] = await Promise.all([
    createEvent(org, { ...VENUE, status: 'open', ...eventFields }),
    createParticipant(org, { guardians: [buildGuardian(parent)] }),
    storePreferences(org, parent, preferences),
  ]);
  return { org, parent, event, mia };
}

const runJob = () => sendArrivalReminders(backend, backend.clock.now());
const listReminders = org =>
  listDocuments(org, 'notifications', { where: [['kind', '==', 'arrival']] });

afterEach(() => expect(backend.loggedErrors).toEqual([]));

describe('sendArrivalReminders', () => {
  it('reminds a parent without the geofence once, when check-in opens', async () => {
    const { org, parent, event } = await createArrivalFixture();
    const sentAt = backend.clock.now();
    await runJob();
    backend.clock.setTime(event.startsAt);
    await runJob();

    expect(await listReminders(org)).toMatchObject([
      {
        userId: parent.userId,
        refId: event.id,
        title: 'Check-in is open for Sunday School',
        sentAt,
      },
    ]);
  });

  it('waits until startsAt for a parent who uses the geofence', async () => {
    const { org, event } = await createArrivalFixture({ usesGeofence: true });
    await runJob();
    backend.clock.setTime(event.startsAt);
    await runJob();
    expect(await listReminders(org)).toMatchObject([{ sentAt: event.startsAt }]);
  });

  it('drops a waiting reminder when the child is checked in before startsAt', async () => {
    const { org, event, mia } = await createArrivalFixture({ usesGeofence: true });
    await runJob();
    await checkIn(org.admin, event, [mia]);
    backend.clock.setTime(event.startsAt);
    await runJob();
    expect(await listReminders(org)).toEqual([]);
  });

  it('does not wait when the event has no coordinates', async () => {
    const { org } = await createArrivalFixture({ usesGeofence: true }, { lat: null, lng: null });
    await runJob();
    expect(await listReminders(org)).toHaveLength(1);
  });

  it('names only the expected children who are not checked in', async () => {
    const { org, parent, event } = await createArrivalFixture({}, { groupIds: ['juniors'] });
    const junior = { guardians: [buildGuardian(parent)], groupIds: ['juniors'] };
    await createParticipant(org, { ...junior, firstName: 'Leo' });
    await checkIn(org.admin, event, [
      await createParticipant(org, { ...junior, firstName: 'Ava' }),
    ]);
    await runJob();
    expect(await listReminders(org)).toMatchObject([
      { body: 'Check in Leo when you’re at the door.' },
    ]);
  });

  it('skips a guardian who has not accepted their invitation', async () => {
    const { org, parent } = await createArrivalFixture();
    const invitee = await createMember(org, 'parent', { status: 'invited' });
    await createParticipant(org, { guardians: [buildGuardian(invitee)] });
    await runJob();
    expect(await listReminders(org)).toMatchObject([{ userId: parent.userId }]);
  });

  it('sends nothing after endsAt', async () => {
    const { org, event } = await createArrivalFixture();
    backend.clock.setTime(event.endsAt + MINUTE_MS);
    await runJob();
    expect(await listReminders(org)).toEqual([]);
  });

  it('queries no roster after the first run', async () => {
    const { event } = await createArrivalFixture();
    await runJob();
    const querySpy = jest.spyOn(DocumentStore.prototype, 'query');
    await runJob();
    backend.clock.setTime(event.startsAt);
    await runJob();
    expect(querySpy).not.toHaveBeenCalled();
    querySpy.mockRestore();
  });
});

describe('reportArrival', () => {
  it('creates one reminder, which neither a second report nor the job repeats', async () => {
    const { org, parent, event } = await createArrivalFixture({ usesGeofence: true });
    const sentAt = backend.clock.now();
    await parent.call('reportArrival', { eventId: event.id });
    backend.clock.setTime(event.startsAt);
    await parent.call('reportArrival', { eventId: event.id });
    await runJob();

    expect(await listReminders(org)).toMatchObject([
      { title: 'You’ve arrived at Sunday School', sentAt },
    ]);
  });

  it('returns check_in_closed before the window opens', async () => {
    const { parent, event } = await createArrivalFixture();
    backend.clock.setTime(event.startsAt - 31 * MINUTE_MS);
    await expectRefusal(parent.call('reportArrival', { eventId: event.id }), 'check_in_closed');
  });
});

describe('neither the report nor the job reminds a parent', () => {
  async function expectNoReminder({ org, parent, event }) {
    await parent.call('reportArrival', { eventId: event.id });
    await runJob();
    expect(await listReminders(org)).toEqual([]);
  }

  it('whose children are checked in', async () => {
    const fixture = await createArrivalFixture();
    await checkIn(fixture.parent, fixture.event, [fixture.mia]);
    await expectNoReminder(fixture);
  });

  it('whose notifyArrival is false', async () => {
    await expectNoReminder(await createArrivalFixture({ notifyArrival: false }));
  });
});
