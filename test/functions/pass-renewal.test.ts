import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { buildGuardian, buildPickupContact, createParticipants } from '../../dev/factories/roster';
import { backend, checkIn, createFamilyFixture, expectRefusal } from '../support/backend';
import {
  buildContactInput,
  fetchPass,
  getLinkFields,
  lockPasses,
  releaseWithPass,
  restrictPerson,
  verifyPass,
} from '../support/family';
import { readPickupCode } from '../support/passes';

/** Mia is checked in. The member `contact` is her pickup contact. */
async function createCheckedInFixture(contactFields = {}) {
  const fixture = await createFamilyFixture();
  const { org, parent, volunteer, event, participant } = fixture;
  const contact = await createMember(org, 'pickup_contact');
  await parent.call(
    'savePickupContact',
    buildContactInput(participant, { ...getLinkFields(contact), ...contactFields }),
  );
  await checkIn(volunteer, event, [participant]);
  return {
    ...fixture,
    contact,
    input: { attendanceId: getAttendanceId(event.id, participant.id) },
  };
}

/** The volunteer has checked in Ben, but not his sister Ada. Their guardian has no account. */
async function createDeskFixture() {
  const fixture = await createFamilyFixture();
  const family = {
    guardians: [buildGuardian(null, { name: 'Will Carter', phone: '+12025550170' })],
    pickupContacts: [buildPickupContact(null)],
  };
  const [ben, ada] = await createParticipants(fixture.org, [
    { ...family, firstName: 'Ben' },
    { ...family, firstName: 'Ada' },
  ]);
  await checkIn(fixture.volunteer, fixture.event, [ben]);
  return {
    ...fixture,
    ben,
    ada,
    input: { attendanceId: getAttendanceId(fixture.event.id, ben.id) },
  };
}

describe('regeneratePickupCodes', () => {
  it('replaces the guardian’s token, so that the earlier one is refused', async () => {
    const { volunteer, parent, input } = await createCheckedInFixture();
    const earlierPass = await fetchPass(parent);

    await parent.call('regeneratePickupCodes', input);

    await expectRefusal(verifyPass(volunteer, earlierPass), 'not_authorised');
    expect((await verifyPass(volunteer, await fetchPass(parent))).participants).toHaveLength(1);
  });

  it('keeps another collector’s active code', async () => {
    const { parent, contact, input } = await createCheckedInFixture();
    const contactPass = await fetchPass(contact);
    await parent.call('regeneratePickupCodes', input);
    expect(await fetchPass(contact)).toEqual(contactPass);
  });

  it('replaces every locked code and resolves the alert', async () => {
    const { org, volunteer, parent, contact, event, participant, input } =
      await createCheckedInFixture();
    await lockPasses(volunteer, event, participant);
    expect(await fetchPass(contact)).toMatchObject({ state: 'locked' });

    await parent.call('regeneratePickupCodes', input);

    expect([await fetchPass(parent), await fetchPass(contact)]).toMatchObject([
      { state: 'active' },
      { state: 'active' },
    ]);
    expect(await listDocuments(org, 'alerts')).toMatchObject([
      { kind: 'locked_code', resolution: 'regenerated' },
    ]);
  });

  it('replaces another collector’s expired code and tells them', async () => {
    const { org, parent, contact, input } = await createCheckedInFixture();
    backend.clock.advanceBy(7 * HOUR_MS);

    await parent.call('regeneratePickupCodes', input);

    expect(await fetchPass(contact)).toMatchObject({
      expiresAt: backend.clock.now() + 4 * HOUR_MS,
    });
    expect(
      await listDocuments(org, 'notifications', { where: [['userId', '==', contact.userId]] }),
    ).toMatchObject([{ title: 'You have a new pickup pass' }]);
  });

  it('issues a code to a contact whose validity began after the first codes expired', async () => {
    const { parent, contact, input } = await createCheckedInFixture({ validFrom: '2027-01-11' });
    backend.clock.advanceBy(DAY_MS);
    await parent.call('regeneratePickupCodes', input);
    expect(await fetchPass(contact)).toMatchObject({ state: 'active' });
  });

  it('allows three regenerations in an hour', async () => {
    const { parent, input } = await createCheckedInFixture();
    for (let count = 0; count < 3; count += 1) {
      await parent.call('regeneratePickupCodes', input);
    }
    await expect(parent.call('regeneratePickupCodes', input)).rejects.toMatchObject({
      details: { reasonCode: 'rate_limited', retryAfterMs: HOUR_MS },
    });
  });

  it('returns forbidden to a pickup contact, a volunteer and another parent', async () => {
    const { org, contact, volunteer, input } = await createCheckedInFixture();
    for (const caller of [contact, volunteer, await createMember(org, 'parent')]) {
      await expectRefusal(caller.call('regeneratePickupCodes', input), 'forbidden');
    }
  });

  it('returns pass_not_needed after the release', async () => {
    const { volunteer, parent, participant, input } = await createCheckedInFixture();
    await releaseWithPass(volunteer, await fetchPass(parent), [participant]);
    await expectRefusal(parent.call('regeneratePickupCodes', input), 'pass_not_needed');
  });

  it('returns guardians_have_joined to an administrator when every guardian is a member', async () => {
    const { admin, input } = await createCheckedInFixture();
    await expectRefusal(admin.call('regeneratePickupCodes', input), 'guardians_have_joined');
  });
});

