import type { FamilyChild } from '@kinlatch/domain/entities/family';
import { listAwaitedChildren } from '@kinlatch/domain/rules/arrival';
import { getCurrentVisit } from '@kinlatch/domain/rules/passes';
import type { ReactElement } from 'react';
import { Card } from '../../components/lists/Card';
import { CheckInFailure } from './CheckInFailure';
import { CheckInPrompt } from './CheckInPrompt';
import { ChildCard } from './ChildCard';
import { ChildCheckIn } from './ChildCheckIn';
import { UndoCheckIn } from './UndoCheckIn';
import { useSelfCheckIn } from './useSelfCheckIn';

/** The children's cards with self check-in. Siblings who are awaited at one event also share one button. */
export function ChildList({ familyChildren }: { familyChildren: FamilyChild[] }): ReactElement {
  const selfCheckIn = useSelfCheckIn();
  const { events, errorsById } = selfCheckIn;
  const sharedPrompts = events
    .map(event => ({ event, candidates: listAwaitedChildren(familyChildren, event) }))
    .filter(({ candidates }) => candidates.length > 1);

  return (
    <>
      {sharedPrompts.map(prompt => (
        <Card key={prompt.event.id}>
          <CheckInPrompt {...prompt} selfCheckIn={selfCheckIn} />
        </Card>
      ))}
      {familyChildren.map(child => {
        const error = errorsById[child.id];
        return (
          <ChildCard key={child.id} child={child}>
            {error && getCurrentVisit(child)?.checkedOutAt !== null && (
              <CheckInFailure child={child} error={error} />
            )}
            <UndoCheckIn child={child} />
            {events.map(event => (
              <ChildCheckIn
                key={event.id}
                child={child}
                siblings={familyChildren.filter(({ id }) => id !== child.id)}
                event={event}
                selfCheckIn={selfCheckIn}
              />
            ))}
          </ChildCard>
        );
      })}
    </>
  );
}
