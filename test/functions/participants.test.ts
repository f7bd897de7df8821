import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@kinlatch/domain/schemas/fields';
import { DAY_MS } from '@kinlatch/domain/time';
import sharp from 'sharp';
import { createMember, listDocuments, readDocument } from '../../dev/factories/organisations';
import { buildEmergencyContact, createGroup } from '../../dev/factories/roster';
import {
  backend,
  checkIn,
  createFamilyFixture,
  createTestOrganisation,
  expectRefusal,
} from '../support/backend';
import { buildGuardianInput, buildParticipantInput } from '../support/participants';

describe('saveParticipant', () => {
  let org;
  beforeAll(async () => (org = await createTestOrganisation()));

  async function saveParticipant(fields) {
    const input = buildParticipantInput(fields);
    await org.admin.call('saveParticipant', input);
    return readDocument(org, 'participants', input.id);
  }

  it('creates a participant from the required fields alone', async () => {
    expect(await saveParticipant({ firstName: ' Inés ' })).toMatchObject({
      firstName: 'Inés',
      archived: false,
      hasMedicalFlag: false,
      hasMedicalNotes: false,
    });
  });

  it('sets the medical flag for any allergy', async () => {
    expect(await saveParticipant({ allergies: ['egg'] })).toMatchObject({ hasMedicalFlag: true });
  });

  it('keeps twins apart, each with her own allergies', async () => {
    const twin = { lastName: 'Lund', birthDate: '2021-05-04' };
    await saveParticipant({ ...twin, firstName: 'Ava', allergies: ['egg'] });
    await saveParticipant({ ...twin, firstName: 'Eva', allergies: ['milk'] });

    const twins = await listDocuments(org, 'participants', { where: [['lastName', '==', 'Lund']] });

    expect(Object.fromEntries(twins.map(child => [child.firstName, child.allergies]))).toEqual({
      Ava: ['egg'],
      Eva: ['milk'],
    });
  });

  it('refuses a birth date that is today in UTC but tomorrow in the organisation', async () => {
    backend.clock.setTime(Date.parse('2027-01-11T02:00:00Z'));
    await expect(saveParticipant({ birthDate: '2027-01-11' })).rejects.toMatchObject({
      details: { reasonCode: 'invalid_input', field: 'birthDate' },
    });
  });

  it('accepts a birth date of today', async () => {
    expect(await saveParticipant({ birthDate: '2027-01-10' })).toBeDefined();
  });

  it('returns not_found for a group of another organisation', async () => {
    const { id } = await createGroup(await createTestOrganisation());
    await expectRefusal(saveParticipant({ groupIds: [id] }), 'not_found');
  });

  it('stores guardians and emergency contacts with the participant', async () => {
    const { id } = await saveParticipant({
      guardians: [buildGuardianInput()],
      emergencyContacts: [buildEmergencyContact()],
    });
    expect(await readDocument(org, 'participantContacts', id)).toMatchObject({
      guardians: [{ name: 'Dan Rivera', isPrimary: true }],
      emergencyContacts: [{ name: 'Tom Okafor', priority: 1 }],
    });
  });

  it('stores no participant when one of the guardians is refused', async () => {
    const id = randomUUID();
    const guardians = [buildGuardianInput(), buildGuardianInput()];
    await expectRefusal(saveParticipant({ id, guardians }), 'duplicate_guardian');
    expect(await readDocument(org, 'participants', id)).toBeUndefined();
  });

  it('keeps the contacts when only the profile is saved again', async () => {
    const { id } = await saveParticipant({ guardians: [buildGuardianInput()] });
    await saveParticipant({ id, firstName: 'Maya' });
    expect((await readDocument(org, 'participantContacts', id)).guardians).toHaveLength(1);
  });

  it('removes a stored guardian who is named in excludedContactIds', async () => {
    const guardian = buildGuardianInput();
    const { id } = await saveParticipant({ guardians: [guardian] });
    await saveParticipant({ id, excludedContactIds: [guardian.id] });
    expect((await readDocument(org, 'participantContacts', id)).guardians).toEqual([]);
  });

  describe('with a photo', () => {
    const createImage = () =>
      sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } }).jpeg();
    const toPhotoChange = bytes => ({ kind: 'replace', jpegBase64: bytes.toString('base64') });

    it('drops GPS metadata', async () => {
      const original = await createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 55/1' } })
        .toBuffer();
      expect((await sharp(original).metadata()).exif).toBeDefined();

      const { photoId } = await saveParticipant({ photo: toPhotoChange(original) });

      const { jpegBase64 } = await readDocument(org, 'photos', photoId);
      expect((await sharp(Buffer.from(jpegBase64, 'base64')).metadata()).exif).toBeUndefined();
    });

    it('deletes the photo that it replaces', async () => {
      const photo = toPhotoChange(await createImage().toBuffer());
      const { id, photoId } = await saveParticipant({ photo });
      await saveParticipant({ id, photo });
      expect(await readDocument(org, 'photos', photoId)).toBeUndefined();
    });

    it('refuses a photo over 200 KB', async () => {
      const photo = toPhotoChange(Buffer.alloc(MAX_PHOTO_BYTES + 3));
      await expect(saveParticipant({ photo })).rejects.toMatchObject({
        details: { reasonCode: 'invalid_input', messageKey: 'common.validation.photoTooLarge' },
      });
    });

    it.each([
      ['text', Buffer.from('first name,last name')],
      ['a truncated JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00])],
    ])('returns invalid_photo for %s', async (_name, bytes) => {
      await expectRefusal(saveParticipant({ photo: toPhotoChange(bytes) }), 'invalid_photo');
    });
  });
});

