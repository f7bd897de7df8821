import { MINUTE_MS } from '@kinlatch/domain/time';
import { createOrganisation } from '../../factories/organisations';
import type { ScenarioTable } from '../scenario';

export const scenarios: ScenarioTable = {
  async showLog(app, { church: { admin, volunteer, parent, mia, leo, groups, openEvent } }) {
    const eventId = openEvent.id;
    const steps: (() => Promise<unknown>)[] = [
      () => volunteer.call('checkInParticipants', { eventId, participantIds: [leo.id] }),
      () => parent.call('getMedicalNotes', { participantId: mia.id }),
      () =>
        admin.call('saveParticipant', {
          ...mia,
          allergies: [...mia.allergies, 'kiwi'],
          groupIds: groups.slice(2).map(({ id }) => id),
        }),
      () => admin.call('exportReportCsv', { fromDate: '2026-12-01', toDate: '2026-12-31' }),
      () =>
        admin.call('overrideRelease', {
          eventId,
          participantId: leo.id,
          collectorName: 'Rosa Rivera',
          reason: 'Phone battery was flat. Checked photo ID.',
        }),
    ];
    for (const runStep of steps) {
      app.backend.clock.advanceBy(3 * MINUTE_MS);
      await runStep();
    }
    await app.launchApp(admin);
    await app.openRoute('AuditLog');
    await app.waitForText('by override');
    // The skeleton of the next page stays below the fold.
    await app.captureScreen('log', { isBusy: true });
    await app.pressControl(/edited the profile of Mia/);
    await app.captureScreen('entry-profile');
    await app.openRoute('AuditLog');
    await app.pressControl(/by override/);
    await app.captureScreen('entry-override');
    await app.openRoute('AuditLog');
    await app.page.waitForFunction(() => {
      const nextPageSkeleton = document.querySelector('[aria-busy="true"]');
      nextPageSkeleton?.scrollIntoView();
      return nextPageSkeleton === null;
    });
    await app.captureScreen('log-last-page');
    await app.pressControl(/^Person, /);
    await app.captureScreen('filter-person');
    await app.pressControl('Kinlatch (automatic)');
    await app.pressControl(/^Type, /);
    await app.captureScreen('filter-type');
    await app.pressControl('Guardians');
    await app.captureScreen('state-no-matches');
  },

  async showEmptyLog(app) {
    await app.launchApp((await createOrganisation(app.backend)).admin);
    await app.openRoute('AuditLog');
    await app.captureScreen('state-empty');
    await app.setOnline(false);
    await app.captureScreen('state-offline');
  },
};
