import { screen, waitFor } from '@testing-library/react-native';
import { listDocuments } from '../../dev/factories/organisations';
import { launchApp, openRoute } from './app';

/** Launches the app and waits until the station lists the roster. */
export async function openStation(member, options) {
  const phone = await launchApp(member, options);
  await openRoute('Tabs', { screen: 'StationTab' });
  await screen.findByLabelText('Search');
  return phone;
}

export function waitForAttendances(org, expectedCount) {
  return waitFor(async () => {
    const attendances = await listDocuments(org, 'attendances');
    expect(attendances).toHaveLength(expectedCount);
    return attendances;
  });
}
