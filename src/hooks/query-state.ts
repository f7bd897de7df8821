import type { RequestError } from '../services/firebase/request-error';

/** Server data. `data` is undefined until it has loaded, and can be stale while `error` is set. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: RequestError | undefined;
  retry: () => void;
}

/** Combines queries into one that has data when all of them have. */
export function combineQueryStates<Data extends object>(queries: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const failed = entries.map(([, query]) => query).filter(({ error }) => error !== undefined);
  return {
    data: entries.every(([, { data }]) => data !== undefined)
      ? (Object.fromEntries(entries.map(([key, { data }]) => [key, data])) as Data)
      : undefined,
    error: failed[0]?.error,
    retry: () => failed.forEach(query => query.retry()),
  };
}
