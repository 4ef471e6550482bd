import type { z } from 'zod';

/** A service file, or a file that it names, cannot be used. The message is one line. */
export class ServiceError extends Error {
  override name = 'ServiceError';

  /** `where` names the file and, if there is one, the row or key. */
  constructor(where: string, cause: string) {
    super(printable(`${where}: ${cause}`));
  }
}

/** Text from a feed must not break a line or send codes to the operator's terminal. */
export function printable(text: string): string {
  return text.replace(/[\s\p{Control}]+/gu, ' ').trim();
}

export function quoted(text: string): string {
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}

/** The first few names of what may be a long list. */
export function someOf(names: string[], shown = 3): string {
  const rest = names.length - shown;
  return names.slice(0, shown).map(quoted).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

const SYSTEM_CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'this is a folder, and a file is needed',
  EACCES: 'there is no permission to read it',
};

/** Lays whatever the file system or a parser throws at the door of the file being read. */
export async function blaming<T>(where: string, read: () => T | Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ServiceError || !(error instanceof Error)) throw error;
    const code = 'code' in error ? String(error.code) : '';
    throw new ServiceError(where, SYSTEM_CAUSES[code] ?? error.message);
  }
}

const MOST_FAULTS_SHOWN = 5;

function plainerMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'is missing';
  const isDate = issue.code === 'invalid_format' && issue.format === 'date';
  return isDate ? 'expected a date as YYYY-MM-DD' : undefined;
}

/** Names the key as in `vehicles[2].capacity`. */
function keyOf({ path }: z.core.$ZodIssue): string {
  const steps = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return steps.join('').replace(/^\./, '');
}

/** Refuses a value that does not fit its shape, with several faults so that one edit mends them. */
export function parseShape<T>(where: string, shape: z.ZodType<T>, value: unknown): T {
  const result = shape.safeParse(value, { error: plainerMessage });
  if (result.success) return result.data;
  const { issues } = result.error;
  const [first, ...others] = issues
    .slice(0, MOST_FAULTS_SHOWN)
    .map((issue) => ({ key: keyOf(issue), message: issue.message }));
  const causes = others.map(({ key, message }) => (key ? `${key}: ${message}` : message));
  if (issues.length > MOST_FAULTS_SHOWN)
    causes.push(`and ${issues.length - MOST_FAULTS_SHOWN} more`);
  throw new ServiceError(
    first?.key ? `${where}, ${first.key}` : where,
    [first?.message, ...causes].join('; '),
  );
}
