import { ORGANISATION_COLLECTION_NAMES } from '@kinlatch/domain/collections';
import { DAY_MS, HOUR_MS } from '@kinlatch/domain/time';
import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import {
  createMember,
  listDocuments,
  readDocument,
  writeDocuments,
} from '../../dev/factories/organisations';
import { enterWrongPins } from '../../dev/factories/pickup';
import {
  buildGuardian,
  createEvent,
  createParticipant,
  createParticipants,
} from '../../dev/factories/roster';
import { buildCompletedAttendance, createSession } from '../../dev/factories/sessions';
import { applyRetention } from '../../functions/src/reports/apply-retention';
import { backend, checkIn, createTestOrganisation } from '../support/backend';
import { releaseWithPass } from '../support/family';
import { buildGuardianInput } from '../support/participants';
import { readPickupCode } from '../support/passes';

const CUTOFF = FAKE_CLOCK_START - 730 * DAY_MS;

let org;

beforeEach(async () => {
  org = await createTestOrganisation();
});

// The job visits every organisation, so each test removes its own.
afterEach(() => backend.firestore.doc(`organisations/${org.orgId}`).delete());

async function runRetention() {
  await applyRetention(backend, backend.clock.now());
  expect(backend.loggedErrors).toEqual([]);
}

const createArchivedChild = archivedAt =>
  createParticipant(org, { allergies: ['peanuts'], archived: true, archivedAt });

/** Includes tombstones. */
async function listRawDocuments(name) {
  const { docs } = await backend.firestore.collection(`organisations/${org.orgId}/${name}`).get();
  return docs.map(document => document.data());
}

describe('a participant archived retentionDays ago', () => {
  it('leaves tombstones without personal data', async () => {
    await createSession(org, { daysAgo: 800, present: [await createArchivedChild(CUTOFF)] });

    await runRetention();

    const names = ['participants', 'participantContacts', 'attendances'];
    const tombstones = (await Promise.all(names.map(listRawDocuments))).flat();
    expect(tombstones).toMatchObject(Array(3).fill({ deletedAt: FAKE_CLOCK_START }));
    expect(JSON.stringify(tombstones)).not.toMatch(/Rivera|peanuts|2022-06-15|Walsh|Okafor/);
  });

  it.each([
    ['medicalNotes', 'id'],
    ['photos', 'subjectId'],
    ['alerts', 'participantId'],
    ['overrideRequests', 'participantId'],
  ])('loses their %s while another child keeps theirs', async (name, field) => {
    const child = await createArchivedChild(CUTOFF);
    await writeDocuments(org, name, [
      { id: 'own', [field]: child.id },
      { id: 'other', [field]: 'other' },
    ]);

    await runRetention();

    expect(await listDocuments(org, name)).toMatchObject([{ id: 'other' }]);
  });

  it('is named nowhere, although records were written after the archiving', async () => {
    const { admin } = org;
    const guardians = [buildGuardian(await createMember(org, 'parent'))];
    const children = await createParticipants(org, [
      { firstName: 'Leo', guardians },
      { firstName: 'Zelda', guardians },
    ]);
    const participantId = children[1].id;
    const event = await createEvent(org);
    await checkIn(admin, event, children);
    await admin.call('archiveParticipant', { participantId });
    backend.clock.advanceBy(HOUR_MS);
    await enterWrongPins(admin, event.id, participantId, 1);
    await releaseWithPass(admin, await readPickupCode(org, event, 'Ana Rivera'), children);
    await admin.call('getMedicalNotes', { participantId });
    await admin.call('updateCareDetails', {
      participantId,
      allergies: ['Quinoa'],
      hasMedicalFlag: true,
    });
    await admin.call('saveGuardian', buildGuardianInput({ participantId, name: 'Xavier Cole' }));
    backend.clock.setTime(FAKE_CLOCK_START + 730 * DAY_MS);

    await runRetention();

    const storedText = JSON.stringify(
      await Promise.all(ORGANISATION_COLLECTION_NAMES.map(listRawDocuments)),
    );
    expect(storedText).toContain('Leo Rivera');
    expect(storedText).not.toMatch(/Zelda|Quinoa|Xavier/);
  });

  it('loses the pending invitations that no other participant needs', async () => {
    const invitees = await Promise.all(
      ['Ana', 'Dan'].map(displayName =>
        createMember(org, 'parent', { displayName, status: 'invited' }),
      ),
    );
    const guardians = invitees.map(invitee => buildGuardian(invitee));
    await createParticipants(org, [
      { guardians, archived: true, archivedAt: CUTOFF },
      { guardians: guardians.slice(1) },
    ]);

    await runRetention();

    const memberships = await Promise.all(
      invitees.map(({ id }) => readDocument(org, 'memberships', id)),
    );
    expect(memberships).toMatchObject([undefined, { displayName: 'Dan' }]);
  });

  it('loses a history of more than one page', async () => {
    const child = await createArchivedChild(CUTOFF);
    const event = await createSession(org, { daysAgo: 800 });
    await writeDocuments(
      org,
      'attendances',
      Array.from({ length: 201 }, (_, index) =>
        buildCompletedAttendance({ ...event, id: `event-${index}` }, child),
      ),
    );

    await runRetention();

    expect(await listDocuments(org, 'attendances')).toEqual([]);
  });

  it('is removed from cached reports', async () => {
    await createSession(org, { daysAgo: 800, present: [await createArchivedChild(CUTOFF)] });
    const range = { fromDate: '2024-01-01', toDate: '2024-12-31' };
    expect(await org.admin.call('getReport', range)).toMatchObject({ checkInCount: 1 });

    await runRetention();

    expect(await org.admin.call('getReport', range)).toMatchObject({ checkInCount: 0 });
  });

  it('is audited once, without a name', async () => {
    const child = await createArchivedChild(CUTOFF);
    await runRetention();
    await runRetention();
    expect(await listDocuments(org, 'auditEntries')).toMatchObject([
      { action: 'applyRetention', entityId: child.id, entityName: '', before: null },
    ]);
  });
});

