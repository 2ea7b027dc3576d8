import { setImmediate } from 'node:timers/promises';

/** A clock for the waits of simulated apps, which the test moves. `settle` waits for the server's own work. */
export function appClock(apps, settle) {
  let time = 0;
  const timers = new Set();

  function after(milliseconds, work) {
    const timer = { due: time + milliseconds, work };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  /** Until every event has arrived and every request is answered. The server answers an event after all that it sent before. */
  async function deliverEverything() {
    const isBusy = () => apps().some(({ requestsUnderWay }) => requestsUnderWay > 0);
    do {
      do await setImmediate();
      while (isBusy());
      await settle();
      // A socket that the server closes meanwhile gives no answer.
      const open = apps().filter(({ socket }) => socket.connected);
      await Promise.allSettled(open.map(({ socket }) => socket.emitWithAck('leave', {})));
    } while (isBusy());
  }

  /** With no end, it goes on until nothing is waiting. */
  async function pass(milliseconds = Infinity) {
    const end = time + milliseconds;
    for (;;) {
      await deliverEverything();
      const due = [...timers].filter((timer) => timer.due <= end).sort((a, b) => a.due - b.due);
      if (due.length === 0) break;
      for (const timer of due) {
        time = Math.max(time, timer.due);
        if (timers.delete(timer)) timer.work();
      }
    }
    if (end < Infinity) time = end;
  }

  return { after, pass };
}
