import type { ContractTable } from './contract';

export type MemberReasonCode = never;

export const memberContracts = {} satisfies ContractTable;
