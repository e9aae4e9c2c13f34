/** A fault that whoever runs the server can mend. The command prints its message and no stack trace. */
export class OperatorError extends Error {}
