/** A phone has every screen's code from the start. */
export async function loadEveryScreen(): Promise<void> {}