describe('updateCareDetails', () => {
  const updateAllergies = (member, { id }, allergies, fields = {}) =>
    member.call('updateCareDetails', {
      participantId: id,
      allergies,
      hasMedicalFlag: false,
      ...fields,
    });

  it('lets a guardian change allergies but not the name', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    await updateAllergies(parent, participant, ['egg'], { firstName: 'Maya' });
    expect(await readDocument(org, 'participants', participant.id)).toMatchObject({
      firstName: 'Mia',
      allergies: ['egg'],
    });
  });

  it.each(['volunteer', 'parent'])('refuses a %s who is not a guardian', async role => {
    const { org, participant } = await createFamilyFixture();
    const member = await createMember(org, role);
    await expectRefusal(updateAllergies(member, participant, []), 'forbidden');
  });

  it('refuses an edit made from an earlier revision, and returns the latest allergies', async () => {
    const { admin, parent, participant } = await createFamilyFixture();
    await updateAllergies(parent, participant, ['egg']);
    await expect(
      admin.call('saveParticipant', { ...participant, expectedMedicalRevision: 0 }),
    ).rejects.toMatchObject({
      details: { reasonCode: 'stale_medical_revision', latest: { allergies: ['egg'] } },
    });
  });

  it('refuses notes that were edited from an earlier revision', async () => {
    const { admin, parent, participant } = await createFamilyFixture();
    await updateAllergies(admin, participant, [], { medicalNotes: 'Asthma' });
    const staleEdit = { medicalNotes: 'Glasses', expectedMedicalRevision: 0 };
    await expectRefusal(
      updateAllergies(parent, participant, [], staleEdit),
      'stale_medical_revision',
    );
  });

  it('accepts an earlier revision when the edit overwrites nothing', async () => {
    const { admin, parent, participant } = await createFamilyFixture();
    await updateAllergies(admin, participant, ['egg']);
    await expect(
      updateAllergies(parent, participant, ['egg'], { expectedMedicalRevision: 0 }),
    ).resolves.toBeNull();
  });
});

describe('archiving', () => {
  it('blocks check-in', async () => {
    const { admin, event, participant } = await createFamilyFixture();
    await admin.call('archiveParticipant', { participantId: participant.id });
    expect(await checkIn(admin, event, [participant])).toMatchObject({
      results: [{ reasonCode: 'participant_archived' }],
    });
  });

  it('is reversed by restoreParticipant', async () => {
    const { admin, event, participant } = await createFamilyFixture({
      archived: true,
      archivedAt: 1,
    });
    await admin.call('restoreParticipant', { participantId: participant.id });
    expect(await checkIn(admin, event, [participant])).toMatchObject({
      results: [{ status: 'checked_in' }],
    });
  });

  it('keeps the first archivedAt through an edit and a second archiving', async () => {
    const archivedAt = backend.clock.now() - DAY_MS;
    const { org, admin, participant } = await createFamilyFixture({ archived: true, archivedAt });
    await admin.call('saveParticipant', { ...participant, firstName: 'Maya' });
    await admin.call('archiveParticipant', { participantId: participant.id });
    expect(await readDocument(org, 'participants', participant.id)).toMatchObject({ archivedAt });
  });
});
