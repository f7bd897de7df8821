import type { ActionOutput } from '@kinlatch/domain/actions';
import type { AccountContext } from '../actions/context';

export function getServerTime({ now }: AccountContext): ActionOutput<'getServerTime'> {
  return { serverTime: now };
}
