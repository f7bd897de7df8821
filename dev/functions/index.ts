import { createFunctions } from '../../functions/src/create-functions';
import { createDevDependencies } from '../backend/dev-dependencies';

const dependencies = createDevDependencies();

// The emulator never fires schedules, so dev/stack/schedule-timer.ts runs the jobs.
export const { requestCode, verifyCode, executeAction } = createFunctions(() => dependencies);
