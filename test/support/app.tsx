import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { startCallableServer } from '../../dev/backend/callable-server';
import { loadSecurityRules } from '../../dev/backend/isolated-backend';
import { AppWithInsets } from '../../dev/stand-ins/AppWithInsets';
import { connectPhone } from '../../dev/stand-ins/connect-phone';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { backend } from './backend';

const CONTROL_ROLES = /^(button|tab|checkbox|radio)$/;

let server;
let runningApp;

beforeAll(async () => {
  setLogLevel('silent');
  // Listeners and responses from the real backend update React outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await loadSecurityRules(backend);
});

beforeEach(async () => {
  server = await startCallableServer(backend);
});

afterEach(() => closeApp().finally(() => server.close()));

/** Closes the running app, and fails the test if it reported a crash. */
export async function closeApp() {
  if (runningApp) {
    const { services, phone } = runningApp;
    runningApp = undefined;
    cleanup();
    await deleteApp(services.firebase.auth.app);
    phone.network.detachClient();
    expect(phone.reportedErrors).toEqual([]);
  }
}

/**
 * Starts the real App against the real backend: signed out for null, else as `user` with their
 * organisation open. It closes any running app first. Pass the same `phone` again for a restart.
 */
export async function launchApp(
  user,
  {
    phone = new FakePhone(),
    orgId = user?.orgId ?? null,
    clock = backend.clock,
    showsOnboarding = false,
  } = {},
) {
  await closeApp();
  const signIn = user && {
    userId: user.userId,
    email: user.email,
    orgId,
    customToken: await backend.auth.createCustomToken(user.userId),
  };
  const services = await connectPhone(phone, clock, {
    projectId: backend.projectId,
    functionsUrl: server.url,
    signIn,
    showsOnboarding,
  });
  runningApp = { services, phone };
  render(<AppWithInsets services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return phone;
}

export function openRoute(name, params) {
  return act(async () => navigationRef.navigate(name, params, { pop: true }));
}

/** Presses the first enabled control whose whole label is `name`, or matches it if it is a RegExp. */
export async function pressControl(name) {
  const [control] = await screen.findAllByRole(CONTROL_ROLES, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDate(fieldLabel, value) {
  await pressControl(new RegExp(`^${fieldLabel}, `));
  await fillField('Picker value', value);
  await pressControl('Set');
}

export async function scanText(phone, text) {
  await waitFor(() => expect(phone.scans.listenerCount).toBeGreaterThan(0));
  await act(async () => phone.scanText(text));
}

export async function expectText(text) {
  expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
}
