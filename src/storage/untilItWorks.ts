/** Shares one run of `task` between all callers, and runs it again only after a failure. */
export function untilItWorks<Result>(task: () => Promise<Result>) {
  let run: Promise<Result> | undefined;
  return () =>
    (run ??= task().catch((error: unknown) => {
      run = undefined;
      throw error;
    }));
}
