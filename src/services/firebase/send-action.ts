import {
  type ActionInput,
  type ActionName,
  type ActionOutput,
  contracts,
} from '@kinlatch/domain/actions';
import type { Contract } from '@kinlatch/domain/contracts/contract';
import type { AppServices } from '../app-services';
import { captureResult, type RequestResult } from './request-error';

export interface ActionCall<Name extends ActionName = ActionName> {
  action: Name;
  orgId: string | null;
  requestId: string;
  input: ActionInput<Name>;
}

export function sendAction<Name extends ActionName>(
  { firebase, device }: Pick<AppServices, 'firebase' | 'device'>,
  call: ActionCall<Name>,
): Promise<RequestResult<ActionOutput<Name>>> {
  const { timeoutMs }: Contract = contracts[call.action];
  const response = firebase.callFunction(
    'executeAction',
    { ...call, deviceId: device.deviceId },
    timeoutMs,
  );
  return captureResult(response as Promise<ActionOutput<Name>>);
}
