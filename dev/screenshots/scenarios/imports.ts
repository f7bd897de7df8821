import type { TestMember } from '../../factories/organisations';
import { encodeFile, generateRosterCsv } from '../../factories/roster-files';
import type { ScenarioTable } from '../scenario';
import type { ScreenshotSession } from '../screenshot-session';

async function openImport(
  app: ScreenshotSession,
  admin: TestMember,
  content: string | Buffer,
): Promise<void> {
  const pickedFile = { name: 'Spring roster.csv', base64: encodeFile(content) };
  await app.launchApp(admin, { phoneSettings: { pickedFile } });
  await app.openRoute('RosterImport');
}

export const scenarios: ScenarioTable = {
  async importRoster(app, { church: { admin, mia, leo, ava } }) {
    const lines = [
      'Given name,Surname,DOB,Class,Food allergies,Shirt size,Parent,Parent cell,Parent email,Emergency contact,Emergency phone',
      'Zoë,Peña,2020-09-23,Juniors,"milk, kiwi",S,Lucía Peña,312-555-0101,lucia@example.org',
      'Theo,Hart,2018-07-03,Choir,,M,Hugh Hart,555-0102,hugh@example.org',
      'Ida,Berg,2023-05-04,Explorers,egg,XS,Liv Berg,312-555-0103,liv@example.org',
      'Ada,Berg,5/4,Explorers,,XS,Liv Berg,312-555-0103,liv@example.org',
      `Mia,Rivera,${mia.birthDate},Choir,kiwi,S,Ana Rivera,202-555-0142`,
      `Leo,Rivera,${leo.birthDate},,,M,Carla Rivera,312-555-0188,carla@example.org`,
      `Ava,Rivera,${ava.birthDate},,,XS,Ana Rivera,202-555-0142,,Meg Shaw,312-555-0112`,
    ];
    await openImport(app, admin, lines.join('\n'));
    await app.captureScreen('1-file');
    await app.pressControl('Choose a CSV file');
    await app.captureScreen('2-columns');
    await app.pressControl(/^Shirt size/);
    await app.captureScreen('2-columns-picker');
    await app.pressControl('Not imported');
    await app.pressControl('Continue');
    await app.captureScreen('3-review');
    await app.pressControl(/^Leo Rivera, Row/);
    await app.captureScreen('3-review-duplicate');
    await app.pressControl(/^Skip this row/);
    await app.pressControl(/^Ava Rivera, Row/);
    await app.captureScreen('3-review-adults');
    await app.pressControl(/^Add them/);
    await app.pressControl(/^New · /);
    await app.scrollToText('Ida Berg');
    await app.captureScreen('3-review-new');
    await app.pressControl('Invite guardians to Kinlatch');
    await app.pressControl(/^Import \d+ children/);
    await app.waitForText('Your roster is in');
    await app.captureScreen('5-result');
  },

  async showProblems(app, { church }) {
    await openImport(app, church.admin, Buffer.from('Name,DOB\nZoë Peña,2020-09-23', 'latin1'));
    await app.pressControl('Choose a CSV file');
    await app.captureScreen('1-file-refused');
    await openImport(app, church.admin, 'Name,DOB\nTheo Hart,03/07/2018');
    await app.pressControl('Choose a CSV file');
    await app.captureScreen('2-columns-dates');
  },

  async showProgress(app, { daycare }) {
    await openImport(app, daycare.admin, generateRosterCsv(900));
    await app.pressControl('Choose a CSV file');
    await app.pressControl('Continue');
    await app.pressControl('Import 900 children');
    await app.waitForText(/^\d00 of 900 rows/);
    await app.setFault('importParticipants', 'fail');
    await app.captureScreen('4-progress-paused');
    await app.setFault('importParticipants', 'hang');
    await app.pressControl('Carry on');
    await app.captureScreen('4-progress', { isBusy: true });
  },
};
