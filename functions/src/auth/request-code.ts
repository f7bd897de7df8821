import { randomInt } from 'node:crypto';
import {
  requestCodeSchema,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
} from '@kinlatch/domain/schemas/auth';
import { HOUR_MS } from '@kinlatch/domain/time';
import { parseInput } from '../actions/parse-input';
import {
  checkRateLimit,
  consumeRateLimit,
  type RateLimit,
  refundRateLimit,
} from '../actions/rate-limit';
import { RefusalError } from '../actions/refusal-error';
import type { Dependencies } from '../dependencies';
import { createTranslate } from '../i18n/localiser';
import { renderEmail } from '../mail/render-email';
import { runStoreTransaction } from '../store/document-store';
import { getSignInCodeId, hashSignInCode, SIGN_IN_FAILURE_LIMIT } from './sign-in-code';

const ADDRESS_SEND_LIMIT: RateLimit = {
  name: 'signInSends',
  windows: [
    { maxCount: 1, durationMs: SIGN_IN_RESEND_INTERVAL_MS },
    { maxCount: 5, durationMs: HOUR_MS },
  ],
};

/** Generous, because everyone at a venue shares one IP address. */
const IP_SEND_LIMIT: RateLimit = {
  name: 'signInSendsByIp',
  windows: [{ maxCount: 600, durationMs: HOUR_MS }],
};

/** Emails a sign-in code. It never looks the address up, so known and unknown addresses get the same response. */
export async function requestCode(
  dependencies: Dependencies,
  ipAddress: string,
  data: unknown,
): Promise<void> {
  const { firestore, secrets, mailer, clock, logger } = dependencies;
  const { email, language } = parseInput(requestCodeSchema, data);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const now = clock.now();
  const expiresAt = now + SIGN_IN_CODE_LIFETIME_MS;

  await runStoreTransaction(firestore, null, async store => {
    await Promise.all([
      checkRateLimit({ store, now }, SIGN_IN_FAILURE_LIMIT, email),
      consumeRateLimit({ store, now }, ADDRESS_SEND_LIMIT, email),
      consumeRateLimit({ store, now }, IP_SEND_LIMIT, ipAddress),
    ]);
    store.set('signInCodes', {
      id: getSignInCodeId(secrets, email),
      codeHash: hashSignInCode(secrets, email, code),
      expiresAt,
      failedTries: 0,
      purgeAt: expiresAt,
    });
  });

  const t = createTranslate(language ?? 'en');
  try {
    await mailer.send(
      renderEmail({
        to: email,
        subject: t('common.signInEmail.subject', { code }),
        heading: t('common.signInEmail.heading'),
        body: t('common.signInEmail.body'),
        code,
        footer: t('common.signInEmail.footer'),
      }),
    );
  } catch (error) {
    logger.error('sending the sign-in email failed', error);
    await runStoreTransaction(firestore, null, store =>
      refundRateLimit({ store, now }, ADDRESS_SEND_LIMIT, email),
    );
    throw new RefusalError('email_not_sent', 'the SMTP server did not accept the sign-in email');
  }
}
