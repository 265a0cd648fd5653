import type { z } from 'zod';

/** Stops an entry point with its message alone, which says what to mend. */
export class StartError extends Error {}

export function stopAtStart(error: unknown): never {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}

/** Reads environment variables, of which an empty one counts as unset. The error names each fault and no value. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { success, data, error } = schema.safeParse(given);
  if (success) return data;
  const faults = error.issues.map(({ path: [name], code, message }) => {
    if (typeof name !== 'string') return message;
    return name in given || code === 'custom' ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new StartError(['These settings need mending (see docs/operation.md):', ...new Set(faults)].join('\n  '));
}
