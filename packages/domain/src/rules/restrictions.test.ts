import { buildEmptyContacts } from '../entities/contacts';
import { getCollectorDenial, isAuthorisedBetween, isRestrictedName } from './collectors';
import { findGuardianSharingPhone } from './restrictions';

const TODAY = '2027-01-10';
const ana = { name: 'Ana Rivera', phone: '+12025550142', userId: 'ana', memberStatus: 'active' };
const dan = { name: 'Dan Rivera', phone: '+12025550143', userId: null, memberStatus: null };
const rosa = { ...dan, name: 'Rosa Rivera', active: true, validFrom: TODAY, validTo: TODAY };

const buildContacts = fields => ({
  ...buildEmptyContacts('org', 'mia'),
  guardians: [ana, dan],
  ...fields,
});
const buildRestriction = fields => ({
  name: 'Daniel Rivera',
  phone: null,
  userId: null,
  validTo: null,
  ...fields,
});

describe('getCollectorDenial', () => {
  it.each([
    ['2027-01-09', 'not_yet_valid'],
    ['2027-01-10', null],
    ['2027-01-11', 'validity_ended'],
  ])('on %s returns %s for a contact who is valid on 2027-01-10 only', (date, expectedDenial) => {
    expect(getCollectorDenial(buildContacts(), rosa, date)).toBe(expectedDenial);
  });

  it.each([
    ['account', { userId: 'ana' }],
    ['phone', { phone: ana.phone }],
    ['name, whatever its case and accents', { name: 'ANA  rívera' }],
  ])('returns restricted for a match on the %s', (_description, fields) => {
    const contacts = buildContacts({ restrictions: [buildRestriction(fields)] });
    expect(getCollectorDenial(contacts, ana, TODAY)).toBe('restricted');
  });

  it('ignores a restriction that has ended', () => {
    const restrictions = [buildRestriction({ userId: 'ana', validTo: '2027-01-09' })];
    expect(getCollectorDenial(buildContacts({ restrictions }), ana, TODAY)).toBeNull();
  });
});

describe('isAuthorisedBetween', () => {
  it('is true for a validity inside the range', () => {
    expect(isAuthorisedBetween(buildContacts(), rosa, '2027-01-09', '2027-01-11')).toBe(true);
  });

  it('is false for a validity that starts after the range', () => {
    expect(isAuthorisedBetween(buildContacts(), rosa, '2027-01-08', '2027-01-09')).toBe(false);
  });
});

describe('isRestrictedName', () => {
  it('is true for the name on a record that is restricted under another spelling', () => {
    const contacts = buildContacts({ restrictions: [buildRestriction({ phone: dan.phone })] });
    expect(isRestrictedName(contacts, 'Dan Rivera', TODAY)).toBe(true);
  });
});

describe('findGuardianSharingPhone', () => {
  it('finds nobody when the phone alone identifies one guardian', () => {
    expect(
      findGuardianSharingPhone(buildContacts(), buildRestriction({ phone: dan.phone })),
    ).toBeUndefined();
  });

  it('finds the other guardian when the name identifies one', () => {
    expect(findGuardianSharingPhone(buildContacts(), { ...dan, phone: ana.phone })).toBe(ana);
  });

  it('finds a guardian when the phone belongs to two and the name to neither', () => {
    const contacts = buildContacts({ guardians: [ana, { ...dan, phone: ana.phone }] });
    expect(findGuardianSharingPhone(contacts, buildRestriction({ phone: ana.phone }))).toBe(ana);
  });
});
