import { readFileSync } from 'node:fs';
import { createNotification } from '../../dev/factories/notifications';
import { createMember, listDocuments, readDocument } from '../../dev/factories/organisations';
import { buildPickupContact, createEvent } from '../../dev/factories/roster';
import { scheduledJobs } from '../../functions/src/jobs/scheduled-jobs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../packages/domain/src/time';
import {
  backend,
  checkIn,
  createFamilyFixture,
  createTestOrganisation,
  expectRefusal,
} from '../support/backend';
import { readPickupCode } from '../support/passes';

const readOrganisation = org => readDocument(org, 'organisations', org.orgId);

describe('updateOrganisation', () => {
  it('keeps the fields that are absent', async () => {
    const org = await createTestOrganisation();
    const before = await readOrganisation(org);
    await org.admin.call('updateOrganisation', { brandColor: '#6941c6' });
    expect(await readOrganisation(org)).toEqual({ ...before, brandColor: '#6941C6' });
  });

  it('copies a new name to an invitee’s membership', async () => {
    const org = await createTestOrganisation();
    const { id } = await createMember(org, 'parent', { status: 'invited' });
    await org.admin.call('updateOrganisation', { name: 'Lakeside Kids' });
    expect((await readDocument(org, 'memberships', id)).organisationName).toBe('Lakeside Kids');
  });

  it('deletes the logo that it replaces', async () => {
    const org = await createTestOrganisation();
    const jpegBase64 = readFileSync('dev/seed/portraits/ana.jpg', 'base64');
    await org.admin.call('updateOrganisation', { logo: { kind: 'replace', jpegBase64 } });
    await org.admin.call('updateOrganisation', { logo: { kind: 'replace', jpegBase64 } });
    expect(await listDocuments(org, 'photos')).toMatchObject([
      { id: (await readOrganisation(org)).logoPhotoId, subjectType: 'organisation' },
    ]);
  });

  it.each([
    { retentionDays: 29 },
    { checkInOpensMin: -1 },
    { codeExpiryMin: 1441 },
    { brandColor: 'purple' },
    { timezone: 'Mars/Olympus' },
    { countryCode: 'XX' },
  ])('returns invalid_input for %j', async input => {
    const { admin } = await createTestOrganisation();
    await expectRefusal(admin.call('updateOrganisation', input), 'invalid_input');
  });

  it('returns forbidden for a volunteer', async () => {
    const volunteer = await createMember(await createTestOrganisation(), 'volunteer');
    await expectRefusal(volunteer.call('updateOrganisation', { name: 'Mine' }), 'forbidden');
  });
});

describe('each setting changes behaviour', () => {
  it('checkInOpensMin opens check-in earlier', async () => {
    const { org, admin, participant } = await createFamilyFixture();
    const event = await createEvent(org, { startsAt: backend.clock.now() + 45 * MINUTE_MS });
    const before = await checkIn(admin, event, [participant]);

    await admin.call('updateOrganisation', { checkInOpensMin: 60 });

    const after = await checkIn(admin, event, [participant]);
    expect([...before.results, ...after.results]).toMatchObject([
      { reasonCode: 'check_in_closed' },
      { status: 'checked_in' },
    ]);
  });

  it('codeExpiryMin sets the expiry of new codes', async () => {
    const { org, admin, parent, event, participant } = await createFamilyFixture();
    await admin.call('updateOrganisation', { codeExpiryMin: 60 });
    await checkIn(admin, event, [participant]);
    const { expiresAt } = await readPickupCode(org, event, parent.displayName);
    expect(expiresAt).toBe(event.endsAt + HOUR_MS);
  });

  it('timezone decides the day on which a pickup contact’s validity ends', async () => {
    const contact = buildPickupContact(null, { validTo: '2027-01-10' });
    const { org, admin, event, participant } = await createFamilyFixture({
      pickupContacts: [contact],
    });
    await checkIn(admin, event, [participant]);
    const { qrToken } = await readPickupCode(org, event, contact.name);
    await admin.call('verifyPickup', { credential: { qrToken } });

    await admin.call('updateOrganisation', { timezone: 'Pacific/Auckland' });

    await expectRefusal(admin.call('verifyPickup', { credential: { qrToken } }), 'not_authorised');
  });

  it.each([
    [90, 1],
    [30, 0],
  ])('retentionDays %i leaves %i notifications aged 40 days', async (retentionDays, count) => {
    const org = await createTestOrganisation();
    await createNotification(org, org.admin, { sentAt: backend.clock.now() - 40 * DAY_MS });
    await org.admin.call('updateOrganisation', { retentionDays });

    await scheduledJobs.applyRetention.run(backend, backend.clock.now());

    expect(await listDocuments(org, 'notifications')).toHaveLength(count);
  });
});
