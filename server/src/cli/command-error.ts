/** A fault that the person at the terminal can mend. Its message is printed with no stack. */
export class CommandError extends Error {}
