import { destination, pino, stdTimeFunctions, type Logger } from 'pino';

const SLOW_MILLISECONDS = 1000;
const MOST_UNWRITTEN_BYTES = 1024 * 1024;

/** Parsers and PostgreSQL quote the value that they choked on, and attach whole rows. Neither is kept. */
function describeError(error: Error & { code?: string; constraint?: string }): object {
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    message: String(error.message).replace(/".*"/s, '"…"'),
    stack: error.stack
      ?.split(error.message)
      .at(-1)
      ?.match(/(?<=^ {4}at ).*/gm),
  };
}

/** JSON lines on standard output. */
export function openLog(level: string): Logger {
  // A log on a full disk must not take the server with it.
  const output = destination({ sync: true, maxLength: MOST_UNWRITTEN_BYTES }).on('error', () => {});
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    output,
  );
}

/** `route` is a pattern or an event's name, never a URL, which may hold a join code or a search. */
export function logIfSlow(log: Logger, route: string, startedAt: number): void {
  const milliseconds = Math.round(performance.now() - startedAt);
  if (milliseconds >= SLOW_MILLISECONDS) log.info({ route, milliseconds }, 'slow request');
}