describe('showDeskPass', () => {
  it('returns only the guardian’s pass to the volunteer who checked the child in', async () => {
    const { org, volunteer, event, input } = await createDeskFixture();
    const { pin, qrToken } = await readPickupCode(org, event, 'Will Carter');
    expect(await volunteer.call('showDeskPass', input)).toMatchObject({
      passes: [{ pin, qrToken }],
      visibleUntil: backend.clock.now() + 10 * MINUTE_MS,
    });
  });

  it('audits each display without storing the token', async () => {
    const { org, volunteer, input } = await createDeskFixture();
    await volunteer.call('showDeskPass', input);
    const { passes } = await volunteer.call('showDeskPass', input);

    const entries = await listDocuments(org, 'auditEntries', {
      where: [['action', '==', 'showDeskPass']],
    });
    expect(entries).toHaveLength(2);
    expect(JSON.stringify([entries, await listDocuments(org, 'requestReceipts')])).not.toContain(
      passes[0].qrToken,
    );
  });

  it('returns desk_pass_closed after 10 minutes', async () => {
    const { volunteer, input } = await createDeskFixture();
    backend.clock.advanceBy(10 * MINUTE_MS + 1);
    await expectRefusal(volunteer.call('showDeskPass', input), 'desk_pass_closed');
  });

  it('returns desk_pass_closed to another volunteer', async () => {
    const { org, input } = await createDeskFixture();
    const otherVolunteer = await createMember(org, 'volunteer');
    await expectRefusal(otherVolunteer.call('showDeskPass', input), 'desk_pass_closed');
  });

  it('stays with the first volunteer after another sends an earlier duplicate', async () => {
    const { org, volunteer, event, ben, input } = await createDeskFixture();
    const otherVolunteer = await createMember(org, 'volunteer');
    await checkIn(otherVolunteer, event, [ben], { deviceCheckedInAt: backend.clock.now() - 1 });

    await expectRefusal(otherVolunteer.call('showDeskPass', input), 'desk_pass_closed');
    expect((await volunteer.call('showDeskPass', input)).passes).toHaveLength(1);
  });

  it('counts the 10 minutes from the sync of a queued check-in', async () => {
    const { volunteer, event, ada } = await createDeskFixture();
    const deviceCheckedInAt = backend.clock.now();
    backend.clock.advanceBy(HOUR_MS);
    await checkIn(volunteer, event, [ada], { deviceCheckedInAt });

    const input = { attendanceId: getAttendanceId(event.id, ada.id) };
    const { visibleUntil } = await volunteer.call('showDeskPass', input);

    expect(visibleUntil).toBe(backend.clock.now() + 10 * MINUTE_MS);
  });

  it('returns desk_pass_closed once someone else has checked in a sibling on the pass', async () => {
    const { admin, volunteer, event, ada, input } = await createDeskFixture();
    await checkIn(admin, event, [ada]);
    await expectRefusal(volunteer.call('showDeskPass', input), 'desk_pass_closed');
  });

  it('returns desk_pass_closed to an administrator who is restricted for a sibling on the pass', async () => {
    const { org, admin, volunteer, event, ada, input } = await createDeskFixture();
    const restrictedAdmin = await createMember(org, 'admin', { displayName: 'Carl Voss' });
    await restrictPerson(admin, ada, { name: 'Carl Voss' });
    await checkIn(volunteer, event, [ada]);
    await expectRefusal(restrictedAdmin.call('showDeskPass', input), 'desk_pass_closed');
  });

  it('returns guardians_have_joined for a guardian who is a member', async () => {
    const { volunteer, input } = await createCheckedInFixture();
    await expectRefusal(volunteer.call('showDeskPass', input), 'guardians_have_joined');
  });

  it('shows an administrator an older pass only after replacing it', async () => {
    const { org, admin, event, input } = await createDeskFixture();
    const earlierCode = await readPickupCode(org, event, 'Will Carter');
    backend.clock.advanceBy(HOUR_MS);
    await expectRefusal(admin.call('showDeskPass', input), 'desk_pass_closed');

    await admin.call('regeneratePickupCodes', input);

    const { passes } = await admin.call('showDeskPass', input);
    expect(passes[0].qrToken).not.toBe(earlierCode.qrToken);
  });
});
