import { getAttendanceId, parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import { HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { dragSlider } from '../../browser/drag-slider';
import { listDocuments } from '../../factories/organisations';
import { enterWrongPins, WRONG_PIN } from '../../factories/pickup';
import type { DemoChurch } from '../../seed/seed-church';
import { checkInSiblings, readToken, setContactsValidTo } from '../pickup-family';
import type { ScenarioTable } from '../scenario';
import type { ScreenshotSession } from '../screenshot-session';

const OTHER_PERMISSIONS = { location: 'undetermined', notifications: 'granted' } as const;

async function scanAsVolunteer(
  app: ScreenshotSession,
  church: DemoChurch,
  text: string,
): Promise<void> {
  await app.launchApp(church.volunteer);
  await app.openRoute('Scanner');
  await app.scanText(text);
}

/** The code of a guardian who has neither an account nor a photo. */
async function readUnlinkedCode(
  church: DemoChurch,
): Promise<{ qrToken: string; attendanceId: string }> {
  const [code] = await listDocuments(church, 'pickupCodes', {
    where: [['collectorUserId', '==', null]],
    limit: 1,
  });
  return { qrToken: code?.qrToken ?? '', attendanceId: code?.attendanceIds[0] ?? '' };
}

export const scenarios: ScenarioTable = {
  async scanner(app, { church }) {
    await app.launchApp(church.volunteer);
    await app.openRoute('Scanner');
    await app.captureScreen('scanner');
    await app.scanText('https://example.org/menu');
    await app.captureScreen('scanner-unknown-code');
    await app.setFault('verifyPickup', 'hang');
    await app.scanText('a'.repeat(43));
    await app.captureScreen('scanner-verifying', { isBusy: true });
    await app.setOnline(false);
    await app.captureScreen('scanner-offline');
    await app.openRoute('PickupSearch');
    await app.captureScreen('search-offline');
  },

  async cameraPermission(app, { church }) {
    await app.launchApp(church.volunteer, {
      phoneSettings: {
        permissions: { ...OTHER_PERMISSIONS, camera: 'undetermined' },
        promptAnswer: 'denied',
      },
    });
    await app.openRoute('Scanner');
    await app.captureScreen('camera-explanation');
    await app.pressControl('Use the camera');
    await app.captureScreen('camera-denied');
    await app.fillField('Search', 'xq');
    await app.captureScreen('search-no-results');
  },

  async release(app, { church }) {
    await checkInSiblings(church);
    const qrToken = await readToken(church, church.pickupContact);
    await scanAsVolunteer(app, church, qrToken);
    await app.pressControl(/^Leo Rivera, Juniors · in/);
    await app.captureScreen('verify');
    await app.setFault('releaseParticipants', 'fail');
    await dragSlider(app, 'Release Mia');
    await app.waitForText('couldn’t reach');
    await app.captureScreen('verify-error');

    await scanAsVolunteer(app, church, qrToken);
    await dragSlider(app, 'Release Mia and Leo');
    await app.waitForText('can go home');
    await app.waitForText('Point at the parent’s phone');
    await scanAsVolunteer(app, church, qrToken);
    await app.waitForText('Code already used');
    await app.captureScreen('refused-used');
    await app.pressControl('Scan again');
    await app.scanText(await readToken(church, church.secondParent));
    await app.waitForText('Already collected');
    await app.captureScreen('refused-collected');

    // Opened without the scanner below it, to which it would return before every variant is captured.
    await app.launchApp(church.volunteer);
    await app.openRoute('PickupComplete', {
      outcome: 'released',
      collectorName: church.pickupContact.displayName,
      participants: [church.mia, church.leo],
    });
    await app.captureScreen('verify-complete');
  },

  async withoutPhoto(app, { church }) {
    await scanAsVolunteer(app, church, (await readUnlinkedCode(church)).qrToken);
    await app.waitForText('Check their photo ID');
    await app.captureScreen('verify-photo-id');
  },

  async notAuthorised(app, { church }) {
    await checkInSiblings(church);
    const qrToken = await readToken(church, church.pickupContact);
    await setContactsValidTo(church, church.mia.id, '2027-01-09');
    await scanAsVolunteer(app, church, qrToken);
    await app.waitForText('may not collect Mia');
    await app.captureScreen('verify-one-denied');
    await setContactsValidTo(church, church.leo.id, '2027-01-09');
    await dragSlider(app, 'Release Leo');
    await app.waitForText('Not authorised');
    await app.captureScreen('refused-ended');
    await app.pressControl('Scan again');
    await app.scanText('a'.repeat(43));
    await app.waitForText('isn’t one of ours');
    await app.captureScreen('refused-unknown');
  },

  async pinEntry(app, { church }) {
    await checkInSiblings(church);
    const attendanceId = getAttendanceId(church.openEvent.id, church.leo.id);
    await app.launchApp(church.volunteer);
    await app.openRoute('PickupSearch');
    await app.captureScreen('search');
    await app.openRoute('PinEntry', { attendanceId });
    await app.fillField('Pickup PIN', WRONG_PIN);
    await app.waitForText('4 tries left');
    await app.fillField('Pickup PIN', '48');
    await app.captureScreen('pin-wrong');
    await enterWrongPins(church.volunteer, church.openEvent.id, church.leo.id, 3);
    await app.fillField('Pickup PIN', WRONG_PIN);
    await app.waitForText('administrators have been alerted');
    await app.captureScreen('refused-locked');
    await app.openRoute('PickupAlert', { attendanceId });
    await app.waitForText('The fifth wrong PIN');
    await app.captureScreen('alert-locked');
    await app.pressControl('Enter PIN');
    await app.setOnline(false);
    await app.captureScreen('pin-offline');
  },

  async latePickup(app, { church }) {
    const { qrToken, attendanceId } = await readUnlinkedCode(church);
    app.backend.clock.setTime(church.openEvent.endsAt + 20 * MINUTE_MS);
    await app.launchApp(church.admin);
    await app.openRoute('PickupAlert', { attendanceId });
    await app.captureScreen('alert-late');

    app.backend.clock.setTime(church.openEvent.endsAt + 5 * HOUR_MS);
    await scanAsVolunteer(app, church, qrToken);
    await app.waitForText('Pass expired');
    await app.captureScreen('refused-expired');
    await app.openRoute('PickupAlert', { attendanceId });
    await app.captureScreen('alert-overdue');
    await church.admin.call('overrideRelease', {
      ...parseAttendanceId(attendanceId),
      collectorName: 'Tom Okafor',
      reason: 'The family’s car broke down. Confirmed by phone.',
    });
    await app.waitForText('Tom Okafor collected');
    await app.captureScreen('alert-resolved');
  },
};
