import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { RequestError, RequestResult } from '../services/firebase/request-error';
import type { StoreContext } from './store-context';

type Request = (context: StoreContext) => Promise<RequestResult<unknown>>;

const runRequest: BaseQueryFn<Request, unknown, RequestError> = async (request, { extra }) => {
  const result = await request(extra as StoreContext);
  return result.isSuccess ? { data: result.output ?? null } : { error: result.error };
};

export const baseApi = createApi({
  baseQuery: runRequest,
  tagTypes: ['ActionQuery'],
  endpoints: () => ({}),
});
