import { DAY_MS } from '@kinlatch/domain/time';
import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import { readDocument } from '../../dev/factories/organisations';
import { buildGuardian, createParticipant } from '../../dev/factories/roster';
import { pickupJobs } from '../../functions/src/pickup/jobs';
import { backend, expectRefusal } from '../support/backend';
import {
  createPickupFixture,
  expectRefusalDetails,
  listFirstNames,
  listNotificationTitles,
} from '../support/pickup';

async function listGuardianUserIds(org, { id }) {
  return (await readDocument(org, 'participants', id)).guardianUserIds;
}

describe('restricting a guardian', () => {
  let fixture;
  let codesBefore;
  beforeAll(async () => {
    fixture = await createPickupFixture();
    const { dan, rosa, mia, readCode } = fixture;
    await dan.call('savePickupContact', {
      ...rosa,
      id: 'nora',
      name: 'Nora Walsh',
      participantId: mia.id,
    });
    codesBefore = {
      dan: await readCode('Dan Rivera'),
      rosa: await readCode('Rosa Rivera'),
      nora: await readCode('Nora Walsh'),
    };
    await fixture.saveRestriction();
  });

  it('fails their code', async () => {
    await expectRefusalDetails(fixture.verifyToken(codesBefore.dan), {
      reasonCode: 'not_authorised',
      cause: 'restricted',
    });
  });

  it('replaces the pass that they could have shared', async () => {
    await expectRefusalDetails(fixture.verifyToken(codesBefore.rosa), { cause: 'replaced' });
  });

  it('deactivates the contacts that they added', async () => {
    await expectRefusalDetails(fixture.verifyToken(codesBefore.nora), { cause: 'inactive' });
  });

  it('removes their read access', async () => {
    expect(await listGuardianUserIds(fixture.org, fixture.leo)).toEqual([fixture.ana.userId]);
  });

  it('links their account although only their name was given', async () => {
    const { restrictions } = await readDocument(fixture.org, 'participantContacts', fixture.mia.id);
    expect(restrictions).toMatchObject([{ userId: fixture.dan.userId }]);
  });

  it('shows at the verification of another collector', async () => {
    const { participants } = await fixture.verifyToken(await fixture.readCode('Ana Rivera'));
    expect(participants[0].restrictions).toMatchObject([{ name: 'Dan Rivera' }]);
  });

  it('keeps them from being added as a contact', async () => {
    await expectRefusal(
      fixture.saveContact(fixture.mia, { id: 'dan', name: 'Dan Rivera' }),
      'contact_restricted',
    );
  });
});

describe('a restricted administrator', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createPickupFixture();
    await fixture.admin.call('updateMembership', { userId: fixture.dan.userId, role: 'admin' });
    await fixture.saveRestriction({ id: 'custody' });
  });

  it('cannot release with the valid token of another collector', async () => {
    const credential = { qrToken: (await fixture.readCode('Ana Rivera')).qrToken };
    await expectRefusal(
      fixture.dan.call('releaseParticipants', {
        credential,
        attendanceIds: [fixture.mia.attendanceId],
      }),
      'forbidden',
    );
  });

  it('cannot override', async () => {
    await expectRefusal(fixture.dan.call('overrideRelease', fixture.overrideInput), 'forbidden');
  });

  it('cannot remove the restriction', async () => {
    await expectRefusal(
      fixture.dan.call('removeRestriction', { id: 'custody', participantId: fixture.mia.id }),
      'forbidden',
    );
  });

  it('is not told of an override request', async () => {
    await fixture.volunteer.call('requestOverride', { ...fixture.overrideInput, id: 'request' });
    expect(await listNotificationTitles(fixture.org, fixture.dan)).not.toContain(
      'Override request for Mia Rivera',
    );
  });
});

describe('saveRestriction', () => {
  it('refuses a phone that the other guardian shares', async () => {
    const { org, ana, dan, saveRestriction } = await createPickupFixture({ isCheckedIn: false });
    const guardians = [buildGuardian(ana), buildGuardian(dan, { phone: ana.phone })];
    const { id: participantId } = await createParticipant(org, { guardians });
    await expectRefusalDetails(
      saveRestriction({ participantId, siblingIds: [], phone: ana.phone }),
      {
        reasonCode: 'restriction_phone_shared',
        name: 'Ana Rivera',
      },
    );
  });

  it('refuses a restriction of its author', async () => {
    const { admin, saveRestriction } = await createPickupFixture({ isCheckedIn: false });
    await expectRefusal(saveRestriction({ userId: admin.userId }), 'restriction_on_self');
  });

  it('refuses an end date in the past', async () => {
    const { saveRestriction } = await createPickupFixture({ isCheckedIn: false });
    await expectRefusal(saveRestriction({ validTo: '2027-01-09' }), 'invalid_input');
  });
});

describe('the end of a restriction', () => {
  it('gives the guardian a working code when it is removed', async () => {
    const { admin, saveRestriction, readCode, verifyToken, mia } = await createPickupFixture();
    await saveRestriction({ id: 'custody' });
    await admin.call('removeRestriction', { id: 'custody', participantId: mia.id });
    expect(listFirstNames(await verifyToken(await readCode('Dan Rivera')))).toEqual(['Mia']);
  });

  it('restores read access after validTo, and not on that day', async () => {
    const { org, ana, dan, saveRestriction, mia } = await createPickupFixture();
    await saveRestriction({ validTo: '2027-01-11' });

    await pickupJobs.expireRestrictions.run(backend, FAKE_CLOCK_START + DAY_MS);
    expect(await listGuardianUserIds(org, mia)).toEqual([ana.userId]);

    await pickupJobs.expireRestrictions.run(backend, FAKE_CLOCK_START + 2 * DAY_MS);
    expect(await listGuardianUserIds(org, mia)).toEqual([ana.userId, dan.userId]);
  });
});
