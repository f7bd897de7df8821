import type { ContractTable } from './contract';

export type ReportReasonCode = never;

export const reportContracts = {} satisfies ContractTable;
