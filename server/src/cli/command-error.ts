/** A fault that the person at the terminal can mend. Its message is printed with no stack. */
export class CommandError extends Error {}

/** Libraries wrap a failed connection, and one tried at several addresses has only a code. */
export function causeOf(error: Error): string {
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
  return message || String(code);
}
