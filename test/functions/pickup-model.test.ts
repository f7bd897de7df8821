import { DAY_MS, getCalendarDate, HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import fc from 'fast-check';
import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import { listDocuments } from '../../dev/factories/organisations';
import { RefusalError } from '../../functions/src/actions/refusal-error';
import { derivePin } from '../../functions/src/pickup-codes/code-secrets';
import { backend, checkIn } from '../support/backend';
import { createPickupFixture } from '../support/pickup';

const SEED = 20270110;
const RUN_COUNT = 5;
const STEP_COUNT = 50;

const getToday = () => getCalendarDate(backend.clock.now(), 'America/Chicago');

/** Resolves to undefined for a refusal. Any other error fails the test. */
function ignoreRefusal(promise) {
  return promise.then(
    output => ({ output }),
    error => (error instanceof RefusalError ? undefined : Promise.reject(error)),
  );
}

/** What must be true of each participant, kept without the domain's rules. */
class PickupModel {
  passesByToken = new Map();
  releaseCount = 0;
  refusalCount = 0;

  constructor(fixture) {
    this.fixture = fixture;
    this.children = [fixture.mia, fixture.leo].map(participant => ({
      ...participant,
      isPresent: true,
      visitCount: 1,
      isGuardianRestricted: false,
      contact: { validTo: null },
      endedTokens: new Set(),
    }));
  }

  async recordPasses() {
    for (const { qrToken, collectorName } of await listDocuments(this.fixture.org, 'pickupCodes')) {
      this.passesByToken.set(qrToken, {
        qrToken,
        collectorName,
        pin: derivePin(backend.secrets, qrToken),
      });
    }
  }

  listPasses(collectorName) {
    return [...this.passesByToken.values()].filter(
      pass => !collectorName || pass.collectorName === collectorName,
    );
  }

  endTokens(child, collectorName) {
    this.listPasses(collectorName).forEach(({ qrToken }) => child.endedTokens.add(qrToken));
  }

  mayRelease(child, { collectorName, qrToken }) {
    const isAuthorised = {
      'Ana Rivera': true,
      'Dan Rivera': !child.isGuardianRestricted,
      'Rosa Rivera': child.contact !== null && (child.contact.validTo ?? getToday()) >= getToday(),
    }[collectorName];
    return child.isPresent && isAuthorised && !child.endedTokens.has(qrToken);
  }
}

const COMMANDS = {
  async checkIn(model, child) {
    const { results } = await checkIn(model.fixture.volunteer, model.fixture.event, [child]);
    if (results[0].status === 'checked_in') {
      expect(child.isPresent).toBe(false);
      Object.assign(child, { isPresent: true, visitCount: child.visitCount + 1 });
      model.endTokens(child);
    }
  },

  async editContact(model, child, { isAlternative: isForToday }) {
    if (child.contact && !isForToday) {
      await model.fixture.removeContact(child);
      child.contact = null;
      model.endTokens(child, 'Rosa Rivera');
    } else {
      child.contact = { validTo: isForToday ? getToday() : null };
      await model.fixture.saveContact(child, child.contact);
    }
  },

  async toggleRestriction(model, child) {
    const input = { id: 'custody', participantId: child.id, siblingIds: [] };
    child.isGuardianRestricted = !child.isGuardianRestricted;
    if (child.isGuardianRestricted) {
      await model.fixture.saveRestriction(input);
      model.endTokens(child);
    } else {
      await model.fixture.admin.call('removeRestriction', input);
    }
  },

  regenerateCodes: (model, { attendanceId }) =>
    ignoreRefusal(model.fixture.ana.call('regeneratePickupCodes', { attendanceId })),

  advanceClock: () => backend.clock.advanceBy(14 * HOUR_MS),

  async attemptPickup(model, child, { collectorName, passAge, isAlternative: usesPin }) {
    const { volunteer } = model.fixture;
    const { attendanceId } = child;
    const passes = model.listPasses(collectorName);
    const pass = passes.at(-1 - passAge) ?? passes[0];
    const credential = usesPin ? { attendanceId, pin: pass.pin } : { qrToken: pass.qrToken };

    const verification = await ignoreRefusal(volunteer.call('verifyPickup', { credential }));
    const release = await ignoreRefusal(
      volunteer.call('releaseParticipants', { credential, attendanceIds: [attendanceId] }),
    );

    const verifiedIds =
      verification?.output.participants.map(({ participantId }) => participantId) ?? [];
    expect(release !== undefined).toBe(verifiedIds.includes(child.id));
    if (release) {
      expect(model.mayRelease(child, pass)).toBe(true);
      child.isPresent = false;
    }
    model[release ? 'releaseCount' : 'refusalCount'] += 1;
  },
};

const stepArbitrary = fc.record({
  command: fc.constantFrom(
    ...Object.keys(COMMANDS),
    'attemptPickup',
    'attemptPickup',
    'attemptPickup',
    'checkIn',
  ),
  childIndex: fc.constantFrom(0, 1),
  collectorName: fc.constantFrom('Ana Rivera', 'Dan Rivera', 'Rosa Rivera'),
  passAge: fc.constantFrom(0, 0, 1),
  isAlternative: fc.boolean(),
});

/** Whatever happened before, a guardian can still get a pass that releases the participant. */
async function releaseRemaining({ fixture, children }) {
  await ignoreRefusal(fixture.admin.call('cancelEvent', { eventId: fixture.event.id }));
  backend.clock.advanceBy(HOUR_MS);
  for (const child of children.filter(({ isPresent }) => isPresent)) {
    await fixture.admin.call('archiveParticipant', { participantId: child.id });
    await fixture.ana.call('regeneratePickupCodes', { attendanceId: child.attendanceId });
    await fixture.releaseWithToken(await fixture.readCode('Ana Rivera'), [child]);
  }
}

it('releases each visit once and only to an authorised collector, and can always release', async () => {
  const models = [];
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
      async steps => {
        backend.clock.setTime(FAKE_CLOCK_START);
        const eventFields = { endsAt: FAKE_CLOCK_START + 3 * DAY_MS };
        const model = new PickupModel(await createPickupFixture({ eventFields }));
        models.push(model);

        for (const step of steps) {
          await model.recordPasses();
          backend.clock.advanceBy(MINUTE_MS);
          await COMMANDS[step.command](model, model.children[step.childIndex], step);
        }
        await releaseRemaining(model);

        for (const child of model.children) {
          const { status, earlierVisits } = await model.fixture.readAttendance(child);
          expect([status, earlierVisits.length + 1]).toEqual(['checked_out', child.visitCount]);
        }
      },
    ),
    { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
  );

  // Guards against a seed under which the invariants hold only because nothing happens.
  expect(
    models.filter(({ releaseCount, refusalCount }) => releaseCount > 0 && refusalCount > 0),
  ).toHaveLength(RUN_COUNT);
});
