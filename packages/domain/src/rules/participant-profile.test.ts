import { listPossibleDuplicates, suggestGroup } from './participant-profile';

const buildGroup = (name, ageMin, ageMax) => ({ id: name, name, ageMin, ageMax });

describe('suggestGroup', () => {
  const groups = [buildGroup('Babies', 0, 1), buildGroup('Toddlers', 2, 3)];

  it.each([
    ['the day before', '2027-05-03', 'Babies'],
    ['the day of', '2027-05-04', 'Toddlers'],
  ])('suggests one group on %s a second birthday', (_day, today, expectedName) => {
    expect(suggestGroup(groups, '2025-05-04', today).name).toBe(expectedName);
  });

  it('prefers the narrowest of overlapping ranges', () => {
    const overlapping = [buildGroup('Choir', 2, null), buildGroup('Kids', 0, 10), ...groups];
    expect(suggestGroup(overlapping, '2025-05-04', '2027-05-04').name).toBe('Toddlers');
  });

  it('never suggests a group without ages', () => {
    expect(suggestGroup([buildGroup('Choir', null, null)], '2025-05-04', '2027-05-04')).toBe(
      undefined,
    );
  });
});

describe('listPossibleDuplicates', () => {
  const ava = { id: 'ava', firstName: 'Ava', lastName: 'Lund', birthDate: '2021-05-04' };

  it('matches a name whatever its case and accents', () => {
    expect(listPossibleDuplicates([ava], { ...ava, id: 'new', firstName: 'áva' })).toEqual([ava]);
  });

  it.each([
    ['a twin', { id: 'new', firstName: 'Eva' }],
    ['a namesake born on another day', { id: 'new', birthDate: '2021-05-05' }],
    ['the candidate itself', {}],
  ])('does not match %s', (_name, fields) => {
    expect(listPossibleDuplicates([ava], { ...ava, ...fields })).toEqual([]);
  });
});
