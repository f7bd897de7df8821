import { randomUUID } from 'node:crypto';
import { listDocuments, readDocument } from '../../dev/factories/organisations';
import { createGroup } from '../../dev/factories/roster';
import { listUserNotifications } from '../support/attendance';
import { createFamilyFixture, expectRefusal } from '../support/backend';
import { readPickupCode } from '../support/passes';

const TESSA = {
  firstName: 'Tessa',
  lastName: 'Okoye',
  birthDate: '2021-03-09',
  allergies: ['kiwi'],
};
const GUARDIAN = { name: 'Ngozi Okoye', phone: '+12025550160', relation: 'Mother' };
const RESTRICTION = {
  id: 'victor',
  name: 'Victor Hale',
  phone: '+12025550199',
  userId: null,
  validTo: null,
};

function registerFamily({ volunteer, event }, { guardian, ...input } = {}, member = volunteer) {
  return member.call('registerFamily', {
    eventId: event.id,
    guardian: { ...GUARDIAN, ...guardian },
    children: [TESSA],
    ...input,
  });
}

describe('registerFamily', () => {
  it('checks siblings in on one code', async () => {
    const fixture = await createFamilyFixture();
    const { results } = await registerFamily(fixture, {
      children: [TESSA, { ...TESSA, firstName: 'Obi' }],
    });
    expect(results).toMatchObject([{ status: 'checked_in' }, { status: 'checked_in' }]);
    expect(
      (await readPickupCode(fixture.org, fixture.event, GUARDIAN.name)).attendanceIds,
    ).toHaveLength(2);
  });

  it('sets the medical flag and the group for the age', async () => {
    const fixture = await createFamilyFixture();
    const group = await createGroup(fixture.org, { ageMin: 3, ageMax: 5 });
    const { participantIds } = await registerFamily(fixture);
    expect(await readDocument(fixture.org, 'participants', participantIds[0])).toMatchObject({
      hasMedicalFlag: true,
      groupIds: [group.id],
    });
  });

  it('names the guardian as the emergency contact by default', async () => {
    const fixture = await createFamilyFixture();
    const { participantIds } = await registerFamily(fixture);
    expect(await readDocument(fixture.org, 'participantContacts', participantIds[0])).toMatchObject(
      {
        guardians: [{ ...GUARDIAN, userId: null }],
        emergencyContacts: [GUARDIAN],
      },
    );
  });

  it('sends an invitation and the pass to a guardian who gives an email', async () => {
    const fixture = await createFamilyFixture();
    await registerFamily(fixture, { guardian: { email: `${randomUUID()}@example.org` } });
    const notifications = await listDocuments(fixture.org, 'notifications');
    expect(notifications.map(({ refType }) => refType).sort()).toEqual([
      'invitation',
      'pickupCode',
    ]);
  });

  it('returns invalid_input for a birthDate in the future', async () => {
    const children = [{ ...TESSA, birthDate: '2027-01-11' }];
    await expectRefusal(registerFamily(await createFamilyFixture(), { children }), 'invalid_input');
  });
});

describe('a first visit that matches a record', () => {
  const createMatchFixture = () =>
    createFamilyFixture({ archived: true, archivedAt: 0, restrictions: [RESTRICTION] });

  it.each([
    ["a member's email", ({ parent }) => ({ guardian: { email: parent.email } })],
    [
      "a guardian's name and phone",
      ({ parent }) => ({ guardian: { name: 'ana rivera', phone: parent.phone } }),
    ],
    [
      "an archived participant's name and birth date",
      ({ participant }) => ({ children: [TESSA, { ...participant, firstName: 'MÍA' }] }),
    ],
    ["a restriction's name", () => ({ guardian: { name: RESTRICTION.name } })],
    [
      "a restriction's phone",
      () => ({ emergencyContact: { ...GUARDIAN, phone: RESTRICTION.phone } }),
    ],
  ])('adds nobody for %s', async (_match, buildInput) => {
    const fixture = await createMatchFixture();
    await expectRefusal(registerFamily(fixture, buildInput(fixture)), 'needs_administrator');
    expect(await listDocuments(fixture.org, 'participants')).toHaveLength(1);
  });

  it('tells the administrators, and not the volunteer, what matched', async () => {
    const fixture = await createMatchFixture();
    const error = await registerFamily(fixture, { guardian: RESTRICTION }).catch(
      refusal => refusal,
    );
    expect(error.details).toEqual({ reasonCode: 'needs_administrator' });
    expect(await listUserNotifications(fixture.org, fixture.admin)).toMatchObject([
      { refId: fixture.participant.id, body: expect.stringContaining('pickup restriction') },
    ]);
  });

  it('names the match to an administrator at the station', async () => {
    const fixture = await createMatchFixture();
    await expect(
      registerFamily(fixture, { guardian: RESTRICTION }, fixture.admin),
    ).rejects.toMatchObject({
      details: { match: { kind: 'restriction', participantId: fixture.participant.id } },
    });
  });
});
