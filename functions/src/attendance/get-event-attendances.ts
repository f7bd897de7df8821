import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { readAllPages } from '../store/read-all-pages';

export function getEventAttendances(
  context: ActionContext,
  { eventId }: ParsedInput<'getEventAttendances'>,
): Promise<ActionOutput<'getEventAttendances'>> {
  return readAllPages(context, 'attendances', [['eventId', '==', eventId]]);
}
