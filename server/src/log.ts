import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Only these parts of an error are logged: a driver's other fields can quote a row, and so a message's text. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { message: error.message, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    { level, base: undefined, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
