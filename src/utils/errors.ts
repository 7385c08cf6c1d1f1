/** An expected failure, whose `message` is shown to the user and is not reported as a crash. */
export class UserFacingError extends Error {}

/** The user backed out of a prompt, so there is nothing to show or report. */
export class CancelledError extends Error {}
