import { contracts } from '@kinlatch/domain/actions';
import { type CodeRequest, requestSignInCode, signInWithCode } from '../services/auth/sign-in';
import { captureResult } from '../services/firebase/request-error';
import { type ActionCall, sendAction } from '../services/firebase/send-action';
import { generateId } from '../utils/generate-id';
import { baseApi } from './base-api';

export const actionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<null, CodeRequest>({
      query:
        request =>
        ({ services }) =>
          captureResult(requestSignInCode(services, request)),
    }),
    verifyCode: build.mutation<null, CodeRequest & { code: string }>({
      query:
        request =>
        ({ services }) =>
          captureResult(signInWithCode(services, request)),
    }),
    runAction: build.mutation<unknown, ActionCall>({
      query:
        call =>
        ({ services }) =>
          sendAction(services, call),
      // Listeners update by themselves. Action queries on screen run again.
      invalidatesTags: (_output, error, { action }) =>
        !error && contracts[action].kind === 'mutation' ? ['ActionQuery'] : [],
    }),
    readAction: build.query<unknown, Omit<ActionCall, 'requestId'>>({
      query:
        call =>
        ({ services }) =>
          sendAction(services, { ...call, requestId: generateId() }),
      // Home stays mounted, and its trend of closed events would otherwise reload after every release.
      providesTags: (_output, _error, { action }) =>
        action === 'getAttendanceTrend' ? [] : ['ActionQuery'],
    }),
  }),
});
