import { setImmediate } from 'node:timers/promises';
import type { EstateContext } from './context';

/**
 * For a costly read that a whole estate asks for at once, as after a live hint. Callers that wait share one
 * read, which starts after the last of them has asked, so none gets an answer older than its question.
 */
export function readTogether<Result>(
  read: (ctx: EstateContext) => Promise<Result>,
): (ctx: EstateContext) => Promise<Result> {
  const gathering = new Map<string, { ctx: EstateContext; result: Promise<Result> }>();

  return (ctx) => {
    const { id } = ctx.estate;
    const group = gathering.get(id) ?? {
      ctx,
      result: setImmediate().then((): Promise<Result> => {
        gathering.delete(id);
        return read(group.ctx);
      }),
    };
    group.ctx = ctx;
    gathering.set(id, group);
    return group.result;
  };
}
