import { createMember, listDocuments } from '../../dev/factories/organisations';
import { createEvent } from '../../dev/factories/roster';
import {
  createDevOrganisation,
  generateEmailAddress,
  openPreviewTab,
  waitForEmail,
} from '../support/e2e';

async function openSignedInTab(address) {
  const tab = await openPreviewTab();
  await tab.signIn(address);
  return tab;
}

async function inviteVolunteer(adminTab, address) {
  await adminTab.pressControl('More');
  await adminTab.pressControl('Volunteers & teams');
  await adminTab.pressControl('People');
  await adminTab.pressControl('Invite someone');
  await adminTab.fillField('Name', 'Nina Alvarez');
  await adminTab.fillField('Email', address);
  await adminTab.pressControl('Send invitation');
}

async function addTeam(adminTab) {
  await adminTab.pressControl('Teams');
  await adminTab.pressControl('New team');
  await adminTab.fillField('Name', 'Welcome team');
  await adminTab.pressControl('Choose people');
  await adminTab.pressControl('Nina Alvarez');
  await adminTab.pressControl('Sam Whitlock');
  await adminTab.pressControl('Done');
  await adminTab.pressControl('Save');
  await adminTab.getControl('Welcome team, 2 people').waitFor();
}

async function assignDuty(adminTab) {
  await adminTab.pressControl('Duties');
  await adminTab.pressControl('New duty');
  await adminTab.fillField('Title', 'Greeter');
  await adminTab.pressControl(/^Team, /);
  await adminTab.pressControl('Welcome team');
  await adminTab.pressControl(/^Person, /);
  await adminTab.pressControl(/^Nina Alvarez/);
  await adminTab.pressControl('Save');
  await adminTab.getControl('Greeter, Nina Alvarez, Waiting').waitFor();
}

async function declineDuty(volunteerTab, note) {
  await volunteerTab.pressControl(/^Greeter, /);
  await volunteerTab.pressControl('Can’t make it');
  await volunteerTab.fillField('Note', note);
  await volunteerTab.pressControl('Decline duty');
}

async function completeDuty(volunteerTab) {
  await volunteerTab.pressControl('My duties');
  await volunteerTab.getControl('Go to check-in').waitFor();
  await volunteerTab.pressControl('Confirm, Greeter');
  await volunteerTab.pressControl('Mark done, Greeter');
}

it('takes a duty from an invitation through a decline and a replacement to done', async () => {
  const org = await createDevOrganisation();
  const replacement = await createMember(org, 'volunteer', { displayName: 'Sam Whitlock' });
  await createEvent(org);
  const inviteeAddress = generateEmailAddress();

  const adminTab = await openSignedInTab(org.admin.email);
  await inviteVolunteer(adminTab, inviteeAddress);
  await waitForEmail(inviteeAddress, /Hillside Kids invited you/);
  const inviteeTab = await openSignedInTab(inviteeAddress);
  await inviteeTab.pressControl('Accept the invitation from Hillside Kids');

  await addTeam(adminTab);
  await assignDuty(adminTab);
  await declineDuty(inviteeTab, 'I’m working that morning');

  await adminTab.pressControl('Greeter, Nina can’t make it');
  await adminTab.waitForText('I’m working that morning');
  await adminTab.pressControl('Choose someone');
  await adminTab.pressControl(/^Sam Whitlock/);
  await completeDuty(await openSignedInTab(replacement.email));
  await adminTab.waitForText(/^Done$/);

  expect(await listDocuments(org, 'duties')).toMatchObject([
    { title: 'Greeter', userId: replacement.userId, status: 'done' },
  ]);
});
