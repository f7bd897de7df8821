import type { Dependencies } from '../../functions/src/dependencies';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../settings';
import { connectEmulatorAdmin, DEV_SECRETS } from './emulator-admin';
import { FakePushGateway } from './fake-push-gateway';

/** The dependencies of `npm run dev`: emulators, the local SMTP server and the real clock. */
export function createDevDependencies(): Dependencies {
  return {
    ...connectEmulatorAdmin(DEV_PROJECT_ID),
    mailer: createSmtpMailer({
      host: DEV_HOST,
      port: DEV_PORTS.smtp,
      from: 'Kinlatch <hello@example.org>',
      requireTLS: false,
    }),
    pushGateway: new FakePushGateway(),
    clock: Date,
    secrets: DEV_SECRETS,
    logger: console,
  };
}
