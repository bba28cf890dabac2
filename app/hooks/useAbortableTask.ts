import { useEffect, useMemo, useRef } from 'react';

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
