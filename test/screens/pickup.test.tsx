import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { readDocument, writeDocuments } from '../../dev/factories/organisations';
import { enterWrongPins } from '../../dev/factories/pickup';
import { buildRestriction } from '../../dev/factories/restrictions';
import { buildGuardian, createGroup, createParticipant } from '../../dev/factories/roster';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { toPhotoUri } from '../../src/services/photos/photo-cache';
import {
  expectText,
  fillField,
  launchApp,
  openRoute,
  pressControl,
  scanText,
} from '../support/app';
import { checkIn, createFamilyFixture } from '../support/backend';
import { fetchPass } from '../support/family';
import { createPickupFixture, OVERRIDE_REASON } from '../support/pickup';
import { activateSlider } from '../support/slider';

async function openScanner(member, phone = new FakePhone()) {
  await launchApp(member, { phone });
  await openRoute('Scanner');
  return phone;
}

async function fillOverride() {
  await fillField('Who is collecting', 'Tom Okafor');
  await fillField('Reason', OVERRIDE_REASON);
}

/** Holds back the response of each `action` request until `deliverResponses` is called. */
function holdResponses({ network }, action) {
  const responses = [];
  let deliverResponses;
  const delivery = new Promise(resolve => (deliverResponses = resolve));
  const attachClient = network.attachClient.bind(network);
  network.attachClient = client =>
    attachClient({
      ...client,
      callFunction(name, data, timeoutMs) {
        const response = client.callFunction(name, data, timeoutMs);
        if (data.action !== action) {
          return response;
        }
        responses.push(delivery.then(() => response));
        return responses.at(-1);
      },
    });
  return { responses, deliverResponses };
}

const setOnline = (phone, isOnline) => act(() => phone.network.setOnline(isOnline));

describe('the scanner', () => {
  it('verifies a code once, however many frames hold it', async () => {
    const { volunteer, readCode } = await createPickupFixture();
    const { qrToken } = await readCode('Ana Rivera');
    const phone = await openScanner(volunteer);
    await expectText('Point at the parent’s phone');

    await act(async () => [1, 2, 3].forEach(() => phone.scanText(qrToken)));
    await expectText('Authorised');
    await pressControl('Close');
    await scanText(phone, qrToken);

    expect(phone.network.sentRequests.filter(name => name === 'verifyPickup')).toHaveLength(1);
  });

  it('discards a response that arrives after the volunteer moved on', async () => {
    const { volunteer, readCode } = await createPickupFixture();
    const { qrToken } = await readCode('Ana Rivera');
    const phone = new FakePhone();
    const { responses, deliverResponses } = holdResponses(phone, 'verifyPickup');
    await scanText(await openScanner(volunteer, phone), qrToken);
    await pressControl('Enter a PIN instead');
    await waitFor(() => expect(responses).toHaveLength(1));

    await act(async () => {
      deliverResponses();
      await responses[0];
    });

    expect(navigationRef.getCurrentRoute().name).toBe('PickupSearch');
  });

  it('opens check-in only for a family code of this organisation', async () => {
    const { org, volunteer, ana } = await createPickupFixture({ isCheckedIn: false });
    const phone = await openScanner(volunteer);

    await scanText(phone, `kinlatch:family:another:${ana.userId}`);
    await expectText('That code is for another organisation');

    await scanText(phone, `kinlatch:family:${org.orgId}:${ana.userId}`);
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('StationTab'));
  });

  it('falls back to PIN entry when the camera is denied', async () => {
    const { volunteer, readCode, readAttendance, mia, leo } = await createPickupFixture();
    const phone = new FakePhone();
    phone.permissions.camera = 'denied';
    await openScanner(volunteer, phone);

    await pressControl(/^Leo Rivera/);
    await fillField('Pickup PIN', (await readCode('Dan Rivera')).pin);
    await activateSlider('Release Leo');

    await waitFor(() => expect(phone.hapticFeedbacks).toContain('success'));
    expect(await Promise.all([leo, mia].map(readAttendance))).toMatchObject([
      { status: 'checked_out', releaseMethod: 'pin' },
      { status: 'checked_in' },
    ]);
  });
});

