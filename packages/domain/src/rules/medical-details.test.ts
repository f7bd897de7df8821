import fc from 'fast-check';
import {
  getMedicalChanges,
  mergeMedicalDetails,
  removeDuplicateAllergies,
  splitAllergies,
} from './medical-details';

const buildDetails = (fields = {}) => ({
  allergies: [],
  hasMedicalFlag: false,
  medicalNotes: null,
  ...fields,
});

const mergeField = (name, values) =>
  mergeMedicalDetails(...values.map(value => buildDetails({ [name]: value })))[name];

describe('splitAllergies', () => {
  it('splits on commas and semicolons, and drops blanks', () => {
    expect(splitAllergies(' kiwi, bee stings;; latex,')).toEqual(['kiwi', 'bee stings', 'latex']);
  });
});

describe('removeDuplicateAllergies', () => {
  it('keeps the first spelling', () => {
    expect(removeDuplicateAllergies(['Maní', 'egg', 'mani'])).toEqual(['Maní', 'egg']);
  });
});

describe('getMedicalChanges', () => {
  it('returns null when allergies are only reordered', () => {
    const before = buildDetails({ allergies: ['egg', 'milk'] });
    expect(getMedicalChanges(before, buildDetails({ allergies: ['milk', 'egg'] }))).toBeNull();
  });

  it('lists added and removed allergies', () => {
    const before = buildDetails({ allergies: ['egg', 'milk'] });
    expect(getMedicalChanges(before, buildDetails({ allergies: ['milk', 'soy'] }))).toMatchObject({
      addedAllergies: ['soy'],
      removedAllergies: ['egg'],
    });
  });
});

describe('mergeMedicalDetails', () => {
  it('keeps an allergy unless one of the edits removed it', () => {
    const allergies = fc.subarray(['egg', 'milk', 'soy', 'fish', 'kiwi']);
    fc.assert(
      fc.property(allergies, allergies, allergies, (base, local, remote) => {
        const expectedAllergies = [...local, ...remote].filter(
          name => !base.includes(name) || (local.includes(name) && remote.includes(name)),
        );
        expect(new Set(mergeField('allergies', [base, local, remote]))).toEqual(
          new Set(expectedAllergies),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('keeps both versions of notes that both edits changed', () => {
    expect(mergeField('medicalNotes', ['1 puff', '2 puffs', '3 puffs'])).toBe('3 puffs\n\n2 puffs');
  });

  it.each([[['1 puff', '2 puffs', '1 puff']], [['1 puff', '1 puff', '2 puffs']]])(
    'takes the notes from the edit that changed them in %j',
    values => {
      expect(mergeField('medicalNotes', values)).toBe('2 puffs');
    },
  );

  it('leaves notes that were never read unread', () => {
    expect(mergeField('medicalNotes', [null, null, null])).toBeNull();
  });

  it.each([
    [[false, false, true], true],
    [[false, true, false], true],
    [[true, true, false], false],
  ])('takes the flag from the edit that changed it in %j', (values, expectedFlag) => {
    expect(mergeField('hasMedicalFlag', values)).toBe(expectedFlag);
  });
});
