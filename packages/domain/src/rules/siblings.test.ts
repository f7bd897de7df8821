import { groupSiblings, listSiblingGroups } from './siblings';

const buildAdult = (name, phone = '+12025550142') => ({ name, phone, userId: null });
const [ana, dan, eve] = ['Ana', 'Dan', 'Eve'].map(name => buildAdult(name));

function listFamilies(guardiansById, { matchIds = Object.keys(guardiansById), excludedId } = {}) {
  const entries = Object.entries(guardiansById);
  const groups = groupSiblings(
    entries.map(([id]) => ({ id })),
    Object.fromEntries(entries.map(([id, guardians]) => [id, { guardians }])),
  );
  const matches = matchIds.map(id => ({ id }));
  return listSiblingGroups(matches, groups, ({ id }) => id !== excludedId).map(({ participants }) =>
    participants.map(({ id }) => id),
  );
}

describe('groupSiblings', () => {
  it('joins half-siblings through a participant who has both guardians', () => {
    expect(listFamilies({ ava: [ana], leo: [dan], mia: [ana, dan] })).toEqual([
      ['ava', 'leo', 'mia'],
    ]);
  });

  it('separates guardians who share only a phone', () => {
    expect(listFamilies({ ava: [ana], ivy: [eve] })).toEqual([['ava'], ['ivy']]);
  });

  it('separates guardians who share only a name', () => {
    expect(listFamilies({ ava: [ana], ivy: [buildAdult('Ana', '+13125550100')] })).toEqual([
      ['ava'],
      ['ivy'],
    ]);
  });

  it('separates participants who have no guardian', () => {
    expect(listFamilies({ ava: [], ivy: [] })).toEqual([['ava'], ['ivy']]);
  });
});

describe('listSiblingGroups', () => {
  const roster = { ava: [ana], ivy: [eve], mia: [ana] };

  it('lists the siblings of a match', () => {
    expect(listFamilies(roster, { matchIds: ['mia'] })).toEqual([['ava', 'mia']]);
  });

  it('leaves out a sibling whom the filter excludes', () => {
    expect(listFamilies(roster, { matchIds: ['mia'], excludedId: 'ava' })).toEqual([['mia']]);
  });
});
