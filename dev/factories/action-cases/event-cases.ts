import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@kinlatch/domain/actions';
import type { eventContracts } from '@kinlatch/domain/contracts/events';
import type { reportContracts } from '@kinlatch/domain/contracts/reports';
import { getPresetRange } from '@kinlatch/domain/rules/report-range';
import { addDays, DAY_MS } from '@kinlatch/domain/time';
import { type CaseFixture, type CaseTable, checkInAtStation } from './case-fixture';

async function prepareReport(fixture: CaseFixture): Promise<ActionInput<'getReport'>> {
  await checkInAtStation(fixture);
  return { ...getPresetRange('last8Weeks', fixture.today), eventId: null, groupId: null };
}

export const eventCases: CaseTable<keyof typeof eventContracts | keyof typeof reportContracts> = {
  saveEvent: ({ admin, event, today }) => ({
    caller: admin,
    input: {
      id: randomUUID(),
      name: 'Kids Club',
      startsAt: event.startsAt + DAY_MS,
      endsAt: event.endsAt + DAY_MS,
      groupIds: [],
      locationName: 'Main hall',
      lat: 41.8781,
      lng: -87.6298,
      radiusM: 150,
      repeat: { weekdays: [3], untilDate: addDays(today, 28) },
    },
  }),
  cancelEvent: ({ admin, eventId }) => ({ caller: admin, input: { eventId, scope: 'single' } }),
  getReport: async fixture => ({ caller: fixture.admin, input: await prepareReport(fixture) }),
  getReportInsight: async fixture => ({
    caller: fixture.admin,
    input: { ...(await prepareReport(fixture)), kind: 'firstVisits' },
  }),
  getAttendanceTrend: ({ volunteer }) => ({ caller: volunteer, input: {} }),
  exportReportCsv: async fixture => ({
    caller: fixture.admin,
    input: await prepareReport(fixture),
  }),
  previewRetention: ({ admin }) => ({ caller: admin, input: { retentionDays: 30 } }),
};
