import { ACTION_NAMES, contracts } from '@kinlatch/domain/actions';
import { scheduledJobs } from '../functions/src/jobs/scheduled-jobs';
import { en } from '../src/i18n/locales/en';
import { es } from '../src/i18n/locales/es';

/** The `action` of the audit entries that each job writes. */
const JOB_ACTIONS = {
  applyRetention: ['applyRetention'],
  completeEventChanges: ['saveEvent', 'cancelEvent'],
  detectOverduePickups: ['raiseOverdueAlerts'],
  expireOverrideRequests: ['expireOverrideRequests'],
  expireRestrictions: ['expireRestrictions'],
  retryDeliveries: [],
  sendAnnouncementBatches: [],
  sendArrivalReminders: [],
  sendDutyReminders: [],
  updateEventStatuses: ['openEvent', 'closeEvent'],
};

const AUDITED_ACTIONS = new Set([
  ...ACTION_NAMES.filter(name => contracts[name].kind === 'mutation'),
  ...Object.values(JOB_ACTIONS).flat(),
  'exportReportCsv',
]);

it('lists the audited actions of every scheduled job', () => {
  expect(Object.keys(JOB_ACTIONS)).toEqual(Object.keys(scheduledJobs).sort());
});

describe.each([
  ['English', en.audit],
  ['Spanish', es.audit],
])('the %s audit log', (_language, { sentences, actions }) => {
  it('has a sentence for each audited action', () => {
    expect(new Set(Object.keys(sentences))).toEqual(AUDITED_ACTIONS);
  });

  it('has a filter label for each audited action', () => {
    expect(new Set(Object.keys(actions))).toEqual(AUDITED_ACTIONS);
  });
});
