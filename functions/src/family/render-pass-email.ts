import { getNotificationText, type UserNotification } from '@kinlatch/domain/entities/notification';
import type { Language } from '@kinlatch/domain/entities/user';
import { getCodeStatus } from '@kinlatch/domain/rules/pickup-codes';
import type { Dependencies } from '../dependencies';
import { createLocaliser } from '../i18n/localiser';
import type { Email } from '../mail/mailer';
import { renderEmail } from '../mail/render-email';
import { derivePin } from '../pickup-codes/code-secrets';
import { createReadStore } from '../store/document-store';
import { renderQrPng } from './render-qr-png';

/**
 * Derives the pass of a `pickupCode` notification at sending. Returns null when the code is no
 * longer usable. The recipient has not accepted their invitation, so the email names no child.
 */
export async function renderPassEmail(
  { firestore, secrets, clock }: Pick<Dependencies, 'firestore' | 'secrets' | 'clock'>,
  notification: UserNotification,
  { email, language }: { email: string; language: Language },
): Promise<Email | null> {
  const store = createReadStore(firestore, notification.orgId);
  const [organisation, code] = await Promise.all([
    store.getOrRefuse('organisations', notification.orgId),
    store.get('pickupCodes', notification.refId),
  ]);
  if (
    code?.collectorUserId !== notification.userId ||
    code.attendanceIds.length === 0 ||
    getCodeStatus(code, clock.now()) !== 'active'
  ) {
    return null;
  }
  const { t, formatInstant } = createLocaliser(language, organisation);
  const { title, body } = getNotificationText(notification, language);
  return renderEmail({
    to: email,
    subject: title,
    heading: title,
    body,
    code: derivePin(secrets, code.qrToken),
    qrPng: await renderQrPng(code.qrToken),
    footer: t('family.passEmailFooter', { time: formatInstant(code.expiresAt, 'dateTime') }),
  });
}
