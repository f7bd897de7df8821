import { randomUUID } from 'node:crypto';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { createMember, createOrganisation } from '../../factories/organisations';
import { enterWrongPins } from '../../factories/pickup';
import { createEvent, createGroup, createParticipant } from '../../factories/roster';
import type { DemoChurch } from '../../seed/seed-church';
import type { ScenarioTable } from '../scenario';

/** Leaves `participants` checked in at an event that ended `elapsedMs` ago. */
async function createEndedEvent(
  church: DemoChurch,
  name: string,
  elapsedMs: number,
  participants: Participant[],
): Promise<void> {
  const endsAt = church.dependencies.clock.now() - elapsedMs;
  const event = await createEvent(church, { name, startsAt: endsAt - HOUR_MS, endsAt });
  await church.volunteer.call('checkInParticipants', {
    eventId: event.id,
    participantIds: participants.map(({ id }) => id),
    deviceCheckedInAt: event.startsAt,
  });
}

export const scenarios: ScenarioTable = {
  async sundayMorning(app, { church }) {
    await createEvent(church, {
      name: 'Youth Night',
      startsAt: church.openEvent.startsAt + 8.5 * HOUR_MS,
      groupIds: church.leo.groupIds,
    });
    for (const { id } of church.checkedInParticipants.slice(0, 3)) {
      await church.admin.call('overrideRelease', {
        eventId: church.openEvent.id,
        participantId: id,
        collectorName: 'Nora Walsh',
        reason: 'Her phone is flat. Photo ID checked.',
      });
    }
    await app.launchApp(church.admin);
    await app.captureScreen('home');
    await app.scrollToText('Recent activity');
    await app.captureScreen('home-activity');
    await app.launchApp(church.volunteer);
    await app.waitForText('All events');
    await app.setOnline(false);
    await app.captureScreen('home-offline');
  },

  async firstLoad(app, { church }) {
    await app.launchApp(church.admin, { faults: { getRosterCollection: 'hang' } });
    await app.captureScreen('loading', { isBusy: true });
  },

  async pickupAlerts(app, { church }) {
    const { admin, volunteer, openEvent, mia, leo } = church;
    const eventId = openEvent.id;
    const override = { eventId, collectorName: 'Tom Okafor', reason: 'Ana called to confirm.' };
    await volunteer.call('checkInParticipants', { eventId, participantIds: [leo.id] });
    await enterWrongPins(volunteer, eventId, leo.id);
    await volunteer.call('checkInParticipants', { eventId, participantIds: [mia.id] });
    await volunteer.call('requestOverride', {
      ...override,
      id: randomUUID(),
      participantId: mia.id,
    });
    await app.launchApp(admin);
    await app.waitForText('Override request');
    await app.captureScreen('alerts-pickup');
    for (const { id } of [mia, leo]) {
      await admin.call('overrideRelease', { ...override, participantId: id });
    }
  },

  async openAlerts(app, { church }) {
    const absent = church.participants.filter(
      participant => !church.checkedInParticipants.includes(participant),
    );
    await createEndedEvent(church, 'Early Club', 140 * MINUTE_MS, absent.slice(3, 4));
    await createEndedEvent(church, 'Breakfast Club', 20 * MINUTE_MS, absent.slice(4, 8));
    await app.launchApp(church.admin);
    await app.captureScreen('alerts');
    await app.pressControl(/^4 late pickups/);
    await app.captureScreen('alerts-list');
  },

  async newOrganisation(app) {
    const org = await createOrganisation(app.backend, {
      name: 'Maple Daycare',
      brandColor: '#6941C6',
    });
    await createGroup(org);
    await app.launchApp(org.admin);
    await app.waitForText('Get set up');
    await app.captureScreen('empty');
    await app.pressControl('Add or import children');
    await app.captureScreen('empty-add-children');
    await createEvent(org, {
      name: 'Full day',
      startsAt: app.backend.clock.now() + DAY_MS + 10 * MINUTE_MS,
    });
    await app.launchApp(await createMember(org, 'volunteer'));
    await app.captureScreen('empty-volunteer');
    await Promise.all([createParticipant(org), createEvent(org, { name: 'Open morning' })]);
    await app.launchApp(org.admin);
    await app.waitForText('Get set up');
    await app.captureScreen('setup-ready');
  },
};
