/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const otherTabs = {
  /** Hears of each key that another tab stores or removes. */
  onWrite(_handler: (key: string, value: string | null) => void): void {},
  /** Waits until no other tab is doing work of this name. */
  takeTurn: <Result>(_name: string, work: () => Promise<Result>): Promise<Result> => work(),
};
