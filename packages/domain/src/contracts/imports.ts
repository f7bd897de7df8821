import type { ContractTable } from './contract';

export type ImportReasonCode = never;

export const importContracts = {} satisfies ContractTable;
