import { z } from 'zod';
import {
  MAX_EVENT_DURATION_DAYS,
  MAX_EVENT_GROUPS,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
} from '../entities/event';
import { ADMIN_ROLES } from '../entities/membership';
import { getMaxRepeatDate } from '../rules/event-series';
import { dateSchema, idSchema, instantSchema, makeOptional, nameSchema } from '../schemas/fields';
import { DAY_MS, getCalendarDate, MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type EventReasonCode = 'event_not_editable';

/** `following` covers the event and the later, uncancelled events of its series. */
const seriesScopeSchema = z.enum(['single', 'following']);
export type SeriesScope = z.output<typeof seriesScopeSchema>;

const repeatSchema = z.object({
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'events.validation.weekdays').max(7),
  untilDate: dateSchema,
});

const saveEventSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    groupIds: z.array(idSchema).max(MAX_EVENT_GROUPS, 'events.validation.groupCount'),
    locationName: makeOptional(nameSchema),
    lat: makeOptional(z.number('events.validation.latitude').min(-90).max(90)),
    lng: makeOptional(z.number('events.validation.longitude').min(-180).max(180)),
    radiusM: makeOptional(z.int('events.validation.radius').min(MIN_RADIUS_M).max(MAX_RADIUS_M)),
    /** Adds an occurrence on each matching date that the event's series does not have yet. */
    repeat: makeOptional(repeatSchema),
    scope: makeOptional(seriesScopeSchema),
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    path: ['endsAt'],
    error: 'events.validation.endOrder',
  })
  .refine(({ startsAt, endsAt }) => endsAt - startsAt <= MAX_EVENT_DURATION_DAYS * DAY_MS, {
    path: ['endsAt'],
    error: 'events.validation.duration',
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, {
    path: ['lat'],
    error: 'events.validation.latitude',
  })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    error: 'events.validation.longitude',
  });

/** The input of `saveEvent` with the rule that depends on the organisation's time zone. */
export function createZonedEventSchema(timezone: string): typeof saveEventSchema {
  return saveEventSchema.refine(
    ({ startsAt, repeat }) =>
      repeat === null ||
      (repeat.untilDate > getCalendarDate(startsAt, timezone) &&
        repeat.untilDate <= getMaxRepeatDate(startsAt, timezone)),
    { path: ['repeat', 'untilDate'], error: 'events.validation.untilDate' },
  );
}

export const eventContracts = {
  saveEvent: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: saveEventSchema,
    output: declareOutput(),
    timeoutMs: MINUTE_MS,
  },
  cancelEvent: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ eventId: idSchema, scope: makeOptional(seriesScopeSchema) }),
    output: declareOutput(),
    timeoutMs: MINUTE_MS,
  },
} satisfies ContractTable;
