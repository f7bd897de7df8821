import { getUniqueId, getVersion } from 'react-native-device-info';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceInfo } from '../device/device-services';

export function getDeviceLocale(): string {
  return getLocales()[0]?.languageTag ?? 'en-US';
}

export async function getDeviceInfo(): Promise<DeviceInfo> {
  return {
    deviceId: await getUniqueId(),
    appVersion: getVersion(),
    locale: getDeviceLocale(),
    countryCode: getCountry(),
    timezone: getTimeZone(),
  };
}
