import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { formatPin } from '@kinlatch/domain/rules/passes';
import { HOUR_MS } from '@kinlatch/domain/time';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createMember, listDocuments, writeDocuments } from '../../dev/factories/organisations';
import {
  buildGuardian,
  buildPickupContact,
  createEvent,
  createParticipant,
} from '../../dev/factories/roster';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import { expectText, launchApp, openRoute, pressControl } from '../support/app';
import { backend, checkIn, createFamilyFixture } from '../support/backend';
import { fetchPass, lockPasses, releaseWithPass } from '../support/family';
import { readPickupCode } from '../support/passes';

async function createCheckedInFixture(participantFields = {}) {
  const fixture = await createFamilyFixture(participantFields);
  await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
  return { ...fixture, pass: await fetchPass(fixture.parent) };
}

async function readQrValue(label) {
  return within(await screen.findByLabelText(label)).UNSAFE_getByType(QRCode).props.value;
}

async function expectPass({ pin, qrToken }) {
  await expectText(formatPin(pin));
  expect(await readQrValue('Pickup QR code')).toBe(qrToken);
}

function setAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

describe('the pass', () => {
  it('has the same PIN and QR after a restart and on a second phone', async () => {
    const { parent, pass } = await createCheckedInFixture();
    const phone = await launchApp(parent);
    await expectPass(pass);
    await launchApp(parent, { phone });
    await expectPass(pass);
    await launchApp(parent, { phone: new FakePhone() });
    await expectPass(pass);
  });

  it('opens offline after a restart, for a staff parent who never opened it online', async () => {
    const { org, admin, volunteer, event } = await createFamilyFixture();
    const poppy = await createParticipant(org, { guardians: [buildGuardian(volunteer)] });
    const phone = await launchApp(volunteer);
    await checkIn(admin, event, [poppy]);
    const pass = await fetchPass(volunteer);
    await waitFor(() =>
      expect(phone.storage.listKeys().map(phone.storage.getString).join()).toContain(pass.qrToken),
    );

    await act(() => phone.network.setOnline(false));
    await launchApp(volunteer, { phone });
    await pressControl('More');
    await pressControl('My children');
    await pressControl(/Tap to show at pickup/);

    await expectText('Saved on this phone. Opens without signal.');
    await expectPass(pass);
  });

  it('is at full brightness only while open in the foreground', async () => {
    const phone = await launchApp((await createCheckedInFixture()).parent);
    await pressControl(/Tap to show at pickup/);
    expect(phone.isAtFullBrightness).toBe(true);
    await setAppState('background');
    expect(phone.isAtFullBrightness).toBe(false);
    await setAppState('active');
    expect(phone.isAtFullBrightness).toBe(true);
    await pressControl('Close');
    expect(phone.isAtFullBrightness).toBe(false);
  });

  it('follows each release, and shows no QR code after the last', async () => {
    const { org, parent, volunteer, event, participant, pass } = await createCheckedInFixture();
    const leo = await createParticipant(org, {
      firstName: 'Leo',
      guardians: [buildGuardian(parent)],
    });
    await checkIn(volunteer, event, [leo]);
    await launchApp(parent);
    await pressControl(/Tap to show at pickup/);

    await releaseWithPass(volunteer, pass, [participant]);
    await expectText(/^Picked up 9:20/);
    await expectPass(pass);
    await releaseWithPass(volunteer, pass, [leo]);

    await expectText('Everyone’s been picked up');
    expect(screen.queryByLabelText(/QR code/)).toBeNull();
  });

  it('is the family check-in code when opened after the last release', async () => {
    const { org, parent, volunteer, participant, pass } = await createCheckedInFixture();
    await releaseWithPass(volunteer, pass, [participant]);
    await launchApp(parent);

    await pressControl('Pass');

    expect(await readQrValue('Check-in QR code')).toBe(
      `kinlatch:family:${org.orgId}:${parent.userId}`,
    );
  });

  it('follows a change of the attendance that sends no notification', async () => {
    const { org, parent } = await createCheckedInFixture();
    await launchApp(parent);
    await pressControl(/Tap to show at pickup/);
    const [attendance] = await listDocuments(org, 'attendances');

    await writeDocuments(org, 'attendances', [{ ...attendance, eventName: 'Family Service' }]);

    await expectText('Hillside Kids · Family Service');
  });

  it('switches between the passes of two events', async () => {
    const { org, parent, volunteer, event, participant } = await createCheckedInFixture();
    const choir = await createEvent(org, { name: 'Choir', endsAt: event.endsAt + HOUR_MS });
    await checkIn(volunteer, choir, [participant]);
    await launchApp(parent);
    await pressControl('Pass');
    await pressControl('Choir');
    await expectPass(await readPickupCode(org, choir, 'Ana Rivera'));
  });

  it('hides the QR once locked, until the guardian gets a new pass', async () => {
    const { parent, volunteer, event, participant } = await createCheckedInFixture();
    await launchApp(parent);
    await pressControl(/Tap to show at pickup/);
    await lockPasses(volunteer, event, participant);
    await expectText('This pass is locked');
    expect(screen.queryByLabelText('Pickup QR code')).toBeNull();

    await pressControl('Get a new pass');

    await expectText('Your new pass is ready');
    await expectPass(await fetchPass(parent));
  });

  it('tells a pickup contact with an expired pass to ask a parent', async () => {
    const { org, volunteer, event } = await createFamilyFixture();
    const contact = await createMember(org, 'pickup_contact');
    await checkIn(volunteer, event, [
      await createParticipant(org, { pickupContacts: [buildPickupContact(contact)] }),
    ]);
    backend.clock.advanceBy(7 * HOUR_MS);
    await launchApp(contact);

    await expectText(/^Ask a parent to get a new pass/);
    expect(screen.queryByText('Get a new pass')).toBeNull();
  });

  it('is shared as an image and a PIN for a contact without an account', async () => {
    const { org, parent, event } = await createCheckedInFixture({
      pickupContacts: [buildPickupContact(null)],
    });
    const { pin } = await readPickupCode(org, event, 'Nora Walsh');
    const phone = await launchApp(parent);

    await pressControl('Share Nora Walsh’s pass');

    await waitFor(() =>
      expect(phone.sharedContents).toMatchObject([
        { message: expect.stringContaining(formatPin(pin)), file: { mimeType: 'image/png' } },
      ]),
    );
  });
});