describe('a participant is kept with their history', () => {
  it.each([
    ['one millisecond before expiry', { archived: true, archivedAt: CUTOFF + 1 }],
    ['while active', {}],
  ])('%s', async (_description, fields) => {
    const child = await createParticipant(org, fields);
    await createSession(org, { daysAgo: 1000, present: [child] });

    await runRetention();

    expect(await listDocuments(org, 'participants')).toEqual([child]);
    expect(await listDocuments(org, 'attendances')).toHaveLength(1);
  });

  it('while still checked in', async () => {
    const child = await createArchivedChild(CUTOFF);
    await writeDocuments(org, 'presences', [{ id: child.id, eventIds: ['event'] }]);
    await runRetention();
    expect(await readDocument(org, 'participants', child.id)).toEqual(child);
  });
});

describe('expiry at the boundary', () => {
  it.each([
    ['auditEntries', 'at', CUTOFF],
    ['notifications', 'sentAt', CUTOFF],
    ['pickupCodes', 'usedAt', CUTOFF],
    ['pickupCodes', 'expiresAt', CUTOFF],
    ['participants', 'deletedAt', FAKE_CLOCK_START - 30 * DAY_MS],
    ['participantContacts', 'deletedAt', FAKE_CLOCK_START - 30 * DAY_MS],
    ['attendances', 'deletedAt', FAKE_CLOCK_START - 30 * DAY_MS],
  ])('deletes %s by %s and keeps newer ones', async (name, field, boundary) => {
    await writeDocuments(org, name, [
      { id: 'expired', [field]: boundary },
      { id: 'newer', [field]: boundary + 1 },
      { id: 'undated', [field]: null },
    ]);

    await runRetention();

    const documents = (await listRawDocuments(name)).filter(({ action }) => !action);
    expect(documents.map(({ id }) => id)).toEqual(['newer', 'undated']);
  });
});

describe('previewRetention', () => {
  it('counts what a shorter period would delete', async () => {
    const cutoff = FAKE_CLOCK_START - 30 * DAY_MS;
    await Promise.all([createArchivedChild(cutoff), createArchivedChild(cutoff + 1)]);
    await writeDocuments(org, 'auditEntries', [
      { id: 'expired', at: cutoff },
      { id: 'newer', at: cutoff + 1 },
    ]);

    expect(await org.admin.call('previewRetention', { retentionDays: 30 })).toEqual({
      participantCount: 1,
      auditEntryCount: 1,
      notificationCount: 0,
    });
  });
});
