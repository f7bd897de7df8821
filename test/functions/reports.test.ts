import { EMPTY_VISIT } from '@kinlatch/domain/entities/attendance';
import { DAY_MS, getInstant, MINUTE_MS } from '@kinlatch/domain/time';
import { parse } from 'csv-parse/sync';
import { listDocuments, readDocument, writeDocuments } from '../../dev/factories/organisations';
import {
  createEvent,
  createGroup,
  createParticipant,
  createParticipants,
} from '../../dev/factories/roster';
import { createSession } from '../../dev/factories/sessions';
import { backend, checkIn, createTestOrganisation, expectRefusal } from '../support/backend';

const RANGE = { fromDate: '2026-12-01', toDate: '2027-01-31' };

let org;
let mia;
let leo;

beforeEach(async () => {
  org = await createTestOrganisation();
  [mia, leo] = await createParticipants(org, [{ firstName: 'Mia' }, { firstName: 'Leo' }]);
});

const getReport = filter => org.admin.call('getReport', { ...RANGE, ...filter });
const getInsight = kind => org.admin.call('getReportInsight', { ...RANGE, kind });
const exportCsv = async filter =>
  (await org.admin.call('exportReportCsv', { ...RANGE, ...filter })).csvText;
const exportRows = async filter => parse(await exportCsv(filter), { bom: true, columns: true });

describe('getReport', () => {
  it('counts an empty session and leaves no_show out', async () => {
    await createSession(org, { daysAgo: 14, present: [mia], absent: [leo] });
    await createSession(org, { daysAgo: 7, absent: [mia, leo] });
    expect(await getReport()).toMatchObject({
      checkInCount: 1,
      uniqueParticipantCount: 1,
      sessionCount: 2,
      averageAttendance: 0.5,
    });
  });

  it('counts an open event without caching it', async () => {
    await checkIn(org.admin, await createEvent(org), [mia]);
    expect(await getReport()).toMatchObject({ checkInCount: 1, sessionCount: 1 });
    expect(await listDocuments(org, 'eventSummaries')).toEqual([]);
  });

  it('bounds the range in the time zone of the organisation', async () => {
    await createSession(org, { startsAt: getInstant('2026-12-16', '19:30', 'America/Chicago') });
    expect(await getReport({ toDate: '2026-12-16' })).toMatchObject({ sessionCount: 1 });
    expect(await getReport({ fromDate: '2026-12-17' })).toMatchObject({ sessionCount: 0 });
  });

  it('filters by series', async () => {
    await createSession(org, { seriesId: 'sundays', present: [mia] });
    await createSession(org, { present: [mia, leo] });
    expect(await getReport({ seriesId: 'sundays' })).toMatchObject({
      checkInCount: 1,
      sessionCount: 1,
    });
  });

  it('filters by the groups that a child had at the event', async () => {
    await createSession(org, { present: [{ ...mia, groupIds: ['nursery'] }, leo] });
    expect(await getReport({ groupId: 'nursery' })).toMatchObject({ checkInCount: 1 });
  });

  it('leaves an event for other groups out of the sessions of a group', async () => {
    await createSession(org, { groupIds: ['juniors'], present: [leo] });
    expect(await getReport({ groupId: 'nursery' })).toMatchObject({ sessionCount: 0 });
  });

  it('compares the average with the previous period', async () => {
    await createSession(org, { daysAgo: 60, present: [mia, leo] });
    await createSession(org, { daysAgo: 7, present: [mia] });
    expect(await getReport()).toMatchObject({ changePercent: -50 });
  });

  it('reads a closed event from its summary', async () => {
    const event = await createSession(org, { present: [mia] });
    await getReport();
    const summary = await readDocument(org, 'eventSummaries', event.id);

    await writeDocuments(org, 'eventSummaries', [{ ...summary, cohortsJson: '[]' }]);

    expect(await getReport()).toMatchObject({ checkInCount: 0 });
  });

  it('keeps a late sync that runs during the rebuild of the summary', async () => {
    const event = await createSession(org, { daysAgo: 1, present: [mia] });
    await Promise.all([
      getReport(),
      checkIn(org.admin, event, [leo], { deviceCheckedInAt: event.startsAt }),
    ]);
    expect(await getReport()).toMatchObject({ checkInCount: 2 });
  });

  it.each([
    ['longer than two years', '2025-01-01'],
    ['reversed', '2027-02-01'],
  ])('returns invalid_input for a range that is %s', async (_description, fromDate) => {
    await expectRefusal(getReport({ fromDate }), 'invalid_input');
  });
});

