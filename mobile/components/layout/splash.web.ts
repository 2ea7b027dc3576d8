/** Removes the outline of a screen that index.html shows while the script loads. */
export const hideSplash = (): void => document.getElementById('splash')?.remove();
