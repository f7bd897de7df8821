import { createNotification, storePreferences } from '../../dev/factories/notifications';
import {
  createMember,
  listDocuments,
  readDocument,
  writeDocuments,
} from '../../dev/factories/organisations';
import { createFunctions } from '../../functions/src/create-functions';
import { deliverNotification } from '../../functions/src/notifications/deliver-notification';
import { notificationJobs } from '../../functions/src/notifications/jobs';
import { DELIVERY_RETRY_DELAYS_MS } from '../../packages/domain/src/rules/notifications';
import { backend, checkIn, createFamilyFixture, createTestOrganisation } from '../support/backend';
import { readPickupCode } from '../support/passes';

const [FIRST_RETRY_DELAY_MS] = DELIVERY_RETRY_DELAYS_MS;

const runRetryJob = () => notificationJobs.retryDeliveries.run(backend, backend.clock.now());
const countSends = ({ id }) =>
  backend.pushGateway.sends.filter(({ notification }) => notification.id === id).length;

async function createDueNotification(fields = {}) {
  const org = await createTestOrganisation();
  return { org, notification: await createNotification(org, org.admin, fields) };
}

async function failDelivery(notification) {
  backend.pushGateway.isFailing = true;
  await deliverNotification(backend, notification);
  backend.pushGateway.isFailing = false;
}

/** Runs `operation` while the gateway's send of `notification` is in progress. */
function runDuringSend(notification, operation) {
  const pushGateway = {
    async send(...parameters) {
      await operation();
      await backend.pushGateway.send(...parameters);
    },
  };
  return deliverNotification({ ...backend, pushGateway }, notification);
}

describe('delivery', () => {
  it('hands a new notification to the PushGateway from the trigger', async () => {
    const { org, notification } = await createDueNotification();
    const { onNotificationCreated } = createFunctions(() => backend);

    await onNotificationCreated.run({ params: { orgId: org.orgId, id: notification.id } });

    expect(backend.pushGateway.sends).toMatchObject([
      { userId: org.admin.userId, notification: { id: notification.id } },
    ]);
  });

  it('sends a notification whose trigger never ran', async () => {
    const { notification } = await createDueNotification();
    await runRetryJob();
    expect(countSends(notification)).toBe(1);
  });

  it('does not send a delivered notification again', async () => {
    const { notification } = await createDueNotification();
    await deliverNotification(backend, notification);
    backend.clock.advanceBy(FIRST_RETRY_DELAY_MS);

    await deliverNotification(backend, notification);
    await runRetryJob();

    expect(countSends(notification)).toBe(1);
  });

  it('sends once when the trigger and the job race on a slow gateway', async () => {
    const { notification } = await createDueNotification();
    backend.pushGateway.delayMs = 100;
    await Promise.all([deliverNotification(backend, notification), runRetryJob()]);
    expect(countSends(notification)).toBe(1);
  });

  it('keeps a read mark that is written during the send', async () => {
    const { org, notification } = await createDueNotification();
    await runDuringSend(notification, async () => {
      const current = await readDocument(org, 'notifications', notification.id);
      await writeDocuments(org, 'notifications', [{ ...current, readAt: 1 }]);
    });
    expect(await readDocument(org, 'notifications', notification.id)).toMatchObject({
      readAt: 1,
      nextDeliveryAt: null,
    });
  });
});

describe('retries', () => {
  it('waits for the back-off after a failure', async () => {
    const { notification } = await createDueNotification();
    await failDelivery(notification);
    backend.clock.advanceBy(FIRST_RETRY_DELAY_MS - 1);
    await runRetryJob();
    expect(countSends(notification)).toBe(0);
  });

  it('sends once the back-off has passed', async () => {
    const { notification } = await createDueNotification();
    await failDelivery(notification);
    backend.clock.advanceBy(FIRST_RETRY_DELAY_MS);
    await runRetryJob();
    expect(countSends(notification)).toBe(1);
  });

  it('logs each failure and stops after the last attempt', async () => {
    const { org, notification } = await createDueNotification();
    for (const delayMs of [0, ...DELIVERY_RETRY_DELAYS_MS]) {
      backend.clock.advanceBy(delayMs);
      await failDelivery(notification);
    }
    expect(backend.loggedErrors).toHaveLength(7);
    expect(await readDocument(org, 'notifications', notification.id)).toMatchObject({
      deliveryAttemptCount: 7,
      nextDeliveryAt: null,
    });
  });
});

describe('check-in and release', () => {
  async function releaseToParent({ org, volunteer, parent, event }) {
    const { qrToken, attendanceIds } = await readPickupCode(org, event, parent.displayName);
    await volunteer.call('releaseParticipants', { credential: { qrToken }, attendanceIds });
  }

  it('succeed while the gateway is failing', async () => {
    const fixture = await createFamilyFixture();
    backend.pushGateway.isFailing = true;

    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    await runRetryJob();
    await releaseToParent(fixture);

    expect(await listDocuments(fixture.org, 'attendances')).toMatchObject([
      { status: 'checked_out' },
    ]);
  });

  it('complete while the check-in’s delivery is still in progress', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    const [notification] = await listDocuments(fixture.org, 'notifications');

    await runDuringSend(notification, () => releaseToParent(fixture));

    expect(await listDocuments(fixture.org, 'attendances')).toMatchObject([
      { status: 'checked_out' },
    ]);
  });
});

describe('recipients', () => {
  it.each([
    ['notifyArrival', 'arrival'],
    ['notifyDuty', 'duty'],
    ['notifyPickup', 'pickup'],
    ['notifyGeneral', 'general'],
  ])('with %s off get every kind except %s', async (preference, mutedKind) => {
    const kinds = ['arrival', 'duty', 'pickup', 'general', 'alert'];
    const org = await createTestOrganisation();
    await storePreferences(org, org.admin, { [preference]: false });

    await Promise.all(
      kinds.map(async kind =>
        deliverNotification(backend, await createNotification(org, org.admin, { kind })),
      ),
    );

    const sentKinds = backend.pushGateway.sends.map(({ notification }) => notification.kind);
    expect(sentKinds.sort()).toEqual(kinds.filter(kind => kind !== mutedKind).sort());
  });

  it.each(['invited', 'suspended'])('who are %s get nothing about a child', async status => {
    const org = await createTestOrganisation();
    const member = await createMember(org, 'parent', { status });
    const fields = { kind: 'alert', refType: 'participant', isUrgent: true };
    await deliverNotification(backend, await createNotification(org, member, fields));
    expect(backend.pushGateway.sends).toEqual([]);
  });

  it('who are suspended get no pass', async () => {
    const org = await createTestOrganisation();
    const member = await createMember(org, 'parent', { status: 'suspended' });
    const fields = { kind: 'pickup', refType: 'pickupCode', isUrgent: true };
    await deliverNotification(backend, await createNotification(org, member, fields));
    expect(backend.pushGateway.sends).toEqual([]);
  });
});
