import { buildAttendance, EMPTY_VISIT } from '@kinlatch/domain/entities/attendance';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { writeDocuments } from '../../dev/factories/organisations';
import { createParticipants } from '../../dev/factories/roster';
import { buildCompletedAttendance, createSession } from '../../dev/factories/sessions';
import { checkIn, createTestOrganisation } from '../support/backend';

const RANGE = { fromDate: '2026-12-01', toDate: '2027-01-10' };
const OLDEST_DAYS_AGO_IN_RANGE = 40;
const CHILD_COUNT = 6;
const GROUP_IDS = ['nursery', 'juniors'];

const recordArbitrary = fc.record({
  visitCount: fc.integer({ min: 0, max: 2 }),
  isUndone: fc.constantFrom(false, false, false, true),
  groupIds: fc.subarray(GROUP_IDS),
});
const sessionArbitrary = fc.record({
  daysAgo: fc.integer({ min: 2, max: 50 }),
  isCancelled: fc.constantFrom(false, false, false, true),
  records: fc.array(recordArbitrary, { maxLength: CHILD_COUNT }),
});
const sessionsArbitrary = fc.uniqueArray(sessionArbitrary, {
  minLength: 2,
  maxLength: 6,
  selector: ({ daysAgo }) => daysAgo,
});

async function storeSession(org, children, { daysAgo, isCancelled, records }) {
  const cancellation = isCancelled && { status: 'cancelled', cancelledAt: 1 };
  const event = await createSession(org, { daysAgo, ...cancellation });
  const attendances = records.map(({ visitCount, isUndone, groupIds }, index) =>
    visitCount === 0
      ? buildAttendance(event, children[index], { groupIds })
      : buildCompletedAttendance(event, children[index], {
          groupIds,
          earlierVisits: Array(visitCount - 1).fill(EMPTY_VISIT),
          deletedAt: isUndone ? event.startsAt : null,
        }),
  );
  await writeDocuments(org, 'attendances', attendances);
}

function countDirectly(sessions, groupId) {
  const checkIns = sessions
    .filter(({ daysAgo, isCancelled }) => !isCancelled && daysAgo <= OLDEST_DAYS_AGO_IN_RANGE)
    .sort((first, second) => second.daysAgo - first.daysAgo)
    .map(({ records }) =>
      records
        .map((record, childIndex) => ({ ...record, childIndex }))
        .filter(({ visitCount, isUndone }) => visitCount > 0 && !isUndone)
        .filter(({ groupIds }) => groupId === null || groupIds.includes(groupId)),
    );
  const checkInCount = checkIns.flat().length;
  return {
    checkInCount,
    uniqueParticipantCount: new Set(checkIns.flat().map(({ childIndex }) => childIndex)).size,
    averageAttendance: Number((checkInCount / checkIns.length).toFixed(1)),
    barCounts: checkIns.map(({ length }) => length),
    csvCheckInCount: checkInCount,
    csvRowCount: checkIns.flat().reduce((sum, { visitCount }) => sum + visitCount, 0),
  };
}

async function readFigures({ admin }, groupId) {
  const report = await admin.call('getReport', { ...RANGE, groupId });
  const { csvText } = await admin.call('exportReportCsv', { ...RANGE, groupId });
  const rows = parse(csvText, { bom: true, columns: true });
  return {
    ...report,
    barCounts: report.sessions.map(({ checkInCount }) => checkInCount),
    csvCheckInCount: rows.reduce((sum, row) => sum + Number(row['Check-ins counted']), 0),
    csvRowCount: rows.length,
  };
}

it('keeps totals, chart and CSV equal to a direct count, also after a late sync', async () => {
  const groupArbitrary = fc.constantFrom(null, ...GROUP_IDS);
  const property = fc.asyncProperty(
    sessionsArbitrary,
    groupArbitrary,
    async (sessions, groupId) => {
      const org = await createTestOrganisation();
      const children = await createParticipants(
        org,
        Array(CHILD_COUNT).fill({ groupIds: GROUP_IDS }),
      );
      await Promise.all(sessions.map(session => storeSession(org, children, session)));
      const closedEvent = await createSession(org, { daysAgo: 1, absent: [children[0]] });
      const countWithVisits = visitCount =>
        countDirectly(
          [...sessions, { daysAgo: 1, records: [{ visitCount, groupIds: GROUP_IDS }] }],
          groupId,
        );
      expect(await readFigures(org, groupId)).toMatchObject(countWithVisits(0));

      await checkIn(org.admin, closedEvent, [children[0]], {
        deviceCheckedInAt: closedEvent.startsAt,
      });

      expect(await readFigures(org, groupId)).toMatchObject(countWithVisits(1));
    },
  );
  await fc.assert(property, { seed: 812, numRuns: 8, endOnFailure: true });
});
