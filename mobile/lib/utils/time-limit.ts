/** For native work that may never answer, as when iOS is asked to read a file that has gone. */
export function withTimeLimit<Result>(
  work: Promise<Result>,
  milliseconds: number,
  failure: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, milliseconds, failure);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
