import { MINUTE } from '@estate/contract';
import { AppState } from 'react-native';

const listeners = new Set<() => void>();
let stopTicking = (): void => {};

export const currentMinute = (): number => Math.floor(Date.now() / MINUTE);

function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    for (const listener of listeners) listener();
  }
  tick();
  // Timers stand still while the app is in the background.
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** All listeners share one timer, so the screen renders once. Returns the function that stops listening. */
export function onEachMinute(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}