describe('verification', () => {
  it('preselects only the participants of the filtered group', async () => {
    const { org, volunteer, readCode } = await createPickupFixture();
    await createGroup(org, { id: 'nursery', name: 'Nursery' });
    await createGroup(org, { id: 'juniors', name: 'Juniors' });
    const phone = await openScanner(volunteer);
    await pressControl('Enter a PIN instead');
    await pressControl('Nursery');
    await pressControl('Back');

    await scanText(phone, (await readCode('Dan Rivera')).qrToken);

    expect(await screen.findByRole('checkbox', { name: /^Mia/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Leo/ })).not.toBeChecked();
  });

  it('shows a restriction and asks for photo ID when the collector has no photo', async () => {
    const { volunteer, readCode, saveRestriction } = await createPickupFixture();
    await saveRestriction();
    await scanText(await openScanner(volunteer), (await readCode('Rosa Rivera')).qrToken);
    await expectText('Dan Rivera can’t collect Mia and Leo.');
    await expectText(/Check their photo ID/);
  });

  it('shows success when a release is retried after its response was lost', async () => {
    const { volunteer, readCode, mia } = await createPickupFixture();
    const phone = await launchApp(volunteer);
    await openRoute('PinEntry', { attendanceId: mia.attendanceId });
    await fillField('Pickup PIN', (await readCode('Ana Rivera')).pin);
    phone.network.faults.set('releaseParticipants', 'drop_response');
    await activateSlider('Release Mia');
    await expectText(/couldn’t reach Kinlatch/);
    phone.network.faults.clear();

    await pressControl('Retry');

    await expectText('Mia can go home');
  });

  it('refuses a contact who was removed between the scan and the slide', async () => {
    const { volunteer, readCode, removeContact, mia } = await createPickupFixture();
    await scanText(await openScanner(volunteer), (await readCode('Rosa Rivera')).qrToken);
    await expectText('Authorised');
    await removeContact(mia);

    await activateSlider('Release Mia and Leo');

    await expectText('Not authorised');
    await expectText(/Keep Mia with you/);
  });
});

describe('an override', () => {
  it('follows the administrator’s approval live on the volunteer’s phone', async () => {
    const { org, admin, volunteer, mia } = await createPickupFixture();
    await launchApp(volunteer);
    await openRoute('Override', { attendanceId: mia.attendanceId });
    await fillOverride();
    await pressControl('Send request');
    await expectText(/The answer appears here/);

    const { requestId } = await readDocument(org, 'pendingOverrides', mia.id);
    await admin.call('approveOverride', { id: requestId });

    await expectText(/Mia can go with Tom Okafor/);
  });

  it('is approved on the administrator’s phone', async () => {
    const { admin, volunteer, overrideInput, readAttendance, mia } = await createPickupFixture();
    await volunteer.call('requestOverride', { ...overrideInput, id: 'request' });
    await launchApp(admin);
    await openRoute('OverrideReview', { requestId: 'request' });

    await activateSlider('Approve and release Mia');

    await expectText('Approved');
    expect(await readAttendance(mia)).toMatchObject({ releaseMethod: 'override' });
  });

  it('is queued on an administrator’s offline phone and sent on reconnection', async () => {
    const { admin, readAttendance, mia } = await createPickupFixture();
    const phone = await launchApp(admin);
    await openRoute('PickupSearch');
    await expectText('Mia Rivera');
    await setOnline(phone, false);
    await expectText('Connect to verify pickup');
    await pressControl(/^Mia Rivera/);
    await fillOverride();
    await activateSlider('Sign off and release Mia');
    await expectText(/saved on this phone/);

    await setOnline(phone, true);

    await waitFor(
      async () => expect(await readAttendance(mia)).toMatchObject({ releasedToName: 'Tom Okafor' }),
      {
        interval: 250,
      },
    );
  });

  it('offers an offline volunteer a call to an administrator in place of the form', async () => {
    const { admin, volunteer, mia } = await createPickupFixture();
    const phone = await launchApp(volunteer);
    await openRoute('PinEntry', { attendanceId: mia.attendanceId });
    await expectText('Mia Rivera');
    await waitFor(() => expect(phone.storage.listKeys().join()).toContain('staffMembers'));
    await setOnline(phone, false);

    await pressControl('Ask an administrator to override');
    await pressControl('Call Grace Mensah');

    expect(phone.openedUrls).toEqual([`tel:${admin.phone}`]);
    expect(screen.queryByLabelText('Reason')).toBeNull();
  });
});

