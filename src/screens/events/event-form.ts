import type { ActionInput, ParsedInput } from '@kinlatch/domain/actions';
import { DEFAULT_RADIUS_M, type OrgEvent } from '@kinlatch/domain/entities/event';
import { MINUTE_MS } from '@kinlatch/domain/time';
import type { UseFormReturn } from 'react-hook-form';
import { generateId } from '../../utils/generate-id';

const START_STEP_MS = 30 * MINUTE_MS;
const DEFAULT_DURATION_MS = 90 * MINUTE_MS;

type EventFormValues = ActionInput<'saveEvent'>;
type EventFormOutput = ParsedInput<'saveEvent'>;

export interface EventFieldsProps {
  form: UseFormReturn<EventFormValues, unknown, EventFormOutput>;
}

/** For `setValue`, so that a derived change counts as an edit and clears its field's error. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** A new event starts at the next half hour, so that with the default settings its check-in is open at once. */
export function getInitialValues(event: OrgEvent | null, now: number): EventFormValues {
  if (event) {
    return { ...event, repeat: null, scope: 'single' };
  }
  const startsAt = Math.ceil(now / START_STEP_MS) * START_STEP_MS;
  return {
    id: generateId(),
    name: '',
    startsAt,
    endsAt: startsAt + DEFAULT_DURATION_MS,
    groupIds: [],
    locationName: null,
    lat: null,
    lng: null,
    radiusM: DEFAULT_RADIUS_M,
    repeat: null,
    // If a response is lost and the form is changed and sent again, the change reaches every occurrence.
    scope: 'following',
  };
}
