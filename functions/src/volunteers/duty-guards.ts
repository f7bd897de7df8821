import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { hasDutyEnded } from '@kinlatch/domain/rules/duties';
import { RefusalError } from '../actions/refusal-error';

export function assertDutyNotCancelled(duty: Duty): void {
  if (duty.status === 'cancelled') {
    throw new RefusalError('duty_cancelled', `the event of duty ${duty.id} is cancelled`);
  }
}

export function assertDutyUpcoming(duty: Duty, now: number): void {
  assertDutyNotCancelled(duty);
  if (duty.status === 'done' || hasDutyEnded(duty, now)) {
    throw new RefusalError('duty_ended', `duty ${duty.id} is done or its event has ended`);
  }
}

export function assertDutyOpen(duty: Duty, now: number): void {
  assertDutyUpcoming(duty, now);
  if (duty.status !== 'open') {
    throw new RefusalError(
      'duty_taken',
      `duty ${duty.id} has status ${duty.status}, expected open`,
    );
  }
}

export function assertDutyAssignee(duty: Duty, userId: string): void {
  if (duty.userId !== userId) {
    throw new RefusalError('forbidden', `duty ${duty.id} is not assigned to user ${userId}`);
  }
}
