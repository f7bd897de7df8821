import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { FamilyChild } from '@kinlatch/domain/entities/family';
import { listAwaitedChildren } from '@kinlatch/domain/rules/arrival';
import { isExpectedAtEvent } from '@kinlatch/domain/rules/event-schedule';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useTranslation } from '../../i18n/use-translation';
import { CheckInPrompt } from './CheckInPrompt';
import type { SelfCheckIn } from './useSelfCheckIn';

interface ChildCheckInProps {
  child: FamilyChild;
  siblings: FamilyChild[];
  event: OrgEvent;
  selfCheckIn: SelfCheckIn;
}

/** One child's check-in to one open event. It is compact when the family has a shared button, or after a pickup. */
export function ChildCheckIn({
  child,
  siblings,
  event,
  selfCheckIn,
}: ChildCheckInProps): ReactElement | null {
  const { t } = useTranslation();
  const visit = child.visits.find(({ eventId }) => eventId === event.id);
  if (!child.isGuardian || !isExpectedAtEvent(child, event) || visit?.checkedOutAt === null) {
    return null;
  }
  if (!visit && listAwaitedChildren(siblings, event).length === 0) {
    return <CheckInPrompt event={event} candidates={[child]} selfCheckIn={selfCheckIn} />;
  }

  const singleEventKey = visit ? 'family.checkIn.again' : 'family.checkIn.submit';
  const labelKey = selfCheckIn.events.length > 1 ? 'family.checkIn.submitForEvent' : singleEventKey;
  return (
    <Button
      label={t(labelKey, { names: child.firstName, eventName: event.name })}
      variant={visit ? 'neutral' : 'tinted'}
      isCompact
      isBusy={selfCheckIn.pendingIds.includes(child.id)}
      onPress={() => selfCheckIn.checkInChildren(event, [child])}
    />
  );
}
