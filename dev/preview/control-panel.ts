import testLogins from '../seed/test-logins.json';
import { DEMO_VENUE, INBOX_URL } from '../settings';
import type { FakePhone } from '../stand-ins/fake-phone';
import { decodeVisibleQr } from './decode-visible-qr';

/** About 2 km. */
const DISTANT_LATITUDE_OFFSET = 0.018;

type CameraMessage = { type: 'request' } | { type: 'response'; text: string };

function getControl<Element extends HTMLElement>(id: string): Element {
  return window.parent.document.getElementById(id) as Element;
}

export function showStatus(text: string, onClick?: () => void): void {
  const element = Object.assign(document.createElement(onClick ? 'button' : 'span'), {
    textContent: text,
    onclick: onClick,
  });
  getControl('status').replaceChildren(element);
}

/** Each tab answers another tab's camera with the QR code that it is showing. */
function connectCamera(phone: FakePhone): void {
  const channel = new BroadcastChannel('kinlatch-camera');
  channel.onmessage = async ({ data }: MessageEvent<CameraMessage>) => {
    if (data.type === 'response') {
      showStatus(phone.scans.listenerCount > 0 ? 'Scanned.' : 'Open Scan on this phone first.');
      phone.scanText(data.text);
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

/** Connects the controls beside the phone frame to the stand-ins. */
export function connectControlPanel(phone: FakePhone): void {
  const logins = Object.values(testLogins).map(({ email, description }) =>
    Object.assign(document.createElement('p'), { innerHTML: `<b>${email}</b><br>${description}` }),
  );
  getControl('logins').replaceChildren(...logins);
  getControl<HTMLAnchorElement>('inbox').href = INBOX_URL;
  getControl('arrive').onclick = () => phone.moveTo(DEMO_VENUE.lat, DEMO_VENUE.lng);
  getControl('leave').onclick = () =>
    phone.moveTo(DEMO_VENUE.lat + DISTANT_LATITUDE_OFFSET, DEMO_VENUE.lng);
  getControl('leave').click();
  const onlineCheckbox = getControl<HTMLInputElement>('online');
  onlineCheckbox.onchange = () => phone.network.setOnline(onlineCheckbox.checked);
  connectCamera(phone);
}
