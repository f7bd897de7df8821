import { createUser } from '../../factories/organisations';
import type { ScenarioTable } from '../scenario';

export const scenarios: ScenarioTable = {
  async introductionCards(app) {
    await app.launchApp(null, { showsOnboarding: true });
    await app.captureScreen('card-1');
    await app.page.mouse.move(320, 400);
    await app.page.mouse.down();
    await app.page.mouse.move(80, 400, { steps: 8 });
    await app.page.mouse.up();
    await app.captureScreen('card-2');
    await app.pressControl('Next');
    await app.waitForText('Get started');
    await app.captureScreen('card-3');
  },

  async newOrganisation(app) {
    await app.launchApp(await createUser(app.backend));
    await app.openRoute('CreateOrganisation');
    await app.captureScreen('organisation');
    await app.pressControl('Create organisation');
    await app.captureScreen('organisation-invalid');
    await app.fillField('Organisation name', 'Little Acorns');
    await app.fillField('Your name', 'Jo Hartley');
    await app.pressControl(/^Time zone, /);
    await app.captureScreen('organisation-time-zone');
    await app.pressControl(/^Chicago, /);
    await app.pressControl('Create organisation');
    await app.waitForText('Get set up');
    await app.captureScreen('organisation-created');
  },
};
