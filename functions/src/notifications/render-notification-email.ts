import { getNotificationText, type UserNotification } from '@kinlatch/domain/entities/notification';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import { DEFAULT_PREFERENCES } from '@kinlatch/domain/entities/user';
import type { Dependencies } from '../dependencies';
import { renderPassEmail } from '../family/render-pass-email';
import { createTranslate, type Translate } from '../i18n/localiser';
import type { Email } from '../mail/mailer';
import { renderEmail } from '../mail/render-email';
import { createReadStore } from '../store/document-store';
import { loadRecipient } from './load-recipient';

function getFooter(
  t: Translate,
  { refType, sender }: UserNotification,
  { name: organisationName }: Organisation,
): string {
  if (refType === 'invitation') {
    return t('notifications.email.invitationFooter', { organisationName });
  }
  return sender
    ? t('notifications.email.announcementFooter', { organisationName, senderName: sender.name })
    : t('notifications.email.footer', { organisationName });
}

/**
 * Addresses the email from the membership. An invitee who has never signed in has no language, and
 * gets that of the organisation's creator. Returns null when there is nothing left to send.
 */
export async function renderNotificationEmail(
  dependencies: Pick<Dependencies, 'firestore' | 'secrets' | 'clock'>,
  userId: string,
  notification: UserNotification,
): Promise<Email | null> {
  const { orgId } = notification;
  const store = createReadStore(dependencies.firestore, orgId);
  const [recipient, organisation] = await Promise.all([
    loadRecipient(store, orgId, userId),
    store.getOrRefuse('organisations', orgId),
  ]);
  if (!recipient) {
    return null;
  }
  const { email } = recipient.membership;
  const user = recipient.user ?? (await store.get('users', organisation.createdBy));
  const { language } = user?.preferences ?? DEFAULT_PREFERENCES;
  if (notification.refType === 'pickupCode') {
    return renderPassEmail(dependencies, notification, { email, language });
  }
  const { title, body } = getNotificationText(notification, language);
  const footer = getFooter(createTranslate(language), notification, organisation);
  return renderEmail({ to: email, subject: title, heading: title, body, footer });
}
