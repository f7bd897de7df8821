import type { ReasonCode, RefusalDetails } from '@kinlatch/domain/reason-codes';

/** An expected refusal. Throwing it from a mutation discards the mutation's writes. */
export class RefusalError extends Error {
  readonly details: RefusalDetails;

  constructor(
    readonly reasonCode: ReasonCode,
    message: string,
    parameters: Record<string, unknown> = {},
  ) {
    super(message);
    this.details = { ...parameters, reasonCode };
  }
}

/** A refusal whose writes are committed, such as the try count of a wrong PIN. */
export class CommittedRefusalError extends RefusalError {}
