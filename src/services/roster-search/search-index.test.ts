import { buildSearchIndex, searchRoster } from './search-index';

const ROSTER = [
  ['Finn', "O'Brien", 'Sean O’Brien', '+13125550142'],
  ['Inés', 'Núñez', 'Marta Rivas', '+12025550142'],
  ['Mary-Jane', 'de la Cruz', 'Pilar Soto', '+447700900123'],
  ['Mia', 'Rivera', 'Ana Rivera', '+13120142999'],
  ['美咲', '田中', '田中 由美', '+819012345678'],
];

const index = buildSearchIndex(
  ROSTER.map(([firstName, lastName]) => ({ id: firstName, firstName, lastName })),
  Object.fromEntries(ROSTER.map(([id, , name, phone]) => [id, { guardians: [{ name, phone }] }])),
);

const findFirstNames = query => searchRoster(index, query).map(({ firstName }) => firstName);

describe('searchRoster', () => {
  it.each([
    ['nunez', 'Inés'],
    ['INÉS', 'Inés'],
    ['obrien', 'Finn'],
    ['O’Brien', 'Finn'],
    ['o brien', 'Finn'],
    ['jane', 'Mary-Jane'],
    ['maryjane', 'Mary-Jane'],
    ['delacruz', 'Mary-Jane'],
    ['rivera mi', 'Mia'],
    ['田中', '美咲'],
    ['pilar', 'Mary-Jane'],
  ])('finds the name %s', (query, expectedName) => {
    expect(findFirstNames(query)).toEqual([expectedName]);
  });

  it.each([
    ['2025550142', 'Inés'],
    ['(202) 555-0142', 'Inés'],
    ['+1 202 555 0142', 'Inés'],
    ['07700 900123', 'Mary-Jane'],
    ['marta 0142', 'Inés'],
  ])('finds the phone %s', (query, expectedName) => {
    expect(findFirstNames(query)).toEqual([expectedName]);
  });

  it('ranks both phones that end in four digits above one that only contains them', () => {
    expect(findFirstNames('0142')).toEqual(['Finn', 'Inés', 'Mia']);
  });

  it("ranks a participant's own name above a guardian's", () => {
    expect(findFirstNames('riv')).toEqual(['Mia', 'Inés']);
  });

  it('does not match the middle of a word', () => {
    expect(findFirstNames('vera')).toEqual([]);
  });

  it('treats regular expression syntax as text', () => {
    expect(findFirstNames('m*[')).toEqual([]);
  });

  it('returns everyone for a blank query', () => {
    expect(findFirstNames('  ')).toEqual(ROSTER.map(([firstName]) => firstName));
  });
});
