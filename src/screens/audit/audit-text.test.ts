import { createDateFormatter } from '@kinlatch/domain/date-format';
import { createI18n } from '../../i18n/create-i18n';
import { listFieldChanges } from './audit-fields';
import { getContextText, getSentenceParts } from './audit-sentence';
import { formatAuditValue } from './audit-values';

const { t } = createI18n('en');
const formatters = createDateFormatter('en-GB', 'America/Chicago');

describe('getSentenceParts', () => {
  it.each([
    [
      'Grace released Mia to Ana',
      'releaseParticipants',
      'attendance',
      {},
      { releasedToName: 'Ana' },
    ],
    ['Grace checked in Mia', 'registerFamily', 'attendance', null, { status: 'checked_in' }],
    ['Grace added Mia', 'saveParticipant', 'participant', null, {}],
    ['Grace edited the profile of Mia', 'saveParticipant', 'participant', {}, {}],
    ['Grace invited Mia', 'saveGuardian', 'membership', null, { status: 'invited' }],
    ['Grace suspended Mia', 'updateMembership', 'membership', {}, { status: 'suspended' }],
    ['Grace changed Mia', 'futureAction', 'futureType', {}, {}],
  ])('reads "%s" for %s', (expected, action, entityType, before, after) => {
    const entry = { actorName: 'Grace', entityName: 'Mia', action, entityType, before, after };
    expect(getSentenceParts(t, entry).join('')).toBe(expected);
  });
});

describe('getContextText', () => {
  it.each([
    ['duty', 'eventStartsAt'],
    ['event', 'startsAt'],
  ])('gives the day of the %s', (entityType, field) => {
    const after = { [field]: Date.parse('2027-01-17T15:30:00Z') };
    const entry = { entityType, entityName: 'Sunday School', after };

    expect(getContextText(t, entry, formatters)).toBe('Event on 17 Jan');
  });
});

describe('listFieldChanges', () => {
  it('leaves out the try count of a new invitation', () => {
    expect(listFieldChanges({ before: null, after: { failedPhoneTries: 0 } })).toEqual([]);
  });

  it('leaves out unchanged fields, ids and internal state', () => {
    const before = { firstName: 'Mia', allergies: [], medicalRevision: 0, guardianUserIds: [] };
    const after = { ...before, allergies: ['egg'], medicalRevision: 1, guardianUserIds: ['u1'] };
    expect(listFieldChanges({ before, after })).toEqual([
      { field: 'allergies', before: [], after: ['egg'] },
    ]);
  });

  it('compares nested settings one by one', () => {
    const before = { settings: { retentionDays: 730, codeExpiryMin: 240 } };
    const after = { settings: { retentionDays: 365, codeExpiryMin: 240 } };
    expect(listFieldChanges({ before, after })).toEqual([
      { field: 'retentionDays', before: 730, after: 365 },
    ]);
  });
});

describe('formatAuditValue', () => {
  const context = {
    t,
    entityType: 'attendance',
    formatters,
    names: { members: new Map([['u1', 'Sam']]), groups: new Map([['g1', 'Juniors']]) },
  };

  it.each([
    ['status', 'checked_out', 'Picked up'],
    ['role', 'pickup_contact', 'Pickup contact'],
    ['groupIds', ['g1', 'g2'], 'Juniors, A deleted group'],
    ['confirmedBy', 'u1', 'Sam'],
    ['photoId', 'p1', 'A new photo'],
    ['checkedInAt', Date.parse('2027-01-10T16:20:00Z'), '10 Jan 2027, 10:20'],
    ['archived', true, 'Yes'],
    ['allergies', [], 'None'],
  ])('puts %s %j into words', (field, value, expected) => {
    expect(formatAuditValue(context, field, value, 'after')).toBe(expected);
  });
});
