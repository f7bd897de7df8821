import type { ContractTable } from './contract';

export type VolunteerReasonCode = never;

export const volunteerContracts = {} satisfies ContractTable;
