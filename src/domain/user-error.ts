/** A failure whose message is written for the user, and can be shown as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

/** What to tell the user about a failure. Other errors' own words are for developers. */
export const messageFor = (error: unknown, fallback: string): string =>
  error instanceof UserError ? error.message : fallback;
