import { isAnotherMember } from './member-links';

const ADULT = { name: 'Sam Whitlock', phone: '+12025550143' };
const STRANGER = { status: 'active', displayName: 'Sam Reyes', phone: '+12025550199' };

it.each([
  ['another name and phone', {}, true],
  ['another name and no phone', { phone: null }, true],
  ['another name and phone, suspended', { status: 'suspended' }, true],
  ['the same phone', { phone: ADULT.phone }, false],
  ['the same name', { displayName: 'SAM WHITLÖCK' }, false],
  ['a shorter form of the name', { displayName: 'Sam' }, false],
  ['a longer form of the name', { displayName: 'Sam J. Whitlock' }, false],
  ['a pending invitation', { status: 'invited', phone: null }, false],
])('isAnotherMember for a member with %s', (_description, fields, expectedResult) => {
  expect(isAnotherMember({ ...STRANGER, ...fields }, ADULT)).toBe(expectedResult);
});
