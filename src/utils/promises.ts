/** Settles like `promise`, or rejects when it is still pending after `timeoutMs`. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A rejection handler for best-effort calls whose failure needs no action. */
export function ignoreError(): void {}
