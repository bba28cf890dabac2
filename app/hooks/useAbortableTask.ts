import { useEffect, useMemo, useRef } from 'react';

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitFor(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function settle() {
      clearTimeout(timer);
      signal.removeEventListener('abort', settle);
      resolve();
    }
    const timer = setTimeout(settle, signal.aborted ? 0 : durationMs);
    signal.addEventListener('abort', settle);
  });
}

/** Runs one asynchronous task at a time. Starting another, or unmounting, aborts its signal. */
export function useAbortableTask() {
  const controllerRef = useRef<AbortController | null>(null);
  const task = useMemo(
    () => ({
      start(run: (signal: AbortSignal) => Promise<void>) {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        void run(controllerRef.current.signal);
      },
      abort: () => controllerRef.current?.abort(),
    }),
    [],
  );
  useEffect(() => task.abort, [task]);
  return task;
}
