import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { ATTENDANCE_WINDOW_MS } from '@kinlatch/domain/entities/roster';
import type { ActionContext } from '../actions/context';
import { readAllPages } from '../store/read-all-pages';

/** Of the attendances, returns those within ATTENDANCE_WINDOW_MS and any older one that is still checked in. */
export async function getRosterCollection(
  context: ActionContext,
  { name }: ParsedInput<'getRosterCollection'>,
): Promise<ActionOutput<'getRosterCollection'>> {
  if (name !== 'attendances') {
    return readAllPages(context, name, []);
  }
  const windowStart = context.now - ATTENDANCE_WINDOW_MS;
  const results = await Promise.all([
    readAllPages(context, name, [['eventEndsAt', '>=', windowStart]]),
    readAllPages(context, name, [
      ['status', '==', 'checked_in'],
      ['eventEndsAt', '<', windowStart],
    ]),
  ]);
  return results.flat();
}
