import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { listRecipientIds } from './list-recipient-ids';

export async function countAnnouncementRecipients(
  context: ActionContext,
  { audience }: ParsedInput<'countAnnouncementRecipients'>,
): Promise<ActionOutput<'countAnnouncementRecipients'>> {
  return { recipientCount: (await listRecipientIds(context, audience)).length };
}
