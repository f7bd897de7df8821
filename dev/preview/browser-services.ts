import type { AppServices } from '../../src/services/app-services';
import type { SharedFile } from '../../src/services/device/picker-services';
import type { KeyValueStorage } from '../../src/services/storage/key-value-storage';
import type { FakePhone } from '../stand-ins/fake-phone';
import { createMemoryStorage } from '../stand-ins/memory-storage';

const PHOTO_SIZE_PX = 480;

/** Storage that survives a reload and is separate for each tab. */
export function createTabStorage(): KeyValueStorage {
  const storage = createMemoryStorage({ ...sessionStorage });
  storage.subscribe(key => {
    const value = storage.getString(key);
    return value === undefined
      ? sessionStorage.removeItem(key)
      : sessionStorage.setItem(key, value);
  });
  return storage;
}

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function getDataUrlPayload(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

function readBase64(file: File): Promise<string> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(getDataUrlPayload(String(reader.result)));
    reader.readAsDataURL(file);
  });
}

async function cropToJpeg(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const side = Math.min(image.width, image.height);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: PHOTO_SIZE_PX,
    height: PHOTO_SIZE_PX,
  });
  canvas
    .getContext('2d')
    ?.drawImage(
      image,
      (image.width - side) / 2,
      (image.height - side) / 2,
      side,
      side,
      0,
      0,
      PHOTO_SIZE_PX,
      PHOTO_SIZE_PX,
    );
  return getDataUrlPayload(canvas.toDataURL('image/jpeg', 0.8));
}

function downloadFile({ fileName, mimeType, content, encoding }: SharedFile): void {
  const href =
    encoding === 'base64'
      ? `data:${mimeType};base64,${content}`
      : `data:${mimeType},${encodeURIComponent(content)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Replaces the recording stand-ins with ones that a person can see and use in a browser. */
export function createBrowserServices(
  services: AppServices,
  phone: FakePhone,
  showStatus: (text: string, onClick?: () => void) => void,
): AppServices {
  return {
    ...services,
    photoPicker: {
      async pickPhoto() {
        const file = await chooseFile('image/*');
        return file && cropToJpeg(file);
      },
    },
    documentPicker: {
      async pickCsvFile() {
        const file = await chooseFile('.csv,.tsv,.txt');
        return (
          file && { name: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) }
        );
      },
    },
    share: {
      async shareContent({ message, file }) {
        showStatus(`Shared: ${message ?? file?.fileName}`);
        if (file) {
          downloadFile(file);
        }
      },
    },
    links: { openUrl: async url => showStatus(`Opened ${decodeURIComponent(url)}`) },
    notifications: {
      ...services.notifications,
      displayNotification: async ({ title, body, target }) =>
        showStatus(`Notification: ${title}. ${body}`, () => phone.tapNotification(target)),
    },
    crashReporter: { reportError: console.error },
  };
}
