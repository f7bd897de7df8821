import type { ActionOutput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { readAllPages } from '../store/read-all-pages';

export function getMembers(context: ActionContext): Promise<ActionOutput<'getMembers'>> {
  return readAllPages(context, 'memberships', [['orgId', '==', context.orgId]]);
}
