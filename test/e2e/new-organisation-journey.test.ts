import { generateEmailAddress, openPreviewTab, waitForEmail } from '../support/e2e';

async function setUpOrganisation(app) {
  await app.waitForText('Ask your organisation for an invitation');
  await app.pressControl('Set up a new organisation');
  await app.fillField('Organisation name', 'Little Acorns');
  await app.fillField('Your name', 'Jo Hartley');
  await app.pressControl('Create organisation');
}

async function addGroup(app) {
  await app.pressControl('Create a group');
  await app.fillField('Name', 'Explorers');
  await app.pressControl('Save');
  await app.getControl('Create a group, done').waitFor();
}

async function addChild(app, guardianAddress) {
  await app.pressControl('Add or import children');
  await app.pressControl(/^Add a child/);
  await app.fillField('First name', 'Mia');
  await app.fillField('Last name', 'Rivera');
  await app.pressControl('Explorers');
  await app.pickDate('Birth date', '2022-09-08');
  await app.pressControl('Add allergy: peanuts');
  await app.pressControl(/^Add guardian/);
  await app.fillField('Guardian’s name', 'Ana Rivera');
  await app.fillField('Guardian’s phone', '202 555 0142');
  await app.pressControl('Mother');
  await app.fillField('Guardian’s email', guardianAddress);
  await app.pressControl(/^Use Ana Rivera/);
  await app.pressControl('Save');
  await app.getControl('Edit profile').waitFor();
  await app.pressControl('Back');
}

async function addEvent(app) {
  await app.pressControl('Plan your first event');
  await app.fillField('Name', 'Morning Club');
  await app.pressControl('Explorers');
  await app.waitForText('1 child is expected.');
  await app.pressControl('Save');
}

async function checkInChild(app) {
  await app.pressControl(/^Ready for your first check-in/);
  await app.pressControl('Check in Mia Rivera');
  await app.waitForText('Allergic to peanuts');
  await app.pressControl('Check in Mia');
  await app.waitForText(/^In at /);
}

it('takes a new email address from onboarding to a first check-in', async () => {
  const guardianAddress = generateEmailAddress();
  const app = await openPreviewTab();

  await app.pressControl('Next');
  await app.root.getByRole('heading', { name: /Home with the/ }).waitFor();
  await app.signIn(generateEmailAddress());
  await setUpOrganisation(app);
  await addGroup(app);
  await addChild(app, guardianAddress);
  await addEvent(app);
  await checkInChild(app);

  const passEmail = await waitForEmail(guardianAddress, /pass/i);
  expect(passEmail.text).toMatch(/\b\d{3} ?\d{3}\b/);
});
