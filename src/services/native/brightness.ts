import { Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type { BrightnessService } from '../device/device-services';

const MAXIMUM_LEVEL = 1;
/** WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE */
const ANDROID_SYSTEM_LEVEL = -1;

const androidBrightness: BrightnessService = {
  async setMaximum() {
    await ScreenBrightness.setAppBrightness(MAXIMUM_LEVEL);
  },
  async restoreLevel() {
    await ScreenBrightness.setAppBrightness(ANDROID_SYSTEM_LEVEL);
  },
};

/** A promise, so that a restore that arrives during the read still runs after the change. */
let originalLevel: Promise<number> | null = null;

// iOS has only the system-wide level, so the user's level is saved and put back.
const iosBrightness: BrightnessService = {
  async setMaximum() {
    originalLevel ??= ScreenBrightness.getBrightness();
    await originalLevel;
    await ScreenBrightness.setBrightness(MAXIMUM_LEVEL);
  },
  async restoreLevel() {
    const level = originalLevel;
    originalLevel = null;
    if (level) {
      await ScreenBrightness.setBrightness(await level);
    }
  },
};

export const brightness = Platform.OS === 'android' ? androidBrightness : iosBrightness;
