import { useEffect } from 'react';

import { stopBedtime } from '@/stores/bedtime/store';

/** Ends bedtime listening on sign-out and when another child is selected. */
export function useStoryTasks(): void {
  useEffect(() => stopBedtime, []);
}
