import { randomUUID } from 'node:crypto';
import { listDocuments, writeDocuments } from '../../dev/factories/organisations';
import { enterWrongPins, WRONG_PIN } from '../../dev/factories/pickup';
import { createEvent } from '../../dev/factories/roster';
import { hashPin } from '../../functions/src/pickup-codes/code-secrets';
import { backend, checkIn, expectRefusal } from '../support/backend';
import {
  createPickupFixture,
  expectRefusalDetails,
  listNotificationTitles,
} from '../support/pickup';

async function listFailedTries(org) {
  return (await listDocuments(org, 'pickupCodes')).map(({ failedTries }) => failedTries);
}

async function createLockedFixture() {
  const fixture = await createPickupFixture();
  const refusals = await enterWrongPins(fixture.volunteer, fixture.event.id, fixture.mia.id);
  return { ...fixture, refusals };
}

describe('a pickup PIN', () => {
  it('releases a sibling of the chosen participant too', async () => {
    const { volunteer, dan, readCode, readAttendance, mia, leo } = await createPickupFixture();
    await volunteer.call('releaseParticipants', {
      credential: { attendanceId: mia.attendanceId, pin: (await readCode('Dan Rivera')).pin },
      attendanceIds: [mia.attendanceId, leo.attendanceId],
    });
    expect(await readAttendance(leo)).toMatchObject({
      releasedTo: dan.userId,
      releaseMethod: 'pin',
    });
  });

  it('is refused for a participant whom its holder may no longer collect', async () => {
    const { readCode, verifyPin, saveContact, mia } = await createPickupFixture();
    const { pin } = await readCode('Rosa Rivera');
    await saveContact(mia, { validTo: '2027-01-09' });
    await expectRefusalDetails(verifyPin(pin, mia), {
      cause: 'validity_ended',
      validityDate: '2027-01-09',
    });
  });

  it('is refused when it matches two codes', async () => {
    const { org, readCode, verifyPin } = await createPickupFixture();
    const { pin } = await readCode('Ana Rivera');
    const { pin: replacedPin, ...code } = await readCode('Dan Rivera');
    await writeDocuments(org, 'pickupCodes', [
      { ...code, pinHash: hashPin(backend.secrets, code.id, pin) },
    ]);
    await expectRefusalDetails(verifyPin(pin), {
      reasonCode: 'not_authorised',
      cause: 'ambiguous_pin',
    });
  });

  it('cannot be told from a wrong one through a sibling who has left', async () => {
    const { readCode, releaseWithToken, verifyPin, mia } = await createPickupFixture();
    const code = await readCode('Ana Rivera');
    await releaseWithToken(code, [mia]);
    const { details } = await verifyPin(WRONG_PIN, mia).catch(error => error);
    await expect(verifyPin(code.pin, mia)).rejects.toHaveProperty('details', details);
  });
});

describe('a wrong PIN', () => {
  it('counts against every active code of the participant, at every event', async () => {
    const { org, volunteer, verifyPin, mia } = await createPickupFixture();
    await checkIn(volunteer, await createEvent(org, { name: 'Choir' }), [mia]);
    await expectRefusal(verifyPin(WRONG_PIN), 'not_authorised');
    expect(await listFailedTries(org)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('counts once when its requestId is repeated', async () => {
    const { org, verifyPin, mia } = await createPickupFixture();
    const overrides = { requestId: randomUUID() };
    await expectRefusalDetails(verifyPin(WRONG_PIN, mia, overrides), { remainingTries: 4 });
    await expectRefusalDetails(verifyPin(WRONG_PIN, mia, overrides), { remainingTries: 4 });
    expect(await listFailedTries(org)).toEqual([1, 1, 1]);
  });

  it('counts when it is sent to releaseParticipants', async () => {
    const { org, volunteer, mia } = await createPickupFixture();
    const credential = { attendanceId: mia.attendanceId, pin: WRONG_PIN };
    await expectRefusal(
      volunteer.call('releaseParticipants', { credential, attendanceIds: [mia.attendanceId] }),
      'not_authorised',
    );
    expect(await listFailedTries(org)).toEqual([1, 1, 1]);
  });

  it('gets no sixth try through parallel requests', async () => {
    const { org, volunteer, event, verifyPin, mia, leo } = await createPickupFixture();
    await enterWrongPins(volunteer, event.id, mia.id, 4);

    await Promise.allSettled(
      [mia, leo, mia, leo].map(participant => verifyPin(WRONG_PIN, participant)),
    );

    const countedTries = await listDocuments(org, 'auditEntries', {
      where: [['action', '==', 'verifyPickup']],
    });
    expect(countedTries).toHaveLength(5);
    expect(await listFailedTries(org)).toEqual([5, 5, 5]);
  });
});

describe('the fifth wrong PIN', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createLockedFixture();
  });

  it('ends a countdown of the remaining tries with code_locked', () => {
    expect(
      fixture.refusals.map(({ details }) => [details.reasonCode, details.remainingTries]),
    ).toEqual([
      ['not_authorised', 4],
      ['not_authorised', 3],
      ['not_authorised', 2],
      ['not_authorised', 1],
      ['code_locked', 0],
    ]);
  });

  it('locks the correct PIN', async () => {
    const { pin } = await fixture.readCode('Ana Rivera');
    await expectRefusal(fixture.verifyPin(pin), 'code_locked');
  });

  it('locks the token', async () => {
    const code = await fixture.readCode('Rosa Rivera');
    await expectRefusal(fixture.releaseWithToken(code, [fixture.leo]), 'code_locked');
  });

  it('notifies the guardians', async () => {
    expect(await listNotificationTitles(fixture.org, fixture.dan)).toContain(
      'The pickup pass for Mia is locked',
    );
  });
});
