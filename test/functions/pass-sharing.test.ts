import decodeQr from 'jsqr';
import sharp from 'sharp';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { buildGuardian, buildPickupContact, createParticipant } from '../../dev/factories/roster';
import { renderPassEmail } from '../../functions/src/family/render-pass-email';
import { backend, checkIn, createFamilyFixture, expectRefusal } from '../support/backend';
import { lockPasses, restrictPerson } from '../support/family';
import { readPickupCode } from '../support/passes';

async function decodeQrPng(png) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return decodeQr(new Uint8ClampedArray(data), info.width, info.height).data;
}

describe('the passes that a guardian may share', () => {
  it('are those of pickup contacts without a userId, not of members or other guardians', async () => {
    const { org, volunteer, parent, event } = await createFamilyFixture();
    const joined = await createMember(org, 'pickup_contact');
    const invited = await createMember(org, 'pickup_contact', {
      displayName: 'Tom Okafor',
      status: 'invited',
    });
    const leo = await createParticipant(org, {
      guardians: [buildGuardian(parent), buildGuardian(null, { name: 'Dan Rivera' })],
      pickupContacts: [joined, invited, null].map(member => buildPickupContact(member)),
    });
    await checkIn(volunteer, event, [leo]);

    const { contactPasses } = await parent.call('getPickupPasses', {});

    expect(contactPasses).toMatchObject([{ collectorName: 'Nora Walsh' }]);
  });

  it('exclude a pass that also covers a child for whom the guardian is restricted', async () => {
    const pickupContacts = [buildPickupContact(null)];
    const { org, admin, parent, event, participant } = await createFamilyFixture({
      pickupContacts,
    });
    const leo = await createParticipant(org, {
      guardians: [buildGuardian(parent)],
      pickupContacts,
    });
    await restrictPerson(admin, leo, { name: parent.displayName, userId: parent.userId });
    await checkIn(admin, event, [participant, leo]);

    expect((await parent.call('getPickupPasses', {})).contactPasses).toEqual([]);
  });
});

describe('sharePickupPass', () => {
  async function createSharingFixture() {
    const fixture = await createFamilyFixture({ pickupContacts: [buildPickupContact(null)] });
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    return { ...fixture, code: await readPickupCode(fixture.org, fixture.event, 'Nora Walsh') };
  }

  it('returns an image that decodes to the token', async () => {
    const { parent, code } = await createSharingFixture();
    const { qrPngBase64 } = await parent.call('sharePickupPass', { passId: code.id });
    expect(await decodeQrPng(Buffer.from(qrPngBase64, 'base64'))).toBe(code.qrToken);
  });

  it('is audited without storing the token', async () => {
    const { org, parent, code } = await createSharingFixture();
    await parent.call('sharePickupPass', { passId: code.id });

    const entries = await listDocuments(org, 'auditEntries');
    expect(entries).toContainEqual(
      expect.objectContaining({ action: 'sharePickupPass', entityId: code.id }),
    );
    expect(JSON.stringify([entries, await listDocuments(org, 'requestReceipts')])).not.toContain(
      code.qrToken,
    );
  });

  it('returns not_found to anyone but a guardian', async () => {
    const { org, admin, code } = await createSharingFixture();
    for (const caller of [admin, await createMember(org, 'parent')]) {
      await expectRefusal(caller.call('sharePickupPass', { passId: code.id }), 'not_found');
    }
  });
});

describe('renderPassEmail', () => {
  async function createEmailFixture() {
    const { org, volunteer, event } = await createFamilyFixture();
    const invitee = await createMember(org, 'parent', {
      displayName: 'Erik Berg',
      status: 'invited',
    });
    const noah = await createParticipant(org, {
      firstName: 'Noah',
      guardians: [buildGuardian(invitee)],
    });
    await checkIn(volunteer, event, [noah]);
    const [notification] = await listDocuments(org, 'notifications');
    return {
      volunteer,
      event,
      noah,
      code: await readPickupCode(org, event, 'Erik Berg'),
      renderEmail: () =>
        renderPassEmail(backend, notification, { email: invitee.email, language: 'en' }),
    };
  }

  it('holds the PIN and a QR image of the token', async () => {
    const { code, renderEmail } = await createEmailFixture();
    const { text, attachments } = await renderEmail();
    expect(text).toContain(code.pin);
    expect(await decodeQrPng(attachments[0].content)).toBe(code.qrToken);
  });

  it('names no child', async () => {
    const { subject, text, html } = await (await createEmailFixture()).renderEmail();
    expect([subject, text, html].join()).not.toContain('Noah');
  });

  it('returns null once the code is locked', async () => {
    const { volunteer, event, noah, renderEmail } = await createEmailFixture();
    await lockPasses(volunteer, event, noah);
    expect(await renderEmail()).toBeNull();
  });
});
