import { useRef } from 'react';

import { useParentCheckRequest } from '@/stores/parentCheck';

interface ParentCheckOptions {
  /** With `visit`, one pass covers every action until the calling component unmounts. */
  scope?: 'action' | 'visit';
  /** Set when the screen was opened from behind the check. Requires the `visit` scope. */
  hasPassed?: boolean;
}

/**
 * Returns a function that runs an action once a parent has passed the check. The check is a
 * sheet, so a caller inside another sheet calls it from that sheet's `onHidden`.
 */
export function useParentCheck({ scope = 'action', hasPassed = false }: ParentCheckOptions = {}): (
  action: () => void,
) => void {
  const isVisitVerified = useRef(hasPassed);
  return (action) => {
    if (isVisitVerified.current) return action();
    useParentCheckRequest.setState({
      onPass: () => {
        isVisitVerified.current = scope === 'visit';
        action();
      },
    });
  };
}
