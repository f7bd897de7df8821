import type { PickupPass } from '@kinlatch/domain/entities/family';
import type { PickupCode } from '@kinlatch/domain/entities/pickup';
import { isPickupContact } from '@kinlatch/domain/rules/collectors';
import type { ActionContext } from '../actions/context';
import { hasParticipantAccess } from '../contacts/participant-access';
import { loadCodeEntries, loadPass } from './load-pass';

/**
 * The pass for `code` if the caller may share it: its holder is a pickup contact without a
 * `userId`, and the caller is a guardian of every participant that the token could release.
 */
export async function loadContactPass(
  context: ActionContext,
  code: PickupCode,
): Promise<PickupPass | null> {
  if (code.collectorUserId !== null) {
    return null;
  }
  const isShareable = (await loadCodeEntries(context, code)).every(
    ({ contacts, collector }) =>
      hasParticipantAccess(context, contacts, ['guardian']) &&
      (collector === undefined || isPickupContact(collector)),
  );
  return isShareable ? loadPass(context, code) : null;
}
