import { randomUUID } from 'node:crypto';
import { OVERRIDE_REQUEST_LIFETIME_MS } from '@kinlatch/domain/entities/pickup';
import { dragSlider } from '../../browser/drag-slider';
import { readDocument } from '../../factories/organisations';
import type { DemoChurch } from '../../seed/seed-church';
import { checkInSiblings, readToken } from '../pickup-family';
import type { ScenarioTable } from '../scenario';

const REASON =
  'Ana is stuck at work and called to say that her neighbour is coming. I checked his licence.';

async function createRequest(church: DemoChurch): Promise<string> {
  const id = randomUUID();
  await checkInSiblings(church);
  await church.volunteer.call('requestOverride', {
    id,
    eventId: church.openEvent.id,
    participantId: church.mia.id,
    collectorName: 'Tom Okafor',
    reason: REASON,
  });
  return id;
}

export const scenarios: ScenarioTable = {
  async request(app, { church }) {
    const attendanceId = await checkInSiblings(church);
    await app.launchApp(church.volunteer);
    await app.openRoute('Override', { attendanceId });
    await app.captureScreen('form-volunteer');
    await app.setOnline(false);
    await app.captureScreen('form-volunteer-offline');
    await app.setOnline(true);
    await app.fillField('Reason', 'No phone');
    await app.pressControl('Send request');
    await app.captureScreen('form-invalid');
    await app.fillField('Who is collecting', 'Tom Okafor');
    await app.fillField('Reason', REASON);
    await app.pressControl('Send request');
    await app.waitForText('The answer appears here');
    await app.captureScreen('request-pending');
    const pending = await readDocument(church, 'pendingOverrides', church.mia.id);
    await church.admin.call('declineOverride', { id: pending?.requestId ?? '' });
    await app.waitForText('must not leave');
    await app.captureScreen('request-declined');
  },

  async review(app, { church }) {
    const expiredId = await createRequest(church);
    app.backend.clock.advanceBy(OVERRIDE_REQUEST_LIFETIME_MS);
    const requestId = await createRequest(church);
    await app.launchApp(church.admin);
    await app.openRoute('OverrideReview', { requestId });
    await app.captureScreen('review');
    await dragSlider(app, 'Approve and release Mia');
    await app.waitForText('Mia can go with');
    await app.captureScreen('request-approved');
    await app.openRoute('OverrideReview', { requestId: expiredId });
    await app.waitForText('No answer in time');
    await app.captureScreen('request-expired');
  },

  async restrictions(app, { church }) {
    await checkInSiblings(church);
    await app.launchApp(church.admin);
    await app.openRoute('RestrictionEdit', { participantId: church.mia.id });
    await app.pressControl('Dan Rivera');
    await app.captureScreen('restriction-form');
    await app.pressControl('Leo Rivera');
    await app.captureScreen('restriction-siblings');
    await app.pressControl('Save');
    await app.captureScreen('restriction-confirm');
    await app.pressControl('Restrict');
    await app.waitForText('Restriction saved');

    await app.launchApp(church.admin);
    await app.openRoute('Scanner');
    await app.scanText(await readToken(church, church.parent));
    await app.waitForText('Authorised');
    await app.captureScreen('restriction-verify');
    await app.openRoute('ParticipantDetail', { participantId: church.mia.id });
    await app.pressControl('Pickup');
    await app.scrollToText('Pickup restrictions');
    await app.captureScreen('restriction-section');
    await app.pressControl(/^Dan Rivera, No end date/);
    await app.scrollToText('Remove restriction');
    await app.captureScreen('restriction-edit');
  },

  async signOff(app, { church }) {
    const attendanceId = await checkInSiblings(church);
    await app.launchApp(church.admin);
    await app.openRoute('PickupSearch');
    await app.fillField('Search', 'river');
    await app.captureScreen('search-administrator');
    await app.openRoute('Override', { attendanceId });
    await app.fillField('Who is collecting', 'Tom Okafor');
    await app.fillField('Reason', REASON);
    await app.setOnline(false);
    await app.captureScreen('form-administrator-offline');
    await dragSlider(app, 'Sign off and release Mia');
    await app.waitForText('Your override is saved');
    await app.captureScreen('form-queued');
  },
};
