/** Whether the server has dropped the version that this page runs. No cache or service worker answers a HEAD. */
export async function areScriptsReplaced(): Promise<boolean> {
  const scripts = document.querySelectorAll<HTMLScriptElement>('script[src^="/_expo/"]');
  const answers = await Promise.all(
    Array.from(scripts, ({ src }) => fetch(src, { method: 'HEAD', cache: 'no-store' })),
  ).catch(() => []);
  return answers.some(({ status }) => status === 404);
}