describe('getReportInsight', () => {
  it('lists unarchived children who missed their last three sessions', async () => {
    const archived = await createParticipant(org, { archived: true, archivedAt: 1 });
    const { startsAt } = await createSession(org, { daysAgo: 28, present: [mia], absent: [leo] });
    await createSession(org, { daysAgo: 21, present: [leo], absent: [mia, archived] });
    await createSession(org, { daysAgo: 14, absent: [mia, leo, archived] });
    await createSession(org, { daysAgo: 7, absent: [mia, leo, archived] });

    expect((await getInsight('absentees')).items).toMatchObject([
      { participantName: 'Mia Rivera', session: { startsAt } },
    ]);
  });

  it('lists as first-time visitors only children who never checked in before', async () => {
    await createSession(org, { daysAgo: 400, present: [mia], absent: [leo] });
    await createSession(org, { daysAgo: 7, present: [mia, leo] });
    expect((await getInsight('firstVisits')).items).toMatchObject([{ participantId: leo.id }]);
  });

  it.each([
    [14, 0],
    [15, 1],
  ])(
    'counts a pickup %i minutes after endsAt as %i late pickups',
    async (minuteCount, totalCount) => {
      const endsAt = backend.clock.now() - 6 * DAY_MS;
      await createSession(org, {
        endsAt,
        present: [mia],
        visit: { checkedOutAt: endsAt + minuteCount * MINUTE_MS },
      });
      expect(await getInsight('latePickups')).toMatchObject({ totalCount });
    },
  );

  it('lists overrides with their reason', async () => {
    const visit = { releaseMethod: 'override', overrideReason: 'Phone battery was flat' };
    await createSession(org, { present: [mia], visit });
    expect((await getInsight('overrides')).items).toMatchObject([
      { pickup: { collectorName: 'Ana Rivera', overrideReason: 'Phone battery was flat' } },
    ]);
  });
});

describe('getAttendanceTrend', () => {
  it('follows the most frequent recent series', async () => {
    await createSession(org, { daysAgo: 14, seriesId: 'sundays', present: [mia] });
    await createSession(org, { daysAgo: 7, seriesId: 'sundays', present: [mia, leo] });
    await createSession(org, { daysAgo: 2, name: 'Picnic' });
    expect((await org.admin.call('getAttendanceTrend', {})).sessions).toMatchObject([
      { checkInCount: 1 },
      { checkInCount: 2 },
    ]);
  });
});

describe('exportReportCsv', () => {
  it('writes a visit with times in the zone of the organisation', async () => {
    const group = await createGroup(org);
    const child = await createParticipant(org, { lastName: 'Núñez', groupIds: [group.id] });
    await createSession(org, { present: [child] });

    expect(await exportRows()).toEqual([
      {
        Date: '2027-01-03',
        Event: 'Sunday School',
        Child: 'Mia Núñez',
        Group: 'Explorers',
        'Checked in': '2027-01-03 09:20',
        'Picked up': '2027-01-03 10:50',
        'Checked in by': 'Sam Whitlock',
        'Check-in method': 'Station',
        'Collected by': 'Ana Rivera',
        'Released by': 'Grace Mensah',
        'Pickup method': 'QR code',
        'Override reason': '',
        Visit: '1',
        'Check-ins counted': '1',
      },
    ]);
  });

  it('gives a second visit its own row, which counts no check-in', async () => {
    await createSession(org, { present: [mia], visit: { earlierVisits: [EMPTY_VISIT] } });
    expect(await exportRows()).toMatchObject([
      { Visit: '1', 'Check-ins counted': '1' },
      { Visit: '2', 'Check-ins counted': '0' },
    ]);
  });

  it('starts with a byte-order mark and the headers in the requested language', async () => {
    expect(await exportCsv({ language: 'es' })).toMatch(/^\ufeffFecha,Evento,Niño,/);
  });

  it('keeps cells that start like a formula as text', async () => {
    const visit = { checkedInByName: '+1', releasedToName: '@A1', overrideReason: '-2\n=3' };
    await createSession(org, { name: '=1+1', present: [mia], visit });
    expect(await exportRows()).toMatchObject([
      {
        Event: "'=1+1",
        'Checked in by': "'+1",
        'Collected by': "'@A1",
        'Override reason': "'-2\n=3",
      },
    ]);
  });

  it('writes an audit entry', async () => {
    await createSession(org, { present: [mia, leo] });
    await exportCsv();
    expect(await listDocuments(org, 'auditEntries')).toMatchObject([
      {
        action: 'exportReportCsv',
        actorUserId: org.admin.userId,
        after: { ...RANGE, rowCount: 2 },
      },
    ]);
  });
});
