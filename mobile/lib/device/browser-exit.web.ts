import { dequal } from 'dequal';

const guards = new Set<(event: PopStateEvent) => void>();

// The root layout imports this, so it listens before the router does and can keep the event from it.
addEventListener('popstate', (event) => guards.forEach((guard) => guard(event)));

/**
 * Asks before the browser's Back, a reload or a closed tab takes the screen away, until the function returned is
 * called. The router cannot, since the address has already changed when it hears of it. Call it while the screen
 * is in front, and keep it while another covers it.
 */
export function guardBrowserExit(mayLeave: () => Promise<boolean>, isInFront: () => boolean): () => void {
  const { state } = history;
  const { href } = location;

  function guard(event: PopStateEvent): void {
    // On Back from a screen above, the router shows this one first, and moves the history to it afterwards.
    const hasArrived = location.href === href && dequal(history.state, state);
    if (hasArrived || !isInFront()) return;
    event.stopImmediatePropagation();
    void mayLeave().then((agreed) => {
      if (!agreed) return history.pushState(state, '', href);
      guards.delete(guard);
      // By then the form has been drawn without its changes, and the navigator does not ask again.
      setTimeout(() => dispatchEvent(new PopStateEvent('popstate', { state: history.state })));
    });
  }
  const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();

  guards.add(guard);
  addEventListener('beforeunload', askFirst);
  return () => {
    guards.delete(guard);
    removeEventListener('beforeunload', askFirst);
  };
}
