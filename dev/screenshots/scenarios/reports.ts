import { buildEvent } from '@kinlatch/domain/entities/event';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import {
  createOrganisation,
  type TestOrganisation,
  writeDocuments,
} from '../../factories/organisations';
import { createParticipants } from '../../factories/roster';
import { createSession } from '../../factories/sessions';
import { getHashFraction } from '../../seed/pick-by-hash';
import type { ScenarioTable } from '../scenario';
import type { ScreenshotSession } from '../screenshot-session';

/** Stores summaries without their attendances, which the chart does not read. */
async function createChartOrganisation(
  app: ScreenshotSession,
  sessionCount: number,
): Promise<TestOrganisation> {
  const org = await createOrganisation(app.backend, { brandColor: '#6B3FC9' });
  const { orgId } = org;
  const events = Array.from({ length: sessionCount }, (_, index) => {
    const startsAt =
      app.backend.clock.now() - Math.round(((index + 1) * 350 * DAY_MS) / sessionCount);
    const endsAt = startsAt + HOUR_MS;
    return buildEvent({
      id: `event-${index}`,
      orgId,
      name: 'Daycare',
      startsAt,
      endsAt,
      status: 'closed',
    });
  });
  const summaries = events.map(({ id, endsAt }, index) => {
    const length = 95 + 25 * Math.cos((7 * index) / sessionCount) + 20 * getHashFraction(id);
    const presentIds = Array.from({ length }, (_, childIndex) => `child-${childIndex}`);
    const cohort = { groupIds: [], presentIds, absentIds: [], latePickups: [], overrides: [] };
    return { id, orgId, eventEndsAt: endsAt, cohortsJson: JSON.stringify([cohort]) };
  });
  await createParticipants(
    org,
    Array.from({ length: 140 }, (_, index) => ({ id: `child-${index}` })),
  );
  await writeDocuments(org, 'events', events);
  await writeDocuments(org, 'eventSummaries', summaries);
  return org;
}

export const scenarios: ScenarioTable = {
  async showReport(app, { church }) {
    await app.launchApp(church.admin);
    await app.scrollToText(/^Average of the last/);
    await app.captureScreen('trend');
    await app.openRoute('Reports');
    await app.captureScreen('report');
    await app.pressControl('See as a list');
    await app.captureScreen('session-list');
    await app.pressControl('Close');
    await app.pressControl(/^Event, /);
    await app.captureScreen('event-filter');
    await app.pressControl('Close');
    await app.pressControl(/^Dates, /);
    await app.captureScreen('date-filter');
    await app.pressControl('Choose dates');
    await app.pickDate('From', '2024-01-01');
    await app.pressControl('Use these dates');
    await app.captureScreen('custom-range-invalid');
  },

  async showInsights(app, { church }) {
    const visitors = await createParticipants(
      church,
      ['Noor', 'Elias', 'June', 'Otis'].map(firstName => ({ firstName, lastName: 'Haddad' })),
    );
    const endsAt = app.backend.clock.now() - 2 * DAY_MS;
    await createSession(church, { name: 'Winter Picnic', daysAgo: 5, present: visitors });
    await createSession(church, {
      daysAgo: 2.1,
      endsAt,
      present: [church.leo],
      visit: {
        checkedOutAt: endsAt + 32 * MINUTE_MS,
        releaseMethod: 'override',
        overrideReason: 'Phone battery was flat. Checked photo ID.',
      },
    });
    await app.launchApp(church.admin);
    await app.openRoute('Reports');
    await app.scrollToText('Overrides');
    await app.captureScreen('insights');
    await app.pressControl(/^First-time visitors, See all/);
    await app.captureScreen('insight-list');
  },

  async showChartSizes(app) {
    for (const sessionCount of [1, 30, 500]) {
      await app.launchApp((await createChartOrganisation(app, sessionCount)).admin);
      await app.openRoute('Reports');
      await app.pressControl(/^Dates, /);
      await app.pressControl('Last 12 months');
      await app.captureScreen(`chart-${sessionCount}`);
    }
    await app.page.getByRole('img', { name: /^All 500 sessions/ }).click({ delay: 200 });
    await app.captureScreen('chart-500-moved');
  },

  async showStates(app, { daycare }) {
    await app.launchApp((await createOrganisation(app.backend)).admin);
    await app.openRoute('Reports');
    await app.captureScreen('state-empty');
    for (const [name, fault] of [
      ['loading', 'hang'],
      ['error', 'fail'],
    ] as const) {
      await app.launchApp(daycare.admin, { faults: { getReport: fault } });
      await app.openRoute('Reports');
      await app.captureScreen(`state-${name}`, { isBusy: fault === 'hang' });
    }
    await app.launchApp(daycare.admin);
    await app.openRoute('Reports');
    await app.waitForText('Average attendance');
    await app.setOnline(false);
    await app.captureScreen('state-offline');
  },
};
