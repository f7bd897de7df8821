import { screen, waitFor } from '@testing-library/react-native';
import { createGroup, createParticipant } from '../../dev/factories/roster';
import { createSession } from '../../dev/factories/sessions';
import { navigationRef } from '../../src/navigation/navigation-ref';
import {
  expectText,
  fillField,
  launchApp,
  openRoute,
  pickDate,
  pressControl,
} from '../support/app';
import { createTestOrganisation } from '../support/backend';

async function openReports() {
  const org = await createTestOrganisation();
  const event = await createSession(org, { present: [await createParticipant(org)] });
  const phone = await launchApp(org.admin);
  await openRoute('Reports');
  await expectText('Average attendance');
  return { phone, event };
}

async function openAuditLog() {
  const org = await createTestOrganisation();
  const { id } = await createGroup(org, { name: 'Nursery' });
  await org.admin.call('saveGroup', { id, name: 'Infants' });
  await launchApp(org.admin);
  await openRoute('AuditLog');
}

describe('Reports', () => {
  it('opens the session of a bar', async () => {
    const { event } = await openReports();
    await pressControl('Sunday School, Jan 3, 2027, 1 check-in');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { eventId: event.id },
    });
  });

  it('shares the CSV of a custom range', async () => {
    const { phone } = await openReports();
    await pressControl(/^Dates, /);
    await pressControl('Choose dates');
    await pickDate('From', '2027-01-01');
    await pressControl('Use these dates');

    await pressControl('Export CSV');

    await waitFor(() => expect(phone.sharedContents).toHaveLength(1));
    expect(phone.sharedContents[0].file).toMatchObject({
      fileName: 'attendance-2027-01-01-to-2027-01-10.csv',
      content: expect.stringMatching(/^\ufeffDate,.*Mia Rivera/s),
    });
  });
});

describe('Audit log', () => {
  it('opens an entry to show the changed field before and after', async () => {
    await openAuditLog();
    await pressControl(/^Grace Mensah edited the group Infants/);
    expect(await screen.findByLabelText('Name. Before: Nursery. After: Infants')).toBeOnTheScreen();
  });

  it('says when no entry matches the filter', async () => {
    await openAuditLog();
    await pressControl('Action, Any action');
    await fillField('Search', 'wrong pin');
    await pressControl('Wrong PIN');
    await expectText('No entries match');
  });
});
