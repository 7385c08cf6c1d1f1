/** An expected failure, whose `message` is shown to the user and is not reported as a crash. */
export class UserFacingError extends Error {}
