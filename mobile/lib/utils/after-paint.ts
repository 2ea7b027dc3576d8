/** A tab in the background paints nothing. */
const LONGEST_WAIT = 500;

/** Runs the work once the next frame is on screen. Returns the function that cancels it. */
export function afterPaint(work: () => void): () => void {
  let timer = setTimeout(run, LONGEST_WAIT);
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(run);
  });

  function cancel(): void {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  }

  function run(): void {
    cancel();
    work();
  }

  return cancel;
}
