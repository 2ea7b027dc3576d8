/** On a phone every way out of a screen goes through the navigator, which asks. */
export function guardBrowserExit(_mayLeave: () => Promise<boolean>, _isInFront: () => boolean): () => void {
  return () => {};
}
