/** A failure that a command reports as one message, without a stack trace. */
export class CommandError extends Error {}
