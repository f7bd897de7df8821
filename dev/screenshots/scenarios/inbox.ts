import { DAY_MS } from '@kinlatch/domain/time';
import { buildNotification } from '../../factories/notifications';
import { createMember, writeDocuments } from '../../factories/organisations';
import type { ScenarioTable } from '../scenario';

export const scenarios: ScenarioTable = {
  async parentInbox(app, { church }) {
    await church.volunteer.call('checkInParticipants', {
      eventId: church.openEvent.id,
      participantIds: [church.mia.id, church.leo.id],
    });
    await app.launchApp(church.parent);
    await app.openRoute('Tabs', { screen: 'InboxTab' });
    await app.captureScreen('inbox');
    await app.pressControl(/Use the side entrance today/);
    await app.captureScreen('announcement');
    await app.openRoute('Tabs', { screen: 'InboxTab' });
    await app.setOnline(false);
    await app.captureScreen('inbox-offline');
  },

  async staffInbox(app, { church }) {
    await app.launchApp(church.volunteer);
    await app.openRoute('Inbox');
    await app.captureScreen('inbox-volunteer');
    await app.launchApp(church.admin);
    await app.openRoute('Inbox');
    await app.captureScreen('inbox-administrator');
  },

  async emptyInbox(app, { daycare }) {
    await app.launchApp(await createMember(daycare, 'parent'), {
      phoneSettings: {
        permissions: { camera: 'granted', location: 'granted', notifications: 'undetermined' },
      },
    });
    await app.openRoute('Tabs', { screen: 'InboxTab' });
    await app.captureScreen('inbox-empty');
  },

  async olderPages(app, { daycare }) {
    const parent = await createMember(daycare, 'parent');
    const newsletters = Array.from({ length: 60 }, (_, index) =>
      buildNotification(parent, app.backend.clock.now() - index * 7 * DAY_MS, {
        title: index === 59 ? 'Welcome to Maple Daycare' : 'This week at Maple Daycare',
        body: 'Menus, outings and what to bring.',
      }),
    );
    await writeDocuments(daycare, 'notifications', newsletters);
    await app.launchApp(parent);
    await app.openRoute('Tabs', { screen: 'InboxTab' });
    await app.page.mouse.move(200, 400);
    const oldestTitle = app.page.getByText('Welcome to Maple Daycare');
    for (
      let scrollCount = 0;
      scrollCount < 50 && !(await oldestTitle.isVisible());
      scrollCount += 1
    ) {
      await app.page.mouse.wheel(0, 4000);
      await app.page.waitForTimeout(300);
    }
    await app.waitForText('Welcome to Maple Daycare');
    await app.captureScreen('inbox-last-page');
  },

  async newAnnouncement(app, { church }) {
    await app.launchApp(church.admin, { faults: { sendAnnouncement: 'fail' } });
    await app.openRoute('NewAnnouncement');
    await app.captureScreen('new-announcement');
    await app.pressControl('A group');
    await app.pressControl('Send announcement');
    await app.captureScreen('new-announcement-invalid');
    await app.pressControl(/^Families of, /);
    await app.pressControl('Explorers');
    await app.fillField('Title', 'Messy play on Sunday');
    await app.fillField('Message', 'We’re painting this week, so old clothes are best.');
    await app.pressControl('Send announcement');
    await app.captureScreen('new-announcement-confirm');
    await app.pressControl('Send now');
    await app.captureScreen('new-announcement-error');
  },

  async noTeams(app, { daycare }) {
    await app.launchApp(daycare.admin);
    await app.openRoute('NewAnnouncement');
    await app.pressControl('A team');
    await app.captureScreen('new-announcement-no-teams');
  },
};
