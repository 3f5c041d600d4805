/** An error whose `message` is written for the app's users. */
export class UserFacingError extends Error {}

/** Returns text that is safe to display. The message of any other error may hold internal values. */
export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong on this device. Try again.';
}
