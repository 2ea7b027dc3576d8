import { z } from 'zod';
import type { Endpoint } from './endpoint';

/** Changes whenever what these endpoints return changes shape, so that no one has to remember a version. */
export function fingerprintOfReplies(endpoints: Endpoint[]): string {
  const shapes = JSON.stringify(
    endpoints.filter(({ method }) => method === 'GET').map(({ path, output }) => [path, output]),
    (key, value: unknown) => (key === 'checks' ? undefined : value instanceof z.ZodType ? value.def : value),
  );
  let sum = 0;
  for (let at = 0; at < shapes.length; at++) sum = (Math.imul(sum, 31) + shapes.charCodeAt(at)) | 0;
  return String(sum);
}
