let guard: ((event: PopStateEvent) => void) | undefined;

// The root layout imports this, so it listens before the router does and can keep the event from it.
addEventListener('popstate', (event) => guard?.(event));

const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();

/**
 * Asks before the browser's Back, a reload or a closed tab takes the screen away, until the function returned is
 * called. The router cannot, since the address has already changed when it hears of it.
 */
export function guardBrowserExit(mayLeave: () => Promise<boolean>): () => void {
  const { state } = history;
  const { href } = location;

  guard = (event) => {
    event.stopImmediatePropagation();
    void mayLeave().then((agreed) => {
      if (!agreed) return history.pushState(state, '', href);
      guard = undefined;
      // By then the form has been drawn without its changes, and the navigator does not ask again.
      setTimeout(() => dispatchEvent(new PopStateEvent('popstate', { state: history.state })));
    });
  };
  addEventListener('beforeunload', askFirst);
  return () => {
    guard = undefined;
    removeEventListener('beforeunload', askFirst);
  };
}
