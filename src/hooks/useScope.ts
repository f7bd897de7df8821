import { createContext, useContext } from 'react';
import { DEVICE_SCOPE, type Scope } from '../services/storage/stored-values';

export const ScopeContext = createContext<Scope>(DEVICE_SCOPE);

export function useScope(): Scope {
  return useContext(ScopeContext);
}
