import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { auditPassDisclosure } from './audit-pass';
import { loadContactPass } from './load-contact-pass';
import { renderQrPng } from './render-qr-png';

/** Gives a guardian the current pass of a pickup contact without an account, as an image to send. */
export async function sharePickupPass(
  context: ActionContext,
  { passId }: ParsedInput<'sharePickupPass'>,
): Promise<ActionOutput<'sharePickupPass'>> {
  const code = await context.store.get('pickupCodes', passId);
  const pass = code && (await loadContactPass(context, code));
  if (pass?.state !== 'active') {
    throw new RefusalError('not_found', `user ${context.userId} has no shareable pass ${passId}`);
  }
  auditPassDisclosure(context, pass);
  return { pass, qrPngBase64: (await renderQrPng(pass.qrToken)).toString('base64') };
}
