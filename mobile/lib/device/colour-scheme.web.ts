/** Sets the look of what the browser draws: scroll bars and pickers. Null follows the device. */
export function forceColourScheme(scheme: 'light' | 'dark' | null): void {
  document.documentElement.style.colorScheme = scheme ?? '';
}
