// A page that comes back from the browser's history has heard nothing meanwhile, perhaps not even a sign-out.
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

export const otherTabs = {
  onWrite(handler: (key: string, value: string | null) => void): void {
    addEventListener('storage', ({ key, newValue }) => key !== null && handler(key, newValue));
  },
  // A page on plain HTTP has no locks.
  takeTurn: <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
    'locks' in navigator ? navigator.locks.request(name, work) : work(),
};
