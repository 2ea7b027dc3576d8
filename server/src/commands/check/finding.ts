/** One line of `estate check`. A note or a failure says what to do. */
export interface Finding {
  verdict: 'ok' | 'note' | 'FAIL';
  text: string;
}

export const ok = (text: string): Finding => ({ verdict: 'ok', text });
export const note = (text: string): Finding => ({ verdict: 'note', text });
export const fail = (text: string): Finding => ({ verdict: 'FAIL', text });

/** The system's code where there is one, which `fetch` keeps in the cause. */
export function reasonOf(error: unknown): string {
  const { code, message, cause } = error as NodeJS.ErrnoException;
  return cause ? reasonOf(cause) : typeof code === 'string' ? code : message;
}
