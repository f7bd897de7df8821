import { inspect } from 'node:util';
import { HOUR_MS } from '@kinlatch/domain/time';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMember } from '../../dev/factories/organisations';
import { buildGuardian, createEvent, createParticipant } from '../../dev/factories/roster';
import { DEV_HOST } from '../../dev/settings';
import { requestCode } from '../../functions/src/auth/request-code';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import { createEmailPushGateway } from '../../functions/src/notifications/email-push-gateway';
import { notificationJobs } from '../../functions/src/notifications/jobs';
import { backend, checkIn, createTestOrganisation, expectRefusal } from '../support/backend';
import { readPickupCode } from '../support/passes';

let isRejecting;
let receivedTexts;
let dependencies;

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, _session, respond) {
    const { text } = await simpleParser(stream);
    if (isRejecting) {
      respond(new Error('mailbox temporarily unavailable'));
    } else {
      receivedTexts.push(text);
      respond();
    }
  },
});

beforeAll(async () => {
  await new Promise(resolve => smtpServer.listen(0, DEV_HOST, resolve));
  const { port } = smtpServer.server.address();
  const settings = { host: DEV_HOST, port, from: 'hello@example.org', requireTLS: false };
  const services = { ...backend, mailer: createSmtpMailer(settings) };
  dependencies = { ...services, pushGateway: createEmailPushGateway(services) };
});

beforeEach(() => {
  isRejecting = true;
  receivedTexts = [];
});

afterAll(() => new Promise(resolve => smtpServer.close(resolve)));

async function runDeliveryJob() {
  await notificationJobs.retryDeliveries.run(dependencies, backend.clock.now());
  backend.clock.advanceBy(HOUR_MS);
}

it('emails a pass once after the SMTP server recovers, and logs none of it meanwhile', async () => {
  const org = await createTestOrganisation();
  const invitee = await createMember(org, 'parent', { status: 'invited' });
  const participant = await createParticipant(org, { guardians: [buildGuardian(invitee)] });
  const event = await createEvent(org);
  await checkIn(org.admin, event, [participant]);
  const { pin } = await readPickupCode(org, event, invitee.displayName);

  await runDeliveryJob();
  isRejecting = false;
  await runDeliveryJob();
  await runDeliveryJob();

  expect(receivedTexts).toEqual([expect.stringContaining(pin)]);
  expect(backend.loggedErrors).toHaveLength(1);
  expect(inspect(backend.loggedErrors, { depth: null })).not.toMatch(new RegExp(`\\b${pin}\\b`));
});

it('returns email_not_sent for a sign-in code, and allows a new request at once', async () => {
  const sendCode = () => requestCode(dependencies, '192.0.2.1', { email: 'ana@example.org' });
  await expectRefusal(sendCode(), 'email_not_sent');

  isRejecting = false;
  await sendCode();

  expect(receivedTexts).toHaveLength(1);
});
