import type { ContractTable } from './contract';

export type PickupReasonCode = never;

export const pickupContracts = {} satisfies ContractTable;
