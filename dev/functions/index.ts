import { createFunctions } from '../../functions/src/create-functions';
import { createDevDependencies } from '../backend/dev-dependencies';

const dependencies = createDevDependencies();

// The jobs and the notification trigger run in the dev stack's own process:
// see dev/stack/schedule-timer.ts and dev/stack/notification-listener.ts.
export const { requestCode, verifyCode, executeAction } = createFunctions(() => dependencies);
