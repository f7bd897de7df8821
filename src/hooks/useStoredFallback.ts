import { useEffect, useMemo } from 'react';
import { readStoredValue, type StorageKey } from '../services/storage/stored-values';
import { writeCachedValue } from '../services/storage/write-cached-value';
import { useScope } from './useScope';
import { useServices } from './useServices';

export interface QueryOptions {
  /** Keeps the latest result on the phone under this name, and returns it until the server answers. */
  storageName?: string;
}

function getQueryKey<Data>(storageName: string): StorageKey<Data | undefined> {
  return { name: `query/${storageName}`, lifetime: 'cache', defaultValue: undefined };
}

export function useStoredFallback<Data>(
  serverData: Data | undefined,
  storageName: string | undefined,
): Data | undefined {
  const { storage } = useServices();
  const scope = useScope();
  const hasServerData = serverData !== undefined;

  useEffect(() => {
    if (storageName !== undefined && serverData !== undefined) {
      writeCachedValue(storage, scope, getQueryKey<Data>(storageName), serverData);
    }
  }, [storage, scope, storageName, serverData]);

  const storedData = useMemo(
    () =>
      storageName === undefined || hasServerData
        ? undefined
        : readStoredValue(storage, scope, getQueryKey<Data>(storageName)),
    [storage, scope, storageName, hasServerData],
  );
  return hasServerData ? serverData : storedData;
}
