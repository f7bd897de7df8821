import { COLLECTION_NAMES, getCollectionPath } from '@kinlatch/domain/collections';
import { DEFAULT_PREFERENCES } from '@kinlatch/domain/entities/user';
import { backend } from '../support/backend';
import { createRulesFixture, MEMBERS, STAFF } from '../support/rules';

/** Who may read a document that concerns the fixture's participant and belongs to their guardian. */
const EXPECTED_READERS = {
  organisations: MEMBERS,
  users: ['guardian'],
  memberships: ['admin', 'guardian'],
  groups: MEMBERS,
  events: MEMBERS,
  participants: [...STAFF, 'guardian'],
  attendances: [...STAFF, 'guardian'],
  photos: [...STAFF, 'guardian'],
  participantContacts: STAFF,
  teams: STAFF,
  duties: STAFF,
  alerts: STAFF,
  overrideRequests: STAFF,
  availabilities: ['admin', 'guardian'],
  backgroundChecks: ['admin'],
  auditEntries: ['admin'],
  notifications: ['guardian'],
  signInCodes: [],
  rateLimits: [],
  requestReceipts: [],
  medicalNotes: [],
  pickupCodes: [],
  presences: [],
  pendingOverrides: [],
  restrictionExpiries: [],
  devices: [],
  announcementBatches: [],
  jobCheckpoints: [],
  eventSummaries: [],
};

let fixture;

beforeAll(async () => {
  fixture = await createRulesFixture();
});

afterAll(() => fixture.closeClients());

const getPath = (name, id) => `${getCollectionPath(fixture.org.orgId, name)}/${id}`;

async function storeDocument(name, fields = {}) {
  const { org, participant, users } = fixture;
  const { userId } = users.guardian;
  const existingId = {
    organisations: org.orgId,
    users: userId,
    memberships: users.guardian.id,
    participants: participant.id,
  }[name];
  const path = getPath(name, existingId ?? userId);
  if (!existingId) {
    const ownership = {
      orgId: org.orgId,
      userId,
      participantId: participant.id,
      subjectType: 'participant',
      subjectId: participant.id,
    };
    await backend.firestore.doc(path).set({ ...ownership, ...fields });
  }
  return path;
}

const listReaders = path => fixture.listAllowedCallers(client => client.doc(path).get());
const listUpdaters = (path, fields) =>
  fixture.listAllowedCallers(client => client.doc(path).update(fields));

it('has a row for every collection', () => {
  expect(Object.keys(EXPECTED_READERS).sort()).toEqual([...COLLECTION_NAMES].sort());
});

describe.each(Object.entries(EXPECTED_READERS))('%s', (name, expectedReaders) => {
  let path;

  beforeAll(async () => {
    path = await storeDocument(name);
  });

  it(`is readable by [${expectedReaders}] only`, async () => {
    expect(await listReaders(path)).toEqual(expectedReaders);
  });

  it('is listable as a whole by nobody who may not read every document', async () => {
    const allowedListers = ['groups', 'events'].includes(name)
      ? MEMBERS
      : expectedReaders.filter(caller => STAFF.includes(caller));
    const listers = await fixture.listAllowedCallers(client => client.doc(path).parent.get());
    expect(allowedListers).toEqual(expect.arrayContaining(listers));
  });

  it('denies queries across organisations', async () => {
    expect(await fixture.listAllowedCallers(client => client.collectionGroup(name).get())).toEqual(
      [],
    );
  });

  it.each([
    [
      'create',
      reference => reference.parent.doc('created').set({ userId: fixture.users.guardian.userId }),
    ],
    ['update', reference => reference.update({ role: 'admin' })],
    ['delete', reference => reference.delete()],
  ])('denies %s to every client', async (_operation, writeDocument) => {
    expect(await fixture.listAllowedCallers(client => writeDocument(client.doc(path)))).toEqual([]);
  });
});

describe('preferences', () => {
  it('are writable by their owner only', async () => {
    const preferences = { ...DEFAULT_PREFERENCES, language: 'es' };
    expect(await listUpdaters(await storeDocument('users'), { preferences })).toEqual(['guardian']);
  });

  it.each([
    { 'preferences.isPremium': true },
    { 'preferences.notifyDuty': 'yes' },
    { 'preferences.notifyDuty': false, email: 'other@example.org' },
  ])('deny the update %j', async fields => {
    expect(await listUpdaters(await storeDocument('users'), fields)).toEqual([]);
  });
});

describe('read marks', () => {
  it('are writable by their owner only', async () => {
    expect(await listUpdaters(await storeDocument('notifications'), { readAt: 1 })).toEqual([
      'guardian',
    ]);
  });

  it.each([{ readAt: 'now' }, { readAt: 1, title: 'Changed' }])(
    'deny the update %j',
    async fields => {
      expect(await listUpdaters(await storeDocument('notifications'), fields)).toEqual([]);
    },
  );
});

describe('photo subjects', () => {
  it.each([
    ['contact', [...STAFF, 'guardian']],
    ['restriction', STAFF],
    ['organisation', MEMBERS],
  ])('shows a %s photo to %j', async (subjectType, expectedReaders) => {
    expect(await listReaders(await storeDocument('photos', { subjectType }))).toEqual(
      expectedReaders,
    );
  });

  it('shows a member photo to staff and that member', async () => {
    const path = await storeDocument('photos', {
      subjectType: 'member',
      subjectId: fixture.users.otherParent.userId,
    });
    expect(await listReaders(path)).toEqual([...STAFF, 'otherParent']);
  });
});

describe('membership visibility', () => {
  it('shows a staff membership to staff', async () => {
    expect(await listReaders(getPath('memberships', fixture.users.admin.id))).toEqual(STAFF);
  });

  it('shows an invitation to the invitee and administrators', async () => {
    expect(await listReaders(getPath('memberships', fixture.users.invitedGuardian.id))).toEqual([
      'admin',
      'invitedGuardian',
    ]);
  });
});
