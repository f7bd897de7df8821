import { screen, waitFor } from '@testing-library/react-native';
import { storePreferences } from '../../dev/factories/notifications';
import { listDocuments, readDocument, writeDocuments } from '../../dev/factories/organisations';
import { buildGuardian, buildPickupContact, createParticipant } from '../../dev/factories/roster';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import { expectText, fillField, launchApp, openRoute, pressControl } from '../support/app';
import { createFamilyFixture } from '../support/backend';
import { VENUE } from '../support/family';

describe('self check-in', () => {
  it('records the geofence method inside the radius', async () => {
    const { org, parent, event } = await createFamilyFixture();
    await writeDocuments(org, 'events', [{ ...event, ...VENUE }]);
    const phone = await launchApp(parent);
    phone.moveTo(VENUE.lat, VENUE.lng);
    await pressControl('Use my location');
    await expectText(/^You’ve arrived/);

    await pressControl('Check in Mia');

    await expectText('Tap to show at pickup');
    expect(await listDocuments(org, 'attendances')).toMatchObject([{ checkInMethod: 'geofence' }]);
  });

  it('checks siblings in manually, and names the one without an emergency contact', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    await createParticipant(org, {
      firstName: 'Ava',
      birthDate: '2025-05-01',
      guardians: [buildGuardian(parent)],
      emergencyContacts: [],
    });
    await launchApp(parent);

    await pressControl('Check in Mia and Ava');

    await expectText('Ava isn’t checked in');
    await expectText('Add emergency contact');
    expect(await listDocuments(org, 'attendances')).toMatchObject([
      { participantId: participant.id, checkInMethod: 'manual' },
    ]);
  });

  it('drops the refusal once the parent has left to fix its cause', async () => {
    const { parent } = await createFamilyFixture({ emergencyContacts: [] });
    await launchApp(parent);
    await pressControl('Check in Mia');

    await pressControl('Add emergency contact');
    await pressControl('Back');

    await expectText('Check in Mia');
    expect(screen.queryByText(/An emergency contact is missing/)).toBeNull();
  });

  it('can be undone from the child’s card', async () => {
    const { org, parent } = await createFamilyFixture();
    await launchApp(parent);
    await pressControl('Check in Mia');
    await pressControl('Undo Mia’s check-in');
    await expectText('Check-in undone');
    expect(await listDocuments(org, 'attendances')).toEqual([]);
  });
});

describe('the geofence preference', () => {
  it('is cleared once the permission is denied', async () => {
    const { org, parent } = await createFamilyFixture();
    await storePreferences(org, parent, { usesGeofence: true });
    const phone = new FakePhone();
    phone.permissions.location = 'denied';

    await launchApp(parent, { phone });

    await waitFor(async () =>
      expect((await readDocument(org, 'users', parent.userId)).preferences.usesGeofence).toBe(
        false,
      ),
    );
  });
});

describe('pickup contacts', () => {
  it('saves one contact for today only, across a lost response', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    const phone = await launchApp(parent);
    await pressControl('Contacts');
    await pressControl('Add a pickup contact');
    await fillField('Name', 'Nora Walsh');
    await fillField('Relation', 'Nanny');
    await fillField('Phone', '(202) 555-0119');
    await pressControl('Today only');
    phone.network.faults.set('savePickupContact', 'drop_response');
    await pressControl('Save');
    await expectText(/couldn’t reach Kinlatch/);

    phone.network.faults.clear();
    await pressControl('Retry');

    await expectText('Nanny · You share their pass');
    expect(
      (await readDocument(org, 'participantContacts', participant.id)).pickupContacts,
    ).toMatchObject([{ phone: '+12025550119', validFrom: '2027-01-10', validTo: '2027-01-10' }]);
  });

  it('lets an administrator remove a contact from the profile, after a confirmation', async () => {
    const { admin, participant } = await createFamilyFixture({
      pickupContacts: [buildPickupContact(null)],
    });
    await launchApp(admin);
    await openRoute('ParticipantDetail', { participantId: participant.id });
    await pressControl('Pickup');
    await pressControl(/^Nora Walsh/);
    await pressControl('Remove contact');
    await expectText(/They can no longer collect Mia/);

    await pressControl('Remove');

    await expectText('Only guardians can collect');
  });

  it('are read-only for a volunteer', async () => {
    const { volunteer, participant } = await createFamilyFixture({
      pickupContacts: [buildPickupContact(null)],
    });
    await launchApp(volunteer);
    await openRoute('ParticipantDetail', { participantId: participant.id });
    await pressControl('Pickup');

    await expectText('Nora Walsh');
    expect(screen.queryByLabelText(/^Nora Walsh|^Add a pickup contact/)).toBeNull();
  });
});
