import BootSplash from 'react-native-bootsplash';
import type { SplashService } from '../device/device-services';

export const splash: SplashService = { hideSplash: () => void BootSplash.hide({ fade: true }) };
