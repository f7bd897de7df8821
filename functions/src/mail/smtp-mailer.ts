import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 8000;
const IMPLICIT_TLS_PORT = 465;

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

export function createSmtpMailer({ from, ...connection }: SmtpSettings): Mailer {
  const transport = createTransport({
    ...connection,
    secure: connection.port === IMPLICIT_TLS_PORT,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ from, ...email });
    },
  };
}
