// What a bad connection does to one kind of request.
const only = (method, handle) => (route) =>
  route.request().method() === method ? handle(route) : route.fallback();

/** Holds these requests back until the function returned is called. */
export async function holdBack(page, method, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(
    `**/api/v1${path}`,
    only(method, (route) => released.then(() => route.fallback()).catch(() => {})),
  );
  return release;
}

/** The server gets the next such request, and its reply never arrives. */
export async function loseReply(page, method, path) {
  let isLost = false;
  await page.route(
    `**/api/v1${path}`,
    only(method, async (route) => {
      if (isLost) return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    }),
  );
}
