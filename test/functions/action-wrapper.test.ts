import { randomUUID } from 'node:crypto';
import { createMember, listDocuments, readDocument } from '../../dev/factories/organisations';
import { executeAction } from '../../functions/src/actions/execute-action';
import { backend, createTestOrganisation, expectRefusal } from '../support/backend';

const buildGroupInput = (fields = {}) => ({ id: randomUUID(), name: 'Nursery', ...fields });

describe('executeAction', () => {
  it('returns unauthenticated without an ID token', async () => {
    await expectRefusal(executeAction(backend, undefined, {}), 'unauthenticated');
  });

  it('returns invalid_input for an unknown action', async () => {
    const { admin } = await createTestOrganisation();
    await expectRefusal(admin.call('constructor', {}), 'invalid_input');
  });

  it('returns forbidden for a role that the contract does not list', async () => {
    const volunteer = await createMember(await createTestOrganisation(), 'volunteer');
    await expectRefusal(volunteer.call('saveGroup', buildGroupInput()), 'forbidden');
  });

  it('names the field that failed validation', async () => {
    const { admin } = await createTestOrganisation();
    await expect(admin.call('saveGroup', buildGroupInput({ name: ' ' }))).rejects.toMatchObject({
      details: { reasonCode: 'invalid_input', field: 'name' },
    });
  });

  it('commits an audit entry with the change', async () => {
    const org = await createTestOrganisation();
    await org.admin.call('saveGroup', buildGroupInput());
    expect(await listDocuments(org, 'auditEntries')).toMatchObject([
      {
        action: 'saveGroup',
        actorUserId: org.admin.userId,
        before: null,
        after: { name: 'Nursery' },
      },
    ]);
  });

  it('changes nothing when a requestId is repeated', async () => {
    const org = await createTestOrganisation();
    const input = buildGroupInput();
    const requestId = randomUUID();
    await org.admin.call('saveGroup', input, { requestId });
    await org.admin.call('saveGroup', { ...input, name: 'Infants' });

    await org.admin.call('saveGroup', input, { requestId });

    expect(await readDocument(org, 'groups', input.id)).toMatchObject({ name: 'Infants' });
    expect(await listDocuments(org, 'auditEntries')).toHaveLength(2);
  });

  it('returns the first output when a requestId is repeated', async () => {
    const { admin } = await createTestOrganisation();
    const input = {
      name: 'Maple Daycare',
      timezone: 'Europe/London',
      countryCode: 'GB',
      displayName: 'Grace',
    };
    const overrides = { requestId: randomUUID(), orgId: null };
    const firstOutput = await admin.call('createOrganisation', input, overrides);
    expect(await admin.call('createOrganisation', input, overrides)).toEqual(firstOutput);
  });
});
