import 'react-native-get-random-values';
import { registerApp } from './register-app';
import { createProductionClient } from './src/services/native/production-client';

registerApp(createProductionClient);
