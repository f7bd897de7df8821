import { summariseRestrictions } from '@kinlatch/domain/rules/restrictions';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import { RestrictionNotice } from './RestrictionNotice';
import type { PickupSubject } from './usePickupSubject';

/** The active restrictions of a participant on the roster. */
export function SubjectRestrictions({ participant, contacts }: PickupSubject): ReactElement {
  const restrictions = summariseRestrictions(contacts, useToday());
  return <RestrictionNotice participants={[{ firstName: participant.firstName, restrictions }]} />;
}
