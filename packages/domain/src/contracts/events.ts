import type { ContractTable } from './contract';

export type EventReasonCode = never;

export const eventContracts = {} satisfies ContractTable;
