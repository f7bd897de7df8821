import type { ContractTable } from './contract';

export type NotificationReasonCode = never;

export const notificationContracts = {} satisfies ContractTable;
