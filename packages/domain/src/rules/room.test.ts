import { listCallOrder, listRoomEntries } from './room';

describe('listRoomEntries', () => {
  const groups = [{ id: 'nursery' }, { id: 'juniors' }];
  const buildEntry = (id, groupIds, { status, archived = false } = {}) => ({
    id,
    participant: { groupIds, archived },
    attendance: status && { status, groupIds },
  });
  const listIds = (entries, { eventGroupIds = [], groupId = null } = {}) =>
    listRoomEntries(entries, { event: { groupIds: eventGroupIds }, groups, groupId }).map(
      ({ id }) => id,
    );

  it('orders by group, with ungrouped participants last', () => {
    const entries = [
      buildEntry('ava', []),
      buildEntry('leo', ['juniors']),
      buildEntry('mia', ['nursery']),
    ];
    expect(listIds(entries)).toEqual(['mia', 'leo', 'ava']);
  });

  it('lists a participant in two groups once', () => {
    expect(listIds([buildEntry('mia', ['nursery', 'juniors'])])).toEqual(['mia']);
  });

  it('finds a participant under their second group', () => {
    const entries = [buildEntry('ava', ['nursery']), buildEntry('mia', ['nursery', 'juniors'])];
    expect(listIds(entries, { groupId: 'juniors' })).toEqual(['mia']);
  });

  it("lists a participant outside the event's groups only once they arrive", () => {
    const entries = [
      buildEntry('ava', ['nursery']),
      buildEntry('mia', ['nursery'], { status: 'checked_in' }),
    ];
    expect(listIds(entries, { eventGroupIds: ['juniors'] })).toEqual(['mia']);
  });

  it('keeps an archived participant who is still checked in', () => {
    const entries = [
      buildEntry('ava', [], { archived: true }),
      buildEntry('mia', [], { archived: true, status: 'checked_in' }),
    ];
    expect(listIds(entries)).toEqual(['mia']);
  });
});

describe('listCallOrder', () => {
  const ana = { name: 'Ana', phone: '+12025550101', userId: null };
  const dan = { name: 'Dan', phone: '+12025550102', userId: null };
  const contacts = {
    guardians: [dan, { ...ana, isPrimary: true }],
    emergencyContacts: [
      { ...dan, priority: 1 },
      { name: 'Tom', phone: '+12025550103', priority: 2 },
    ],
    restrictions: [],
  };
  const listNames = fields =>
    listCallOrder({ ...contacts, ...fields }, '2027-01-10').map(({ name }) => name);

  it('lists each person once, starting with the primary guardian', () => {
    expect(listNames()).toEqual(['Ana', 'Dan', 'Tom']);
  });

  it('leaves out a restricted person', () => {
    expect(listNames({ restrictions: [{ ...dan, validTo: null }] })).toEqual(['Ana', 'Tom']);
  });
});
