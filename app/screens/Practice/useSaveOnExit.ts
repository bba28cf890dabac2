import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns a function that calls `save`, at most once. Unmounting calls it too, so that leaving by
 * the system's back gesture loses nothing.
 */
export function useSaveOnExit(save: () => void): () => void {
  const isSavedRef = useRef(false);
  function saveOnce() {
    if (!isSavedRef.current) save();
    isSavedRef.current = true;
  }
  const saveOnUnmount = useEffectEvent(saveOnce);
  useEffect(() => () => saveOnUnmount(), []);
  return saveOnce;
}