describe('the desk pass', () => {
  it('appears for the volunteer who checked the child in once the phone reconnects', async () => {
    const { org, volunteer, event, participant } = await createFamilyFixture({
      guardians: [buildGuardian(null)],
    });
    await checkIn(volunteer, event, [participant]);
    const phone = await launchApp(volunteer);
    await act(() => phone.network.setOnline(false));
    await openRoute('DeskPass', { attendanceId: getAttendanceId(event.id, participant.id) });
    await expectText('Connect to show the pass');

    await act(() => phone.network.setOnline(true));

    await expectPass(await readPickupCode(org, event, 'Nora Walsh'));
  });

  it('lets an administrator replace and show a hidden pass, with one audited display', async () => {
    const { org, admin, volunteer, event, participant } = await createFamilyFixture({
      guardians: [buildGuardian(null)],
    });
    await checkIn(volunteer, event, [participant]);
    backend.clock.advanceBy(HOUR_MS);
    await launchApp(admin);
    await openRoute('DeskPass', { attendanceId: getAttendanceId(event.id, participant.id) });

    await pressControl('Make a new pass');
    await pressControl('Replace the pass');

    await expectText(/^Ask them to photograph it/);
    await expectPass(await readPickupCode(org, event, 'Nora Walsh'));
    expect(
      await listDocuments(org, 'auditEntries', { where: [['action', '==', 'showDeskPass']] }),
    ).toHaveLength(1);
  });
});
