import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { ScopeContext } from '../hooks/useScope';
import { useServices } from '../hooks/useServices';
import { useStoredValue } from '../hooks/useStoredValue';
import { baseApi } from '../redux/base-api';
import { createScopedStore } from '../redux/store';
import { watchSignIn } from '../services/auth/sign-in';
import { ACCOUNT_KEY } from '../services/storage/device-keys';
import type { Scope } from '../services/storage/stored-values';

function ScopedStore({ userId, orgId, children }: Scope & { children: ReactNode }): ReactElement {
  const services = useServices();
  const [scope] = useState({ userId, orgId });
  const [store] = useState(() => createScopedStore({ services, scope }));
  useEffect(
    () => () => {
      // Removing the cache entries stops their Firestore listeners.
      store.dispatch(baseApi.util.resetApiState());
    },
    [store],
  );
  return (
    <ScopeContext value={scope}>
      <StoreProvider store={store}>{children}</StoreProvider>
    </ScopeContext>
  );
}

/** Gives each user and organisation a new store and component tree, so that no state survives a switch. */
export function ScopeProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [account] = useStoredValue(ACCOUNT_KEY);
  useEffect(() => watchSignIn(services), [services]);
  const { userId = null, orgId = null } = account ?? {};
  return (
    <ScopedStore key={`${userId}:${orgId}`} userId={userId} orgId={orgId}>
      {children}
    </ScopedStore>
  );
}
