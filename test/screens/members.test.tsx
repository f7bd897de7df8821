import { buildMembership } from '@kinlatch/domain/entities/membership';
import { screen, waitFor } from '@testing-library/react-native';
import { createMember, writeDocuments } from '../../dev/factories/organisations';
import { buildGuardian, createParticipant } from '../../dev/factories/roster';
import { expectText, fillField, launchApp, openRoute, pressControl } from '../support/app';
import { createTestOrganisation } from '../support/backend';

let org;

beforeEach(async () => {
  org = await createTestOrganisation();
});

describe('Members', () => {
  it('lists a new invitation', async () => {
    await launchApp(org.admin);
    await openRoute('Members');
    await pressControl('Invite someone');
    await fillField('Name', 'Nina Alvarez');
    await fillField('Email', 'nina.alvarez@example.org');

    await pressControl('Send invitation');

    expect(await screen.findByLabelText('Nina Alvarez, Volunteer, Invited')).toBeOnTheScreen();
  });

  it('searches without accents', async () => {
    await createMember(org, 'parent', { displayName: 'Inés Núñez' });
    await launchApp(org.admin);
    await openRoute('Members');
    await expectText('2 members');

    await fillField('Search', 'nunez');

    await expectText('1 member');
    await expectText('Inés Núñez');
  });

  it('finds a member beyond the first page', async () => {
    const memberships = Array.from({ length: 30 }, (_, index) =>
      buildMembership(
        { id: org.orgId, name: org.name },
        {
          userId: `parent${index}`,
          email: `parent${index}@example.org`,
          displayName: index === 0 ? 'Zoe Zhang' : 'Ana Rivera',
          role: 'parent',
          invitedAt: 0,
        },
      ),
    );
    await writeDocuments(org, 'memberships', memberships);
    await launchApp(org.admin);
    await openRoute('Members');
    await screen.findAllByText('Ana Rivera');

    await fillField('Search', 'zhang');

    await expectText('Zoe Zhang');
  });

  it('suspends a member after a confirmation', async () => {
    const { userId } = await createMember(org, 'volunteer');
    await launchApp(org.admin);
    await openRoute('MemberDetail', { userId });

    await pressControl('Suspend access');
    await pressControl('Suspend');

    await expectText('Access is suspended');
  });

  it('shows that an invitation is gone once it is withdrawn', async () => {
    const { userId } = await createMember(org, 'volunteer', { status: 'invited' });
    await launchApp(org.admin);
    await openRoute('MemberDetail', { userId });
    await expectText('Waiting for them to accept');

    await org.admin.call('withdrawInvitation', { userId });

    await expectText('This is no longer here');
  });

  it('explains why the last administrator keeps their role', async () => {
    await launchApp(org.admin);
    await openRoute('MemberDetail', { userId: org.admin.userId });

    await pressControl('Role, Administrator');
    await pressControl(/^Volunteer, /);
    await pressControl('Change role');

    await expectText(/Hillside Kids needs an administrator/);
  });
});

describe('an invitation that links to a child', () => {
  beforeEach(async () => {
    const invitee = await createMember(org, 'parent', {
      status: 'invited',
      phone: null,
      requiresPhoneSuffix: true,
    });
    await createParticipant(org, {
      guardians: [buildGuardian(invitee, { phone: '+12025550142' })],
    });
    await launchApp(invitee, { orgId: null });
  });

  async function submitSuffix(phoneSuffix) {
    await pressControl(/^Accept the invitation/);
    await fillField('Last four digits of your phone', phoneSuffix);
    await pressControl('Join');
  }

  it('opens the organisation for the right digits', async () => {
    await submitSuffix('0142');
    await waitFor(() => expect(screen.getByRole('tab', { name: 'Children' })).toBeOnTheScreen());
  });

  it('shows the remaining tries for wrong digits', async () => {
    await submitSuffix('9999');
    await expectText('Those digits don’t match. Tries left: 4.');
  });
});
