import type { ContractTable } from './contract';

export type FamilyReasonCode = never;

export const familyContracts = {} satisfies ContractTable;
