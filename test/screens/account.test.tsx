import { screen } from '@testing-library/react-native';
import { createMember, createUser, writeDocuments } from '../../dev/factories/organisations';
import { expectText, fillField, launchApp, pressControl } from '../support/app';
import { backend, createFamilyFixture, createTestOrganisation } from '../support/backend';

async function requestCode(email) {
  await fillField('Email', email);
  await pressControl('Send code');
  await expectText('Check your email');
}

const listCachedKeys = phone => phone.storage.listKeys().filter(key => key.includes(':cache:'));

describe('sign-in', () => {
  it('opens the only organisation after the emailed code', async () => {
    const { email } = await createMember(await createTestOrganisation(), 'volunteer');
    await launchApp(null);

    await requestCode(email);
    await fillField('Sign-in code', backend.mailer.getLatestCode(email));

    expect(await screen.findByRole('tab', { name: 'Check-in' })).toBeOnTheScreen();
  });

  it('keeps the typed email and offers a retry when the function is unreachable', async () => {
    const phone = await launchApp(null);
    phone.network.faults.set('requestCode', 'fail');
    await fillField('Email', 'retry@example.org');
    await pressControl('Send code');
    await expectText(/couldn’t reach Kinlatch/);
    phone.network.faults.clear();

    await pressControl('Retry');

    await expectText('Check your email');
    expect(backend.mailer.listEmailsTo('retry@example.org')).toHaveLength(1);
  });

  it('tells a user without a membership to ask for an invitation', async () => {
    await launchApp(await createUser(backend));
    await expectText('Ask your organisation for an invitation');
  });
});

describe('suspension', () => {
  it('closes the organisation and erases its data from the phone', async () => {
    const { org, volunteer } = await createFamilyFixture();
    const phone = await launchApp(volunteer);
    expect(listCachedKeys(phone)).not.toEqual([]);
    const { call, ...membership } = volunteer;

    await writeDocuments(org, 'memberships', [{ ...membership, status: 'suspended' }]);

    await expectText(/Your access to Hillside Kids is paused/);
    expect(listCachedKeys(phone)).toEqual([]);
  });
});
