import type { Dependencies } from '../../functions/src/dependencies';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import { createEmailPushGateway } from '../../functions/src/notifications/email-push-gateway';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../settings';
import { connectEmulatorAdmin, DEV_SECRETS } from './emulator-admin';

/** The dependencies of `npm run dev`: emulators, the local SMTP server, the real clock and the real PushGateway. */
export function createDevDependencies(): Dependencies {
  const services = {
    ...connectEmulatorAdmin(DEV_PROJECT_ID),
    mailer: createSmtpMailer({
      host: DEV_HOST,
      port: DEV_PORTS.smtp,
      from: 'Kinlatch <hello@example.org>',
      requireTLS: false,
    }),
    clock: Date,
    secrets: DEV_SECRETS,
    logger: console,
  };
  return { ...services, pushGateway: createEmailPushGateway(services) };
}
