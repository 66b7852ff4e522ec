import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** Omits `message`: database and SMTP errors quote query parameters and e-mail addresses in it. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.split('\n').slice(messageLineCount).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger. Log errors as `logger.error({ err }, 'fixed text')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
