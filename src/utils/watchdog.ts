const TICK_INTERVAL_MS = 1000;

/**
 * Runs `task`, and rejects with `createTimeoutError()` when it goes `timeoutSec`
 * without calling `resetTimeout`. It counts timer ticks instead of reading the
 * clock, so the time that the process spends suspended does not count.
 */
export function runWithWatchdog<Result>(
  task: (resetTimeout: () => void) => Promise<Result>,
  timeoutSec: number,
  createTimeoutError: () => Error,
): Promise<Result> {
  let idleTickCount = 0;
  let interval: ReturnType<typeof setInterval>;

  return new Promise<Result>((resolve, reject) => {
    interval = setInterval(() => {
      idleTickCount += 1;
      if (idleTickCount * TICK_INTERVAL_MS >= timeoutSec * 1000) {
        reject(createTimeoutError());
      }
    }, TICK_INTERVAL_MS);
    task(() => (idleTickCount = 0)).then(resolve, reject);
  }).finally(() => clearInterval(interval));
}
