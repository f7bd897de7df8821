import type { z } from 'zod';
import type { Role } from '../entities/membership';

/** Carries an action's output type. It holds no value at run time. */
export interface OutputType<Output> {
  value?: Output;
}

export function declareOutput<Output = void>(): OutputType<Output> {
  return {};
}

export interface Contract {
  /** A mutation runs in a transaction, is audited and is idempotent by `requestId`. A query is none of these. */
  kind: 'mutation' | 'query';
  /** Roles of the active members who may call the action, or `signed_in` when it needs no active membership. */
  roles: readonly Role[] | 'signed_in';
  input: z.ZodType;
  output: OutputType<unknown>;
  /** Set on a mutation whose output must not be stored. A repeated `requestId` then runs a successful call again. */
  hasSecretOutput?: true;
  /** Replaces the app's default request timeout, for an action that can take longer. */
  timeoutMs?: number;
}

export type ContractTable = Record<string, Contract>;
