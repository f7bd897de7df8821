import type { ParsedInput } from '@kinlatch/domain/actions';
import { isSameName } from '@kinlatch/domain/text';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';

export async function saveGroup(
  context: ActionContext,
  input: ParsedInput<'saveGroup'>,
): Promise<void> {
  const groups = await context.store.query('groups');
  const duplicate = groups.find(({ id, name }) => id !== input.id && isSameName(name, input.name));
  if (duplicate) {
    throw new RefusalError('duplicate_group_name', `name is already used by group ${duplicate.id}`);
  }
  const group = { ...input, orgId: context.orgId };
  context.store.set('groups', group);
  recordAudit(context, {
    entityType: 'group',
    entityId: group.id,
    entityName: group.name,
    before: groups.find(({ id }) => id === group.id),
    after: group,
  });
}
