import { UserFacingError } from '@/lib/errors';

const MESSAGES = {
  cancelled: 'The purchase was cancelled. You have not been charged.',
  pending:
    'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
  unavailable: 'The store can’t be reached right now. Try again in a moment.',
};

export type BillingFailure = keyof typeof MESSAGES;

export class BillingError extends UserFacingError {
  readonly kind: BillingFailure;

  constructor(kind: BillingFailure) {
    super(MESSAGES[kind]);
    this.name = 'BillingError';
    this.kind = kind;
  }
}
