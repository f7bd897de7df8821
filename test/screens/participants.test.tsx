import { buildAttendance } from '@kinlatch/domain/entities/attendance';
import { DAY_MS, HOUR_MS } from '@kinlatch/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { listDocuments, readDocument, writeDocuments } from '../../dev/factories/organisations';
import { buildRestriction } from '../../dev/factories/restrictions';
import { createGroup, createParticipants } from '../../dev/factories/roster';
import {
  closeApp,
  expectText,
  fillField,
  launchApp,
  openRoute,
  pressControl,
} from '../support/app';
import { checkIn, createFamilyFixture } from '../support/backend';

async function openDetail(member, { id }, options) {
  const phone = await launchApp(member, options);
  await openRoute('ParticipantDetail', { participantId: id });
  return phone;
}

const listRowLabels = () =>
  screen.queryAllByLabelText(/, 4 years/).map(({ props }) => props.accessibilityLabel);
const expectFirstNames = names =>
  waitFor(() => expect(listRowLabels().map(label => label.split(' ')[0])).toEqual(names));

describe('the participant list', () => {
  let volunteer;

  beforeAll(async () => {
    const fixture = await createFamilyFixture({ allergies: ['egg'] });
    const { id: groupId } = await createGroup(fixture.org);
    await createParticipants(fixture.org, [
      { firstName: 'Inés', lastName: 'Núñez', groupIds: [groupId] },
      { firstName: 'Finn', emergencyContacts: [] },
      { firstName: 'Zoe', archived: true, archivedAt: 1 },
    ]);
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    volunteer = fixture.volunteer;
  });

  beforeEach(async () => {
    await launchApp(volunteer);
    await pressControl('Participants');
  });

  it('marks missing contacts, presence and allergies, and hides archived participants', async () => {
    await waitFor(() =>
      expect(listRowLabels()).toEqual([
        'Finn Rivera, 4 years, Needs contacts',
        'Inés Núñez, 4 years · Explorers',
        'Mia Rivera, 4 years, Here now, Allergy',
      ]),
    );
  });

  it('searches without accents', async () => {
    await fillField('Search', 'nunez');
    await expectFirstNames(['Inés']);
  });

  it.each([
    [['Group, All groups', /^Explorers$/], 'Inés'],
    [['Needs contacts 1'], 'Finn'],
    [['Archived'], 'Zoe'],
  ])('filters with %s', async (controlNames, expectedName) => {
    for (const name of controlNames) {
      await pressControl(name);
    }
    await expectFirstNames([expectedName]);
  });
});

describe('the links from Groups to the participant list', () => {
  let admin;

  beforeAll(async () => {
    const fixture = await createFamilyFixture();
    const { id } = await createGroup(fixture.org);
    await createParticipants(fixture.org, [{ firstName: 'Finn', groupIds: [id] }]);
    admin = fixture.admin;
  });

  it.each([
    ['the members of a group', [/^Explorers, /, /^1 child, /], 'Finn'],
    ['the participants without a group', [/isn’t in a group/], 'Mia'],
  ])('lists %s', async (_description, controlNames, expectedName) => {
    await launchApp(admin);
    await openRoute('Groups');
    for (const name of controlNames) {
      await pressControl(name);
    }
    await expectFirstNames([expectedName]);
  });
});

describe('the participant detail', () => {
  let fixture;

  beforeAll(async () => {
    fixture = await createFamilyFixture({
      allergies: ['huevo'],
      restrictions: [buildRestriction()],
    });
    await fixture.admin.call('saveParticipant', { ...fixture.participant, medicalNotes: 'Asthma' });
  });

  it('shows a volunteer the translated allergies, but no control that edits or reads notes', async () => {
    await openDetail(fixture.volunteer, fixture.participant);
    await expectText('Allergic to egg');
    await expectText('Tom Okafor');
    expect(screen.queryAllByRole('button', { name: /^(Show|Edit|Add|Archive)/ })).toEqual([]);
  });

  it('shows a guardian the medical notes on request, without storing them', async () => {
    const { storage } = await openDetail(fixture.parent, fixture.participant);
    await pressControl('Show');
    await expectText('Asthma');
    expect(storage.listKeys().map(storage.getString).join()).not.toContain('Asthma');
  });

  it('calls a guardian after a restart without a connection', async () => {
    const phone = await openDetail(fixture.volunteer, fixture.participant);
    await expectText('Pickup restriction on file');
    await closeApp();
    await phone.network.setOnline(false);

    await openDetail(fixture.volunteer, fixture.participant, { phone });
    await pressControl('Call Ana Rivera');

    expect(phone.openedUrls).toEqual([`tel:${fixture.parent.phone}`]);
  });

  it('archives after a confirmation, and restores', async () => {
    const { org, admin, participant } = await createFamilyFixture();
    await openDetail(admin, participant);

    await pressControl('Archive Mia');
    await pressControl('Archive');
    await expectText(/will be deleted on Jan 9, 2029/);
    await pressControl('Restore Mia');

    await expectText('Mia is restored');
    expect((await readDocument(org, 'participants', participant.id)).archived).toBe(false);
  });
});

describe('the attendance history', () => {
  /** One attendance for each item of `fieldsList`, on consecutive earlier days. */
  async function openHistory(fieldsList) {
    const { org, parent, event, participant } = await createFamilyFixture();
    const attendances = fieldsList.map((fields, index) => {
      const startsAt = event.startsAt - (index + 2) * DAY_MS;
      const pastEvent = { ...event, id: `past-${index}`, startsAt, endsAt: startsAt + HOUR_MS };
      return buildAttendance(pastEvent, participant, fields);
    });
    await writeDocuments(org, 'attendances', attendances);
    await openDetail(parent, participant);
    await pressControl('History');
  }

  it('says who checked in, who collected and when', async () => {
    await openHistory([
      {
        status: 'checked_out',
        checkedInAt: Date.parse('2027-01-08T15:24:00Z'),
        checkedInByName: 'Sam Whitlock',
        checkedOutAt: Date.parse('2027-01-08T17:03:00Z'),
        releasedToName: 'Rosa Rivera',
      },
    ]);
    await expectText(/9:24\sAM Checked in by Sam Whitlock/);
    await expectText(/11:03\sAM Collected by Rosa Rivera/);
  });

  it('loads a second page when the first includes an undone check-in', async () => {
    await openHistory([{ deletedAt: 1 }, ...Array(26).fill({})]);
    await pressControl('Show earlier sessions');
    await waitFor(() => expect(screen.queryByText('Show earlier sessions')).toBeNull());
  });
});

describe('groups', () => {
  it('deletes a group after a confirmation', async () => {
    const { org, admin } = await createFamilyFixture({ groupIds: ['explorers'] });
    await createGroup(org, { id: 'explorers' });
    await launchApp(admin);
    await openRoute('Groups');

    await pressControl('Explorers, Any age · 1 child');
    await pressControl('Delete group');
    await pressControl('Delete');

    await expectText('No groups yet');
    expect(await listDocuments(org, 'groups')).toEqual([]);
  });
});
