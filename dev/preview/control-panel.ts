import testLogins from '../seed/test-logins.json';
import { DEMO_VENUE, INBOX_URL } from '../settings';
import type { FakePhone } from '../stand-ins/fake-phone';
import { decodeVisibleQr } from './decode-visible-qr';

/** About 2 km. */
const DISTANT_LATITUDE_OFFSET = 0.018;
const INBOX_POLL_INTERVAL_MS = 1500;
const DISPLAYED_CODE_COUNT = 3;

type CameraMessage = { type: 'request' } | { type: 'response'; text: string };

function getControl<Element extends HTMLElement>(id: string): Element {
  return window.parent.document.getElementById(id) as Element;
}

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

function createListItem(tagName: string, title: string, detail: string): HTMLElement {
  const item = document.createElement(tagName);
  item.append(createTextElement('b', title), createTextElement('p', detail));
  return item;
}

export function showStatus(text: string, onClick?: () => void): void {
  const element = createTextElement(onClick ? 'button' : 'span', text);
  element.onclick = onClick ?? null;
  getControl('status').replaceChildren(element);
}

function showTestLogins(): void {
  const buttons = Object.values(testLogins).map(({ email, description }) => {
    const button = createListItem('button', email, description);
    button.onclick = async () => {
      await window.parent.navigator.clipboard.writeText(email);
      showStatus(`Copied ${email}`);
    };
    return button;
  });
  getControl('logins').replaceChildren(...buttons);
}

async function showSignInCodes(): Promise<void> {
  const response = await fetch(`${INBOX_URL}emails`).catch(() => null);
  const emails: { to: string; subject: string }[] = (await response?.json()) ?? [];
  const items = emails
    .flatMap(({ to, subject }) => subject.match(/\b\d{6}\b/)?.map(code => ({ to, code })) ?? [])
    .slice(0, DISPLAYED_CODE_COUNT)
    .map(({ to, code }) => createListItem('div', code, to));
  const list = getControl('codes');
  // Replacing an unchanged list would clear the text that the user has selected to copy.
  if (items[0] && items[0].textContent !== list.firstElementChild?.textContent) {
    list.replaceChildren(...items);
  }
}

/** Each tab answers another tab's camera with the QR code that it is showing. */
function connectCamera(phone: FakePhone): void {
  const channel = new BroadcastChannel('kinlatch-camera');
  const rescanButton = getControl<HTMLButtonElement>('rescan');

  function scanText(text: string): void {
    showStatus(phone.scans.listenerCount > 0 ? 'Scanned.' : 'Open Scan on this phone first.');
    phone.scanText(text);
    rescanButton.disabled = false;
    rescanButton.onclick = () => scanText(text);
  }

  channel.onmessage = async ({ data }: MessageEvent<CameraMessage>) => {
    if (data.type === 'response') {
      scanText(data.text);
      return;
    }
    const text = await decodeVisibleQr();
    if (text !== null) {
      channel.postMessage({ type: 'response', text });
    }
  };
  getControl('scan').onclick = () => {
    showStatus('No other tab is showing a QR code.');
    channel.postMessage({ type: 'request' });
  };
}

function connectLocation(phone: FakePhone): void {
  const { lat, lng } = DEMO_VENUE;
  const distantLat = lat + DISTANT_LATITUDE_OFFSET;
  phone.moveTo(distantLat, lng);
  getControl('arrive').onclick = () => {
    phone.moveTo(lat, lng);
    showStatus('This phone is at the venue.');
  };
  getControl('leave').onclick = () => {
    phone.moveTo(distantLat, lng);
    showStatus('This phone is 2 km from the venue.');
  };
}

/** Connects the controls beside the phone frame to the stand-ins. */
export function connectControlPanel(phone: FakePhone): void {
  showTestLogins();
  getControl<HTMLAnchorElement>('inbox').href = INBOX_URL;
  setInterval(showSignInCodes, INBOX_POLL_INTERVAL_MS);
  connectCamera(phone);
  connectLocation(phone);
  const onlineCheckbox = getControl<HTMLInputElement>('online');
  onlineCheckbox.onchange = () => phone.network.setOnline(onlineCheckbox.checked);
}
