import { dragSlider } from '../../dev/browser/drag-slider';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { buildGuardian, createEvent, createParticipant } from '../../dev/factories/roster';
import { createDevOrganisation, openPreviewTab } from '../support/e2e';

test('a child goes from check-in to release, and the pass then stops working', async () => {
  const org = await createDevOrganisation();
  const volunteer = await createMember(org, 'volunteer');
  const guardian = await createMember(org, 'parent', { displayName: 'Ana Rivera' });
  await createParticipant(org, { firstName: 'Mia', guardians: [buildGuardian(guardian)] });
  await createEvent(org);
  const [volunteerTab, guardianTab] = await Promise.all([openPreviewTab(), openPreviewTab()]);
  await Promise.all([volunteerTab.signIn(volunteer.email), guardianTab.signIn(guardian.email)]);
  await guardianTab.waitForText('Not here');

  await volunteerTab.pressControl('Check-in');
  await volunteerTab.fillField('Search', 'mia');
  await volunteerTab.pressControl('Check in Mia Rivera');
  await guardianTab.waitForText('Tap to show at pickup');

  await guardianTab.page.reload();
  await guardianTab.pressControl('Pass');
  await guardianTab.waitForText(/^\d{3} \d{3}$/);
  await guardianTab.waitForText('Valid until');

  await volunteerTab.pressControl('Scan');
  await volunteerTab.waitForText('Point at the parent’s phone');
  await volunteerTab.pressPanelButton('Scan the other tab’s QR code');
  await volunteerTab.waitForText('Ana Rivera');
  await volunteerTab.waitForText('Mia Rivera');
  await dragSlider(volunteerTab, 'Release Mia');
  await guardianTab.waitForText('Picked up');

  await volunteerTab.waitForText('Point at the parent’s phone');
  await volunteerTab.pressControl('Close');
  await volunteerTab.pressControl('Scan');
  await volunteerTab.waitForText('Point at the parent’s phone');
  await volunteerTab.pressPanelButton('Scan the same code again');
  await volunteerTab.waitForText('Code already used');

  expect(await listDocuments(org, 'attendances')).toMatchObject([
    { status: 'checked_out', releaseMethod: 'qr', releasedToName: 'Ana Rivera' },
  ]);
});
