import { getCollectionPath } from '@kinlatch/domain/collections';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import { listDocuments } from '../../dev/factories/organisations';
import { enterWrongPins, WRONG_PIN } from '../../dev/factories/pickup';
import { createParticipant } from '../../dev/factories/roster';
import { backend, checkIn, expectRefusal } from '../support/backend';
import { createPickupFixture, expectRefusalDetails, listFirstNames } from '../support/pickup';

async function createFixtureWithMiaOnly(options = {}) {
  const fixture = await createPickupFixture({ ...options, isCheckedIn: false });
  await checkIn(fixture.volunteer, fixture.event, [fixture.mia]);
  return fixture;
}

async function readCollections(parent) {
  const snapshots = await Promise.all(
    (await parent.listCollections()).map(collection => collection.get()),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

describe('the database after a full journey', () => {
  it('holds no PIN, and no token outside pickupCodes', async () => {
    const fixture = await createPickupFixture();
    const { org, volunteer, ana, event, readCode, mia, leo } = fixture;
    const readAllCodes = () =>
      Promise.all(['Ana Rivera', 'Dan Rivera', 'Rosa Rivera', 'Nora Walsh'].map(readCode));
    await fixture.saveContact(mia, {
      id: 'nora',
      name: 'Nora Walsh',
      email: `nora-${org.orgId}@example.org`,
    });
    const firstCodes = await readAllCodes();
    await ana.call('sharePickupPass', { passId: firstCodes[2].id });
    await enterWrongPins(volunteer, event.id, mia.id);
    await ana.call('regeneratePickupCodes', { attendanceId: mia.attendanceId });
    const secondCodes = await readAllCodes();
    await fixture.verifyToken(secondCodes[0]);
    await fixture.releaseWithToken(secondCodes[0], [leo]);
    await volunteer.call('releaseParticipants', {
      credential: { attendanceId: mia.attendanceId, pin: secondCodes[3].pin },
      attendanceIds: [mia.attendanceId],
    });

    const codes = [...firstCodes, ...secondCodes];
    const pinPattern = new RegExp(
      `\\b(${[WRONG_PIN, ...codes.map(({ pin }) => pin)].join('|')})\\b`,
    );
    const documents = [
      ...(await readCollections(backend.firestore)),
      ...(await readCollections(backend.firestore.doc(`organisations/${org.orgId}`))),
    ].map(document => ({
      path: document.ref.parent.path,
      json: JSON.stringify({ ...document.data(), updatedAt: null }),
    }));
    const tokenHolders = documents.filter(({ json }) =>
      codes.some(({ qrToken }) => json.includes(qrToken)),
    );

    expect(documents.filter(({ json }) => pinPattern.test(json))).toEqual([]);
    expect(new Set(tokenHolders.map(({ path }) => path))).toEqual(
      new Set([getCollectionPath(org.orgId, 'pickupCodes')]),
    );
  });
});

describe('a sibling who arrives later', () => {
  it('joins the same token', async () => {
    const { volunteer, event, readCode, verifyToken, leo } = await createFixtureWithMiaOnly();
    const code = await readCode('Ana Rivera');
    await checkIn(volunteer, event, [leo]);
    expect(listFirstNames(await verifyToken(code))).toEqual(['Mia', 'Leo']);
  });

  it('cannot leave with a token that was already used', async () => {
    const { volunteer, event, readCode, releaseWithToken, mia, leo } =
      await createFixtureWithMiaOnly();
    const code = await readCode('Ana Rivera');
    await releaseWithToken(code, [mia]);
    await checkIn(volunteer, event, [leo]);
    await expectRefusal(releaseWithToken(code, [leo]), 'code_used');
  });

  it('joins an unused token whose other participant left with someone else', async () => {
    const { volunteer, event, readCode, releaseWithToken, verifyToken, mia, leo } =
      await createFixtureWithMiaOnly();
    const code = await readCode('Dan Rivera');
    await releaseWithToken(await readCode('Ana Rivera'), [mia]);
    await checkIn(volunteer, event, [leo]);
    expect(listFirstNames(await verifyToken(code))).toEqual(['Leo']);
  });

  it('does not revive a partly used token whose last participant left with someone else', async () => {
    const { org, volunteer, event, guardians, readCode, releaseWithToken, verifyToken, mia, leo } =
      await createPickupFixture();
    const code = await readCode('Dan Rivera');
    await releaseWithToken(code, [mia]);
    await releaseWithToken(await readCode('Ana Rivera'), [leo]);
    await checkIn(volunteer, event, [
      await createParticipant(org, { firstName: 'Ava', guardians }),
    ]);
    await expectRefusalDetails(verifyToken(code), { cause: 'replaced' });
  });

  it('does not lift a lock', async () => {
    const { volunteer, event, readCode, verifyToken, mia, leo } = await createFixtureWithMiaOnly();
    await enterWrongPins(volunteer, event.id, mia.id);
    await checkIn(volunteer, event, [leo]);
    await expectRefusal(verifyToken(await readCode('Ana Rivera')), 'code_locked');
  });

  it('gets a working token when their check-in syncs after the code expired', async () => {
    const { volunteer, event, readCode, verifyToken, leo } = await createFixtureWithMiaOnly();
    backend.clock.advanceBy(8 * HOUR_MS);
    await checkIn(volunteer, event, [leo], { deviceCheckedInAt: FAKE_CLOCK_START });
    expect(listFirstNames(await verifyToken(await readCode('Ana Rivera')))).toContain('Leo');
  });
});

describe('a second visit', () => {
  it('ends the unused token of another collector', async () => {
    const { volunteer, event, readCode, releaseWithToken, mia } = await createPickupFixture();
    const code = await readCode('Dan Rivera');
    await releaseWithToken(await readCode('Ana Rivera'), [mia]);
    await checkIn(volunteer, event, [mia]);
    await expectRefusalDetails(releaseWithToken(code, [mia]), { cause: 'replaced' });
  });

  it('ends the token of a contact who was removed before it and added again during it', async () => {
    const fixture = await createFixtureWithMiaOnly();
    const { volunteer, event, readCode, releaseWithToken, mia } = fixture;
    const code = await readCode('Rosa Rivera');
    await releaseWithToken(await readCode('Ana Rivera'), [mia]);
    await fixture.removeContact(mia);
    backend.clock.advanceBy(MINUTE_MS);
    await checkIn(volunteer, event, [mia]);
    await fixture.saveContact(mia);
    await expectRefusalDetails(releaseWithToken(code, [mia]), { cause: 'replaced' });
  });
});

describe('a pickup contact', () => {
  it('does not get a revoked token back by being added again', async () => {
    const { readCode, removeContact, saveContact, releaseWithToken, mia } =
      await createPickupFixture();
    const code = await readCode('Rosa Rivera');
    await removeContact(mia);
    await saveContact(mia);
    await expectRefusal(releaseWithToken(code, [mia]), 'not_authorised');
  });

  it('can collect from the midnight at which their validity starts, and not before', async () => {
    const { readCode, verifyToken } = await createFixtureWithMiaOnly({
      eventFields: { endsAt: FAKE_CLOCK_START + DAY_MS },
      contactFields: { validFrom: '2027-01-11' },
    });
    const code = await readCode('Rosa Rivera');
    backend.clock.setTime(Date.parse('2027-01-10T23:59:00-06:00'));
    await expectRefusalDetails(verifyToken(code), { cause: 'not_yet_valid' });
    backend.clock.advanceBy(MINUTE_MS);
    expect(listFirstNames(await verifyToken(code))).toEqual(['Mia']);
  });

  it('has a separate code for each family that names them', async () => {
    const { org, volunteer, event, rosa } = await createFixtureWithMiaOnly();
    await checkIn(volunteer, event, [
      await createParticipant(org, { firstName: 'Noah', pickupContacts: [rosa] }),
    ]);
    const codes = await listDocuments(org, 'pickupCodes', {
      where: [['collectorName', '==', rosa.name]],
    });
    expect(codes.map(({ attendanceIds }) => attendanceIds.length)).toEqual([1, 1]);
  });
});

describe('a pass', () => {
  it('has the same PIN and token each time it is loaded', async () => {
    const { ana, readCode } = await createPickupFixture();
    const { pin, qrToken } = await readCode('Ana Rivera');
    await ana.call('getPickupPasses', {});
    backend.clock.advanceBy(HOUR_MS);
    expect((await ana.call('getPickupPasses', {})).passes).toMatchObject([{ pin, qrToken }]);
  });
});
