import type { ReasonCode } from '@kinlatch/domain/reason-codes';
import type { CloudFunction } from 'firebase-functions/v2';
import {
  type FirestoreEvent,
  onDocumentCreated,
  type QueryDocumentSnapshot,
} from 'firebase-functions/v2/firestore';
import {
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import type { GlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';
import { executeAction } from './actions/execute-action';
import { RefusalError } from './actions/refusal-error';
import { requestCode } from './auth/request-code';
import { verifyCode } from './auth/verify-code';
import type { Dependencies } from './dependencies';
import { scheduledJobs } from './jobs/scheduled-jobs';
import { deliverNotification } from './notifications/deliver-notification';

type Callable = CallableFunction<unknown, Promise<unknown>>;
type NotificationTrigger = CloudFunction<
  FirestoreEvent<QueryDocumentSnapshot | undefined, { orgId: string; id: string }>
>;

export interface CloudFunctions {
  requestCode: Callable;
  verifyCode: Callable;
  executeAction: Callable;
  onNotificationCreated: NotificationTrigger;
  jobs: Record<string, ScheduleFunction>;
}

const HTTPS_ERROR_CODES: Partial<Record<ReasonCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

/** Long enough for the largest CSV export. */
const ACTION_TIMEOUT_SECONDS = 300;

const NOTIFICATION_PATH = 'organisations/{orgId}/notifications/{id}';

/** Bounds the simultaneous SMTP connections of an urgent announcement to thousands of members. */
const DELIVERY_SCALING = { maxInstances: 2, concurrency: 10 };

/** `getDependencies` is called for each request, because secrets are readable only at run time. */
export function createFunctions(
  getDependencies: () => Dependencies,
  secrets: GlobalOptions['secrets'] = [],
): CloudFunctions {
  const options = { region: 'us-central1', memory: '512MiB', secrets } as const;

  function createCallable(
    handleRequest: (
      dependencies: Dependencies,
      request: CallableRequest<unknown>,
    ) => Promise<unknown>,
    timeoutSeconds = 60,
  ): Callable {
    return onCall<unknown>({ ...options, timeoutSeconds }, async request => {
      try {
        return await handleRequest(getDependencies(), request);
      } catch (error) {
        if (error instanceof RefusalError) {
          throw new HttpsError(
            HTTPS_ERROR_CODES[error.reasonCode] ?? 'failed-precondition',
            error.message,
            error.details,
          );
        }
        throw error;
      }
    });
  }

  return {
    requestCode: createCallable((dependencies, { rawRequest, data }) =>
      requestCode(dependencies, rawRequest.ip ?? '', data),
    ),
    verifyCode: createCallable((dependencies, { data }) => verifyCode(dependencies, data)),
    executeAction: createCallable(
      (dependencies, { auth, data }) => executeAction(dependencies, auth?.uid, data),
      ACTION_TIMEOUT_SECONDS,
    ),
    onNotificationCreated: onDocumentCreated<typeof NOTIFICATION_PATH>(
      { ...options, ...DELIVERY_SCALING, document: NOTIFICATION_PATH },
      ({ params }) => deliverNotification(getDependencies(), params),
    ),
    jobs: Object.fromEntries(
      Object.entries(scheduledJobs).map(([name, job]) => [
        name,
        onSchedule(
          { ...options, schedule: `every ${job.intervalMinutes} minutes`, timeoutSeconds: 540 },
          () => {
            const dependencies = getDependencies();
            return job.run(dependencies, dependencies.clock.now());
          },
        ),
      ]),
    ),
  };
}
