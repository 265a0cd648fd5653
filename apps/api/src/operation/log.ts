import { type DestinationStream, destination, type LevelWithSilent, type Logger, pino } from 'pino';

/** Tokens, the queries of URLs, and runs of digits as long as a code or a phone number. */
const SECRETS = /eyJ[\w-]+\.[\w.-]+|\?\S+=\S+|(?<![\w-])\d{6,}(?![\w-])/g;

/** Only these fields: a driver's error also carries the row or the request that caused it. */
function describeError(error: unknown): object {
  const { name, code, stack, cause, message = String(error) } = Object(error) as Partial<NodeJS.ErrnoException>;
  return {
    name,
    code,
    message: message.replace(SECRETS, '…'),
    stack: stack?.replace(SECRETS, '…'),
    cause: cause ? describeError(cause) : undefined,
  };
}

/** Standard output, written a dozen lines at a time: within 100 ms, and at exit. */
export function bufferedOutput(): DestinationStream {
  return destination({ sync: false, minLength: 2048, periodicFlush: 100 });
}

export function createLog(level: LevelWithSilent, output?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError, req: () => undefined } }, output);
}
