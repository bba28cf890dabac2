/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForDuration(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function settle() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', settle);
      resolve();
    }
    const timer = setTimeout(settle, signal?.aborted ? 0 : durationMs);
    signal?.addEventListener('abort', settle);
  });
}
