import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNotification } from '../../dev/factories/notifications';
import { createMember, createUser, readDocument } from '../../dev/factories/organisations';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import { DAY_MS } from '../../packages/domain/src/time';
import { updateQueue } from '../../src/services/queue/queue-storage';
import { expectText, fillField, launchApp, openRoute, pressControl } from '../support/app';
import { backend, createFamilyFixture, createTestOrganisation } from '../support/backend';

async function openScreenAs(role, routeName, phone = new FakePhone()) {
  const org = await createTestOrganisation();
  const member = role === 'admin' ? org.admin : await createMember(org, role);
  await launchApp(member, { phone });
  await openRoute(routeName);
  return { org, member, phone };
}

async function setSwitch(label, isOn) {
  await waitFor(() => expect(screen.getByLabelText(label).props.disabled).toBe(false));
  await act(async () => void fireEvent(screen.getByLabelText(label), 'valueChange', isOn));
}

const expectStored = (org, name, id, expected) =>
  waitFor(async () => expect(await readDocument(org, name, id)).toMatchObject(expected));

describe('preferences', () => {
  it('applies the dark theme', async () => {
    await openScreenAs('parent', 'Settings');
    expect(await screen.findByText('Preferences')).toHaveStyle({ color: '#121A15' });
    await pressControl('Dark');
    expect(screen.getByText('Preferences')).toHaveStyle({ color: '#F3F6F4' });
  });

  it('applies a language to the app and to emails', async () => {
    const { org, member } = await openScreenAs('parent', 'Settings');

    await pressControl('Language, Same as phone');
    await pressControl('Español');

    await expectText('Preferencias');
    await expectStored(org, 'users', member.userId, { preferences: { language: 'es' } });
  });

  it('stores a notification switch', async () => {
    const { org, member } = await openScreenAs('parent', 'NotificationSettings');
    await setSwitch('General news', false);
    await expectStored(org, 'users', member.userId, {
      preferences: { notifyGeneral: false, notifyPickup: true },
    });
  });

  it('explains the location permission before the system prompt', async () => {
    const { org, member, phone } = await openScreenAs('parent', 'NotificationSettings');
    await setSwitch('Remind me when I arrive', true);
    await expectText('Use your location?');
    expect(phone.permissions.location).toBe('undetermined');

    await pressControl('Continue');

    await expectStored(org, 'users', member.userId, { preferences: { usesGeofence: true } });
  });

  it('links to system settings once location is denied', async () => {
    const phone = new FakePhone();
    phone.permissions.location = 'denied';
    await openScreenAs('parent', 'NotificationSettings', phone);
    await pressControl('Open settings');
    expect(phone.openedUrls).toEqual(['app-settings:']);
  });
});

describe('organisation settings', () => {
  it('previews a brand colour, then applies it to the app', async () => {
    await openScreenAs('admin', 'Settings');
    await pressControl(/^Branding/);
    await fillField('Colour code', '6941c6');
    expect((await screen.findAllByText('Check in'))[0]).toHaveStyle({ color: '#6941C6' });

    await pressControl('Save');

    await waitFor(() => expect(screen.getByText('Automatic')).toHaveStyle({ color: '#6941C6' }));
  });

  it('shows what a shorter retention deletes before saving it', async () => {
    const { org, member, phone } = await openScreenAs('admin', 'OrganisationSettings');
    await createNotification(org, member, { sentAt: backend.clock.now() - 100 * DAY_MS });
    await pressControl('Keep old records for, 2 years');
    await pressControl('90 days');
    await expectText(/These will be deleted for good/);
    expect(phone.network.sentRequests).not.toContain('updateOrganisation');

    await pressControl('Keep for 90 days');

    await expectStored(org, 'organisations', org.orgId, { settings: { retentionDays: 90 } });
  });

  it('retries a change that failed', async () => {
    const { phone } = await openScreenAs('admin', 'OrganisationSettings');
    phone.network.faults.set('updateOrganisation', 'fail');
    await pressControl(/^Check-in opens, /);
    await pressControl('1 hour before the start');
    await expectText(/couldn’t reach Kinlatch/);
    phone.network.faults.clear();

    await pressControl('Retry');

    await expectText(/^8:30\sAM$/);
  });

  it('reads a profile’s local phone number in the organisation’s country', async () => {
    const org = await createTestOrganisation();
    await org.admin.call('updateOrganisation', { countryCode: 'GB' });
    await launchApp(org.admin);
    await openRoute('Profile');

    await fillField('Phone', '020 7946 0958');
    await pressControl('Save');

    await expectStored(org, 'memberships', org.admin.id, { phone: '+442079460958' });
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete for good');
  }

  it('signs a member out and erases the phone’s cache', async () => {
    const { phone } = await openScreenAs('parent', 'DeleteAccount');
    await confirmDeletion();
    await expectText('Sign in to Kinlatch');
    expect(phone.storage.listKeys().filter(key => key.includes(':cache:'))).toEqual([]);
  });

  it('works without an open organisation', async () => {
    const user = await createUser(backend);
    await launchApp(user);
    await openRoute('DeleteAccount');
    await confirmDeletion();
    await expectText('Sign in to Kinlatch');
    await expect(backend.auth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('is disabled while the phone has an unsent check-in', async () => {
    const { volunteer, event, participant } = await createFamilyFixture();
    const phone = new FakePhone();
    phone.network.faults.set('checkInParticipants', 'hang');
    const queuedAt = backend.clock.now();
    const input = {
      eventId: event.id,
      participantIds: [participant.id],
      deviceCheckedInAt: queuedAt,
    };
    updateQueue(phone.storage, volunteer, () => [
      { id: 'unsent', queuedAt, action: 'checkInParticipants', input, status: 'pending' },
    ]);
    await launchApp(volunteer, { phone });

    await openRoute('DeleteAccount');

    await expectText('This phone has unsent check-ins');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
