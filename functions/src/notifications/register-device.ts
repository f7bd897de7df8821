import type { ActionContext } from '../actions/context';

export function registerDevice({
  dependencies,
  deviceId,
  orgId,
  userId,
}: ActionContext): Promise<void> {
  return dependencies.pushGateway.register(deviceId, { orgId, userId });
}
