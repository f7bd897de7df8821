import 'react-native-get-random-values';
import { registerApp } from '../../register-app';
import { createEmulatorClient } from '../stand-ins/emulator-client';

// Debug builds load this entry: the real native adapters, connected to the emulators.
registerApp(persistence => createEmulatorClient({ persistence }));