describe('a verified pass', () => {
  it('lists the child whose PIN was entered before their siblings', async () => {
    const { volunteer, ana, mia } = await createPickupFixture();
    await launchApp(volunteer);
    await openRoute('PinEntry', { attendanceId: mia.attendanceId });

    await fillField('Pickup PIN', (await fetchPass(ana)).pin);

    const [firstRow] = await screen.findAllByRole('checkbox');
    expect(firstRow).toHaveAccessibleName(/^Mia Rivera/);
  });

  it('reports a release that finishes after the volunteer went back', async () => {
    const { volunteer, readCode } = await createPickupFixture();
    const phone = new FakePhone();
    const { deliverResponses } = holdResponses(phone, 'releaseParticipants');
    await openScanner(volunteer, phone);
    await scanText(phone, (await readCode('Ana Rivera')).qrToken);
    await activateSlider(/^Release /);
    await pressControl('Close');

    deliverResponses();

    await expectText(/can go home/);
  });
});

describe('an offline override', () => {
  it('shows photos that were never displayed while online', async () => {
    const { org, volunteer, event } = await createFamilyFixture();
    const photoIds = ['restricted', 'child', 'guardian'];
    await writeDocuments(
      org,
      'photos',
      photoIds.map(id => ({ id, orgId: org.orgId, jpegBase64: id })),
    );
    const participant = await createParticipant(org, {
      photoId: 'child',
      guardians: [buildGuardian(null, { photoId: 'guardian' })],
      restrictions: [buildRestriction({ photoId: 'restricted' })],
    });
    await checkIn(volunteer, event, [participant]);
    const phone = await launchApp(org.admin);
    await waitFor(() => expect(phone.storage.listKeys().join()).toContain('photo/guardian'));
    await setOnline(phone, false);

    await openRoute('Override', { attendanceId: getAttendanceId(event.id, participant.id) });

    await waitFor(() =>
      expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual(
        expect.arrayContaining(photoIds.map(toPhotoUri)),
      ),
    );
  });
});

describe('a pickup alert', () => {
  it('leads from Home to the approval of an override request, and then disappears', async () => {
    const { admin, volunteer, overrideInput } = await createPickupFixture();
    await volunteer.call('requestOverride', { ...overrideInput, id: randomUUID() });
    await launchApp(admin);

    await pressControl(/^Override request, Mia Rivera/);
    await activateSlider('Approve and release Mia');
    await pressControl('Done');

    await expectText('Left with Tom Okafor');
    await waitFor(() => expect(screen.queryByText('Override request')).toBeNull());
  });

  it('leads from Home to a locked pass, whose banner goes once a guardian renews it', async () => {
    const { admin, volunteer, ana, event, mia } = await createPickupFixture();
    await enterWrongPins(volunteer, event.id, mia.id);
    await launchApp(admin);
    await pressControl(/^Locked pickup pass, Mia Rivera/);
    await expectText('Pass locked');

    await ana.call('regeneratePickupCodes', { attendanceId: mia.attendanceId });

    await waitFor(() => expect(screen.queryByText('Pass locked')).toBeNull());
  });

  it('offers to call the guardians who are not restricted', async () => {
    const { volunteer, event, saveRestriction, mia } = await createPickupFixture();
    await saveRestriction();
    await enterWrongPins(volunteer, event.id, mia.id);
    await launchApp(volunteer);

    await openRoute('PickupAlert', { attendanceId: mia.attendanceId });

    await expectText(/The fifth wrong PIN/);
    expect(screen.getByRole('button', { name: 'Call Ana Rivera' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call Dan Rivera' })).toBeNull();
  });
});

describe('the restriction form', () => {
  it('restricts a guardian for a sibling too, after a confirmation that names them', async () => {
    const { org, admin, dan, mia, leo } = await createPickupFixture();
    await launchApp(admin);
    await openRoute('RestrictionEdit', { participantId: mia.id });

    await pressControl('Dan Rivera');
    await pressControl('Leo Rivera');
    await pressControl('Save');
    await expectText('Restrict Dan Rivera?');
    await pressControl('Restrict');

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).not.toBe('RestrictionEdit'));
    expect(await readDocument(org, 'participantContacts', leo.id)).toMatchObject({
      restrictions: [{ userId: dan.userId }],
    });
  });
});
