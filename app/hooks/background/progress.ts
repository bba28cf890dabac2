import { useProgressSync } from '../useProgressSync';

export function useProgressTasks(): void {
  useProgressSync();
}
