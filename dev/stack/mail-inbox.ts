import { once } from 'node:events';
import escapeHtml from 'escape-html';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../settings';
import { PROJECT_HEADER } from './stack-status';

export interface InboxEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

const DISPLAYED_EMAIL_COUNT = 30;

function renderInbox(emails: InboxEmail[]): string {
  const items = emails
    .slice(0, DISPLAYED_EMAIL_COUNT)
    .map(
      ({ to, subject, html }) =>
        `<h3>${escapeHtml(subject)}<br><small>to ${escapeHtml(to)}</small></h3>${html}`,
    );
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="3"><title>Kinlatch inbox</title>
    <body style="font-family:sans-serif;max-width:560px;margin:32px auto"><h1>Inbox</h1>${items.join('') || '<p>No email yet.</p>'}`;
}

/** Starts an SMTP server that keeps emails in memory, and serves them as a page and at /emails as JSON, newest first. */
export async function startMailInbox(): Promise<void> {
  const emails: InboxEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        emails.unshift({
          to: session.envelope.rcptTo[0]?.address ?? '',
          subject,
          text,
          html: html || '',
        });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error('SMTP connection failed:', error.message));

  const application = express()
    .get('/', (_, response) =>
      response.set(PROJECT_HEADER, DEV_PROJECT_ID).send(renderInbox(emails)),
    )
    .get('/emails', (_, response) =>
      response
        .set('Access-Control-Allow-Origin', `http://${DEV_HOST}:${DEV_PORTS.metro}`)
        .json(emails),
    );
  await Promise.all([
    once(smtpServer.listen(DEV_PORTS.smtp, DEV_HOST), 'listening'),
    once(application.listen(DEV_PORTS.inbox, DEV_HOST), 'listening'),
  ]);
}
