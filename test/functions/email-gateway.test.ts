import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { createNotification, storePreferences } from '../../dev/factories/notifications';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { buildGuardian, createEvent, createParticipant } from '../../dev/factories/roster';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import {
  createEmailPushGateway,
  MAX_DEVICES_PER_MEMBER,
} from '../../functions/src/notifications/email-push-gateway';
import { notificationJobs } from '../../functions/src/notifications/jobs';
import { HOUR_MS } from '../../packages/domain/src/time';
import { backend, checkIn, createTestOrganisation } from '../support/backend';
import { readPickupCode } from '../support/passes';

const pushGateway = createEmailPushGateway(backend);

async function deliverEmailsTo(address) {
  await notificationJobs.retryDeliveries.run({ ...backend, pushGateway }, backend.clock.now());
  return backend.mailer.listEmailsTo(address);
}

async function inviteVolunteer(org) {
  const email = `${randomUUID()}@example.org`;
  await org.admin.call('inviteMember', { email, displayName: 'Jo Park', role: 'volunteer' });
  return email;
}

describe('send', () => {
  it('emails an urgent notification in the recipient’s language', async () => {
    const org = await createTestOrganisation();
    const parent = await createMember(org, 'parent');
    await storePreferences(org, parent, { language: 'es' });
    const translations = { es: { title: 'Ven a la sala', body: 'Mia te necesita.' } };
    await createNotification(org, parent, { isUrgent: true, translations });

    expect(await deliverEmailsTo(parent.email)).toMatchObject([
      { subject: 'Ven a la sala', text: expect.stringContaining('Enviado por Hillside Kids') },
    ]);
  });

  it('does not email a notification that is not urgent', async () => {
    const org = await createTestOrganisation();
    await createNotification(org, org.admin);
    expect(await deliverEmailsTo(org.admin.email)).toEqual([]);
  });

  it('emails an invitee who has no user document', async () => {
    const email = await inviteVolunteer(await createTestOrganisation());
    expect(await deliverEmailsTo(email)).toMatchObject([
      { subject: 'Hillside Kids invited you to Kinlatch' },
    ]);
  });

  it('writes to an invitee in the language of the organisation’s creator', async () => {
    const org = await createTestOrganisation();
    await storePreferences(org, org.admin, { language: 'es' });
    const [{ text }] = await deliverEmailsTo(await inviteVolunteer(org));
    expect(text).toContain('puedes ignorar este correo');
  });

  it('emails an invited guardian a pass that names no child', async () => {
    const org = await createTestOrganisation();
    const invitee = await createMember(org, 'parent', { status: 'invited' });
    const event = await createEvent(org);
    const participant = await createParticipant(org, { guardians: [buildGuardian(invitee)] });
    await checkIn(org.admin, event, [participant]);

    const emails = await deliverEmailsTo(invitee.email);

    const { pin } = await readPickupCode(org, event, invitee.displayName);
    expect(emails).toMatchObject([{ text: expect.stringContaining(pin) }]);
    expect(JSON.stringify(emails)).not.toContain(participant.firstName);
  });

  it('escapes users’ text in the HTML part', async () => {
    const org = await createTestOrganisation({ name: '<u>Hillside</u>' });
    await createNotification(org, org.admin, {
      isUrgent: true,
      title: '<b>Snow</b>',
      body: '<i>Closed</i> & cold',
      sender: { name: '<s>Grace</s>', phone: null },
    });

    const [{ html }] = await deliverEmailsTo(org.admin.email);

    expect(html).toContain('&lt;i&gt;Closed&lt;/i&gt; &amp; cold');
    expect(html).not.toMatch(/<[ubis]>/);
  });

  it('sends the email once after an SMTP failure', async () => {
    const email = await inviteVolunteer(await createTestOrganisation());
    backend.mailer.isFailing = true;
    expect(await deliverEmailsTo(email)).toEqual([]);

    backend.mailer.isFailing = false;
    backend.clock.advanceBy(HOUR_MS);

    expect(await deliverEmailsTo(email)).toHaveLength(1);
  });
});

describe('register', () => {
  it('is called by registerDevice with the request’s deviceId', async () => {
    const { admin } = await createTestOrganisation();
    await admin.call('registerDevice', {});
    expect(backend.pushGateway.deviceIds).toEqual(['development-device']);
  });

  it('records a device once', async () => {
    const org = await createTestOrganisation();
    await pushGateway.register('phone/1', org.admin);
    await pushGateway.register('phone/1', org.admin);
    expect(await listDocuments(org, 'devices')).toMatchObject([
      { userId: org.admin.userId, deviceId: 'phone/1' },
    ]);
  });

  it('evicts the oldest device beyond the limit', async () => {
    const org = await createTestOrganisation();
    for (let index = 0; index <= MAX_DEVICES_PER_MEMBER; index += 1) {
      backend.clock.advanceBy(1);
      await pushGateway.register(`phone-${index}`, org.admin);
    }
    const deviceIds = (await listDocuments(org, 'devices')).map(({ deviceId }) => deviceId);
    expect(deviceIds).toHaveLength(MAX_DEVICES_PER_MEMBER);
    expect(deviceIds).not.toContain('phone-0');
  });
});

describe('the SMTP mailer with requireTLS', () => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
  });
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => new Promise(resolve => server.close(resolve)));

  it('refuses a server that offers no TLS', async () => {
    const { address: host, port } = server.server.address();
    const mailer = createSmtpMailer({ host, port, from: 'hello@example.org', requireTLS: true });
    await expect(mailer.send({ to: 'ana@example.org', text: 'Hello' })).rejects.toThrow(/STARTTLS/);
  });
});
