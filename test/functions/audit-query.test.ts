import { buildAuditQuery } from '@kinlatch/domain/rules/audit-log';
import { getInstant } from '@kinlatch/domain/time';
import { listDocuments, writeDocuments } from '../../dev/factories/organisations';
import { createTestOrganisation } from '../support/backend';

const TIME_ZONE = 'America/Chicago';
const RANGE = { fromDate: '2027-01-09', toDate: '2027-01-09' };
const LAST_MINUTE = getInstant(RANGE.toDate, '23:59', TIME_ZONE);
const NO_FILTER = { actorUserId: null, action: null, entityType: null };

let org;

beforeAll(async () => {
  org = await createTestOrganisation();
  const entry = { actorUserId: 'grace', action: 'saveGroup', entityType: 'group' };
  await writeDocuments(org, 'auditEntries', [
    { ...entry, id: 'nextDay', at: getInstant('2027-01-10', '00:00', TIME_ZONE) },
    { ...entry, id: 'match', at: LAST_MINUTE },
    { ...entry, id: 'otherActor', at: LAST_MINUTE - 1, actorUserId: 'sam' },
    { ...entry, id: 'otherAction', at: LAST_MINUTE - 2, action: 'deleteGroup' },
    { ...entry, id: 'otherType', at: LAST_MINUTE - 3, entityType: 'event' },
  ]);
});

it.each([
  [{}, ['otherActor', 'otherAction', 'otherType']],
  [{ actorUserId: 'grace' }, ['otherAction', 'otherType']],
  [{ action: 'saveGroup' }, ['otherActor', 'otherType']],
  [{ entityType: 'group' }, ['otherActor', 'otherAction']],
  [{ actorUserId: 'grace', action: 'saveGroup' }, ['otherType']],
  [{ actorUserId: 'grace', entityType: 'group' }, ['otherAction']],
  [{ action: 'saveGroup', entityType: 'group' }, ['otherActor']],
  [{ actorUserId: 'grace', action: 'saveGroup', entityType: 'group' }, []],
])('lists one day of audit entries for the filter %j', async (filter, expectedOtherIds) => {
  const spec = buildAuditQuery({ ...NO_FILTER, ...filter }, RANGE, TIME_ZONE);
  const entries = await listDocuments(org, 'auditEntries', spec);
  expect(entries.map(({ id }) => id)).toEqual(['match', ...expectedOtherIds]);
});
