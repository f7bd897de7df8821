import { readFileSync } from 'node:fs';
import { createOrganisation } from '../../factories/organisations';
import { buildRestriction } from '../../factories/restrictions';
import { buildGuardian, createParticipant } from '../../factories/roster';
import type { ScenarioTable } from '../scenario';

export const scenarios: ScenarioTable = {
  async participantList(app, { church }) {
    await createParticipant(church, {
      firstName: 'Abel',
      lastName: 'Tesfaye',
      emergencyContacts: [],
    });
    await app.launchApp(church.admin);
    await app.pressControl('Participants');
    await app.captureScreen('list');
    await app.pressControl('Add children');
    await app.captureScreen('list-add-menu');
    await app.pressControl('Close');
    await app.fillField('Search', 'riv');
    await app.captureScreen('list-search');
    await app.fillField('Search', 'xyzzy');
    await app.captureScreen('list-no-matches');
    await app.pressControl('Show everyone');
    await app.pressControl('Archived');
    await app.captureScreen('list-none-archived');
    await app.launchApp(church.volunteer);
    await app.pressControl('Participants');
    await app.pressControl('Group, All groups');
    await app.captureScreen('list-group-filter');
    await app.pressControl('Explorers');
    await app.setOnline(false);
    await app.captureScreen('list-volunteer-offline');
  },

  async emptyList(app) {
    await app.launchApp((await createOrganisation(app.backend)).admin);
    await app.pressControl('Participants');
    await app.captureScreen('list-empty');
  },

  async staffDetail(app, { church }) {
    const { admin, volunteer, openEvent, mia } = church;
    await volunteer.call('checkInParticipants', {
      eventId: openEvent.id,
      participantIds: [mia.id],
    });
    await app.launchApp(admin);
    await app.openRoute('ParticipantDetail', { participantId: mia.id });
    await app.captureScreen('detail');
    await app.pressControl('Show');
    await app.captureScreen('detail-notes');
    await app.pressControl('Pickup');
    await app.captureScreen('detail-pickup');
    await app.pressControl('History');
    await app.captureScreen('detail-history');
    await app.pressControl('Profile');
    await app.scrollToText('Archive Mia');
    await app.captureScreen('detail-end');
  },

  async incompleteDetail(app, { church }) {
    const { id } = await createParticipant(church, {
      firstName: 'Bartholomew Maximilian',
      lastName: 'Featherstonehaugh-Montgomery',
      guardians: [buildGuardian(null, { name: 'Ray Holt', relation: 'Father' })],
      emergencyContacts: [],
      restrictions: [buildRestriction({ name: 'Ray Holt' })],
    });
    await app.launchApp(church.admin);
    await app.openRoute('ParticipantDetail', { participantId: id });
    await app.captureScreen('detail-incomplete');
    await app.pressControl('History');
    await app.captureScreen('detail-history-empty');
    await app.pressControl('Profile');
    await app.pressControl(/^Archive Bartholomew/);
    await app.captureScreen('archive-confirmation');
    await app.pressControl('Archive');
    await app.scrollToText('will be deleted on');
    await app.captureScreen('detail-archived');
  },

  async detailStates(app, { church }) {
    const params = { participantId: church.mia.id };
    await app.launchApp(church.parent, { faults: { getParticipantContacts: 'hang' } });
    await app.openRoute('ParticipantDetail', params);
    await app.waitForText('Medical notes');
    await app.captureScreen('detail-loading', { isBusy: true });
    await app.launchApp(church.parent, { faults: { getParticipantContacts: 'fail' } });
    await app.openRoute('ParticipantDetail', params);
    await app.captureScreen('detail-error');
    await app.launchApp(church.volunteer);
    await app.openRoute('ParticipantDetail', params);
    await app.waitForText('Emergency contacts');
    await app.setOnline(false);
    await app.captureScreen('detail-volunteer-offline');
  },

  async guardianDetail(app, { church }) {
    await app.launchApp(church.parent);
    await app.openRoute('ParticipantDetail', { participantId: church.mia.id });
    await app.captureScreen('detail-guardian');
    await app.pressControl('Edit profile');
    await app.captureScreen('form-guardian');
    await app.pressControl('Edit medical notes');
    await app.fillField('Medical notes', 'Her auto-injector is now in her coat.');
    await church.secondParent.call('updateCareDetails', {
      participantId: church.mia.id,
      allergies: ['peanuts', 'egg'],
      hasMedicalFlag: true,
      medicalNotes: 'Reacted to egg on Friday. The sesame test was clear.',
    });
    await app.pressControl('Save');
    await app.waitForText('Health details have changed');
    await app.captureScreen('form-conflict');
  },

  async newParticipant(app, { church }) {
    const pickedPhoto = readFileSync('dev/seed/portraits/zoe.jpg', 'base64');
    await app.launchApp(church.admin, { phoneSettings: { pickedPhoto } });
    await app.openRoute('ParticipantEdit');
    await app.captureScreen('form-new');
    await app.pressControl('Save');
    await app.captureScreen('form-invalid');
    await app.fillField('First name', 'Nia');
    await app.fillField('Last name', 'Brooks');
    await app.pickDate('Birth date', '2022-03-09');
    await app.pressControl('Add photo');
    await app.pressControl('Choose from library');
    await app.captureScreen('form-identity');
    await app.pressControl('Add allergy: egg');
    await app.fillField('Another allergy', 'kiwi');
    await app.scrollToText('Another allergy');
    await app.captureScreen('form-health');
    await app.pressControl(/^Add guardian/);
    await app.pressControl('Choose a member');
    await app.captureScreen('member-picker');
    await app.pressControl(/^Ana Rivera/);
    await app.pressControl('Mother');
    await app.scrollToText('Guardian’s relation');
    await app.captureScreen('form-contacts');
    await app.scrollToText('You can also add them later');
    await app.setFault('saveParticipant', 'fail');
    await app.pressControl('Save');
    await app.captureScreen('form-error');
    await app.setFault('saveParticipant', 'hang');
    await app.pressControl('Retry');
    await app.captureScreen('form-saving', { isBusy: true });
  },

  async newSibling(app, { church }) {
    await app.launchApp(church.admin);
    await app.openRoute('ParticipantEdit', { siblingId: church.mia.id });
    await app.scrollToText('Tom Okafor');
    await app.captureScreen('form-sibling');
    await app.fillField('First name', 'Leo');
    await app.pickDate('Birth date', church.leo.birthDate);
    await app.pressControl('Save');
    await app.captureScreen('form-duplicate');
  },

  async contactForms(app, { church }) {
    await app.launchApp(church.admin);
    await app.openRoute('ParticipantDetail', { participantId: church.leo.id });
    await app.pressControl('Add guardian');
    await app.captureScreen('guardian-new');
    await app.pressControl('Back');
    await app.pressControl(/^Tom Okafor/);
    await app.captureScreen('emergency-contact-edit');
    await app.pressControl('Back');
    await app.pressControl(/^Dan Rivera/);
    await app.captureScreen('guardian-edit');
    await app.pressControl('Remove guardian');
    await app.captureScreen('guardian-remove');
  },
};
