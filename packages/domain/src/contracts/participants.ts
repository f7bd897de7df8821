import type { ContractTable } from './contract';

export type ParticipantReasonCode = never;

export const participantContracts = {} satisfies ContractTable;
